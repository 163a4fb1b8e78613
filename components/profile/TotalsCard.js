import { useNavigation } from "@react-navigation/native";
import { minutesToHours } from "date-fns/minutesToHours";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMonthlyBars } from "../../hooks/useMonthlyBars";
import { spacing } from "../../theme";
import { formatCount } from "../../utils/format";
import { FeatureCard } from "../common/FeatureCard";
import { Text } from "../common/Text";
import { BarChart } from "./BarChart";

const MAX_DISPLAY_LENGTH = 3;

/** The Profile tab's summary of the statistics, which opens them. */
export function TotalsCard({ totals: { movieCount, showCount, movieMinutes } }) {
  const { t } = useTranslation("profile");
  const navigation = useNavigation();
  const { bars } = useMonthlyBars();
  const counts = { movies: movieCount, shows: showCount, hours: minutesToHours(movieMinutes) };
  const totals = Object.entries(counts).map(([name, count]) => ({
    valueText: formatCount(count),
    label: t(`totals.${name}`, { count }),
  }));
  const hasLongTotal = totals.some(({ valueText }) => valueText.length > MAX_DISPLAY_LENGTH);

  return (
    <FeatureCard
      title={t("statistics.title")}
      accessibilityLabel={t("statistics.title")}
      aria-valuetext={totals.map(({ valueText, label }) => `${valueText} ${label}`).join(", ")}
      onPress={() => navigation.navigate("Statistics")}
    >
      <View style={styles.totals}>
        {totals.map(({ valueText, label }) => (
          <View key={label} style={styles.total}>
            <Text variant={hasLongTotal ? "title" : "display"} color="onFill">
              {valueText}
            </Text>
            <Text variant="small" weight="semiBold" color="onFill">
              {label}
            </Text>
          </View>
        ))}
      </View>
      <View aria-hidden>
        <BarChart bars={bars} height={44} color="onFill" labelColor="onFill" />
      </View>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  total: { flexGrow: 1 },
});
