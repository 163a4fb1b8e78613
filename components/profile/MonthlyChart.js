import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useMonthlyBars } from "../../hooks/useMonthlyBars";
import { formatMonth } from "../../utils/months";
import { IconButton } from "../common/IconButton";
import { Skeleton } from "../common/Skeleton";
import { Text } from "../common/Text";
import { BarChart } from "./BarChart";
import { ChartCard } from "./ChartCard";

/** Pages back 12 months at a time, as far as firstMonth, the month of the oldest dated entry. */
export function MonthlyChart({ firstMonth, undatedCount }) {
  const { t } = useTranslation("profile");
  const [yearOffset, setYearOffset] = useState(0);
  const { bars, isLoading } = useMonthlyBars(yearOffset);
  const hasEarlierMonths = firstMonth !== null && firstMonth < bars[0].key;

  return (
    <ChartCard
      title={t("statistics.months")}
      subtitle={t("statistics.range", {
        first: formatMonth(bars[0].key, "short"),
        last: formatMonth(bars.at(-1).key, "short"),
      })}
      trailing={
        <>
          <IconButton
            icon="chevron-back"
            label={t("statistics.earlier")}
            isDisabled={!hasEarlierMonths}
            onPress={() => setYearOffset(yearOffset + 1)}
          />
          <IconButton
            icon="chevron-forward"
            label={t("statistics.later")}
            isDisabled={yearOffset === 0}
            onPress={() => setYearOffset(yearOffset - 1)}
          />
        </>
      }
    >
      {isLoading ? <Skeleton height={150} /> : <BarChart bars={bars} height={110} color="accent" />}
      {undatedCount > 0 && (
        <Text variant="small" color="textSecondary">
          {t("statistics.undated", { count: undatedCount })}
        </Text>
      )}
    </ChartCard>
  );
}
