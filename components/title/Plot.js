import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Section } from "../common/Section";
import { Text } from "../common/Text";
import { TextLink } from "../common/TextLink";

const MAX_UNCOLLAPSED_LENGTH = 340;
const COLLAPSED_LINE_COUNT = 5;

export function Plot({ plot }) {
  const { t } = useTranslation("title");
  const [isExpanded, setIsExpanded] = useState(false);
  if (!plot) return null;
  const isCollapsible = plot.length > MAX_UNCOLLAPSED_LENGTH;

  return (
    <Section title={t("plot.title")}>
      <Text numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {plot}
      </Text>
      {isCollapsible && (
        <TextLink
          label={t(isExpanded ? "plot.collapse" : "plot.expand")}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: "flex-start" },
});
