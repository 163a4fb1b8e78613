import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ACTION_STYLES, spacing } from "../../theme";
import { IMPORT_SECTION_STYLES } from "../../theme/import";
import { formatCalendarDate, formatTitleMeta } from "../../utils/format";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { IconTile } from "../common/IconTile";
import { Pill } from "../common/Pill";
import { Stars } from "../common/Stars";
import { Text } from "../common/Text";
import { TitleRow } from "../common/TitleRow";
import { formatLocation, formatSourceName } from "./groupText";

function WarningText({ warning }) {
  const { t } = useTranslation("import");
  return (
    <Text variant="small" color="warning">
      {t(`warnings.${warning.code}`, { value: warning.value })}
    </Text>
  );
}

function MatchRow({ group, onPress }) {
  const { t } = useTranslation("import");
  const { title, warning, isCorrected, destination, rowCount, date, isDateExact, stars } = group;
  const isHistory = destination === "history";
  const showsSourceName = isCorrected || group.status === "uncertain" || group.name !== title.name;
  const sourceName = t("group.sourceName", { name: formatSourceName(t, group) });
  return (
    <TitleRow
      accessibilityHint={`${formatTitleMeta(title)}. ${sourceName}`}
      title={title}
      subtitle={warning ? formatLocation(t, group) : undefined}
      onPress={onPress}
    >
      {warning && <WarningText warning={warning} />}
      {!warning && showsSourceName && (
        <Text variant="small" color="textSecondary" numberOfLines={2}>
          {sourceName}
        </Text>
      )}
      <View style={styles.facts}>
        {isCorrected && <Pill icon="checkmark" color="accent" label={t("group.corrected")} />}
        {destination === "watchlist" && (
          <Pill icon={ACTION_STYLES.watchlist.icon} color="accent" label={t("group.watchlist")} />
        )}
        {isHistory && isDateExact && (
          <Pill
            icon={ACTION_STYLES.watched.icon}
            color="success"
            label={formatCalendarDate(date)}
          />
        )}
        {rowCount > 1 && !warning && (
          <Pill color="textSecondary" label={t("rowCount", { count: rowCount })} />
        )}
        {stars !== null && <Stars stars={stars} />}
      </View>
    </TitleRow>
  );
}

function NoMatchRow({ group, onPress }) {
  const { t } = useTranslation("import");
  const name = formatSourceName(t, group);
  const location = formatLocation(t, group);
  const details = group.skipReason
    ? `${location} · ${t(`skipReasons.${group.skipReason}`)}`
    : location;
  return (
    <Card
      accessibilityLabel={onPress && name}
      accessibilityHint={onPress && details}
      onPress={onPress}
      style={styles.card}
    >
      <IconTile {...IMPORT_SECTION_STYLES[group.status]} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" color="textSecondary">
          {details}
        </Text>
        {group.warning && <WarningText warning={group.warning} />}
      </View>
      {onPress && <Icon name="search" color="accent" />}
    </Card>
  );
}

/** The rows of a file that name one title. */
export function GroupRow(props) {
  return props.group.title ? <MatchRow {...props} /> : <NoMatchRow {...props} />;
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
  facts: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
});
