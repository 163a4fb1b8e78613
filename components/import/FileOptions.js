import { compact } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { Icon } from "../common/Icon";
import { Notice } from "../common/Notice";
import { Row } from "../common/Row";
import { RowGroup } from "../common/RowGroup";
import { formatAnswer } from "./questionText";

const MAX_NAME_COUNT = 5;

function IgnoredNames({ messageKey, allNames }) {
  const { t } = useTranslation("import", { keyPrefix: "preview" });
  const names = allNames.slice(0, MAX_NAME_COUNT).join(", ");
  const count = allNames.length - MAX_NAME_COUNT;
  const message = t(messageKey, { names: count > 0 ? t("moreNames", { names, count }) : names });
  return allNames.length > 0 && <Notice message={message} />;
}

/** Sums up the answered questions and the unread parts of a file in one row that expands. */
export function FileOptions({
  job: { ignoredColumns, ignoredFileNames },
  questions,
  renderQuestion,
}) {
  const { t } = useTranslation("import");
  const [isExpanded, setIsExpanded] = useState(false);
  const summary = compact([
    ...questions.map(({ id, answer }) => formatAnswer(t, id, answer)),
    ignoredColumns.length > 0 && t("preview.ignoredColumnCount", { count: ignoredColumns.length }),
    ignoredFileNames.length > 0 &&
      t("preview.ignoredFileCount", { count: ignoredFileNames.length }),
  ]).join(" · ");
  if (summary === "") return null;

  return (
    <RowGroup>
      <Row
        icon="options"
        label={t("preview.options")}
        description={summary}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={17} color="textSecondary" />
      </Row>
      {isExpanded && (
        <View style={styles.options}>
          {questions.map(renderQuestion)}
          <IgnoredNames messageKey="ignoredColumns" allNames={ignoredColumns} />
          <IgnoredNames messageKey="ignoredFiles" allNames={ignoredFileNames} />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md, padding: spacing.md },
});
