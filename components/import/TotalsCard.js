import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStyles, radius, spacing, withAlpha } from "../../theme";
import { formatCount } from "../../utils/format";
import { FeatureCard } from "../common/FeatureCard";
import { Text } from "../common/Text";

const KINDS = ["entries", "reviews", "wantToWatch"];

/** counts is the job's `planned` or `added`. Other props go to FeatureCard. */
export function TotalsCard({ job, counts, ...cardProps }) {
  const { t } = useTranslation("import", { keyPrefix: "totals" });
  const styles = useStyles();
  return (
    <FeatureCard title={t("matched", { matched: job.matched, count: job.rows })} {...cardProps}>
      <View style={styles.totals}>
        {KINDS.map((kind) => (
          <View
            key={kind}
            accessible
            accessibilityLabel={`${counts[kind]} ${t(kind, { count: counts[kind] })}`}
            style={styles.total}
          >
            <Text variant="heading" color="onFill" numberOfLines={1} adjustsFontSizeToFit>
              {formatCount(counts[kind])}
            </Text>
            <Text variant="caption" color="onFill" align="center">
              {t(kind, { count: counts[kind] })}
            </Text>
          </View>
        ))}
      </View>
    </FeatureCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  totals: { flexDirection: "row", gap: spacing.sm },
  total: {
    flex: 1,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: withAlpha(colors.imageScrim, 0.22),
  },
}));
