import { LIMITS } from "@backrow/domain/limits";
import { useTranslation } from "react-i18next";
import { View, useWindowDimensions } from "react-native";
import { MAX_FONT_SCALE, createStyles, getTint, spacing } from "../../theme";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { BENEFIT_ICONS } from "./benefitIcons";

function formatLimit(t, value) {
  if (typeof value === "boolean") return t(value ? "comparison.yes" : "comparison.no");
  return value === Infinity ? t("comparison.unlimited") : String(value);
}

/** The value columns grow with the text, so that "Unlimited" stays on one line. */
function getColumnStyles(fontScale) {
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  return { free: { width: 40 * scale }, pro: { width: 76 * scale } };
}

function BenefitRow({ limitName, isHighlighted, columnStyles }) {
  const { t } = useTranslation("pro");
  const styles = useStyles();
  const label = t(`comparison.${limitName}`);
  const free = formatLimit(t, LIMITS.free[limitName]);
  const pro = formatLimit(t, LIMITS.pro[limitName]);
  return (
    <View
      accessible
      accessibilityLabel={t("comparison.row", { label, free, pro })}
      style={[styles.row, styles.divider, isHighlighted && styles.highlighted]}
    >
      <Icon name={BENEFIT_ICONS[limitName]} size={16} color="pro" />
      <Text variant="small" weight="semiBold" style={styles.label}>
        {label}
      </Text>
      <Text variant="small" color="textSecondary" align="center" style={columnStyles.free}>
        {free}
      </Text>
      <Text variant="small" weight="bold" color="pro" align="center" style={columnStyles.pro}>
        {pro}
      </Text>
    </View>
  );
}

export function PlanComparison({ highlightedLimitName }) {
  const { t } = useTranslation("pro");
  const styles = useStyles();
  const columnStyles = getColumnStyles(useWindowDimensions().fontScale);
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        <Text variant="overline" color="textSecondary" style={styles.label}>
          {t("comparison.title")}
        </Text>
        <Text variant="overline" color="textSecondary" align="center" style={columnStyles.free}>
          {t("comparison.free")}
        </Text>
        <Text variant="overline" color="pro" align="center" style={columnStyles.pro}>
          {t("comparison.pro")}
        </Text>
      </View>
      {Object.keys(LIMITS.pro).map((limitName) => (
        <BenefitRow
          key={limitName}
          limitName={limitName}
          columnStyles={columnStyles}
          isHighlighted={limitName === highlightedLimitName}
        />
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: 0, overflow: "hidden" },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  highlighted: { backgroundColor: getTint(colors.pro) },
  label: { flex: 1 },
}));
