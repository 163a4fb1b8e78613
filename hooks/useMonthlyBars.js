import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { selectNow } from "../store/clockSlice";
import { useGetMonthlyCountsQuery } from "../store/historyApi";
import { formatMonth, getCalendarMonth, getTwelveMonths } from "../utils/months";

const selectCurrentMonth = (state) => getCalendarMonth(selectNow(state));

/** Returns BarChart's bars for the 12 months that ended yearOffset years ago. A key is a YYYY-MM. */
export function useMonthlyBars(yearOffset = 0) {
  const { t } = useTranslation("profile");
  const months = getTwelveMonths(useSelector(selectCurrentMonth), yearOffset);
  const { data: countsByMonth } = useGetMonthlyCountsQuery(
    { firstMonth: months[0], lastMonth: months.at(-1) },
    { skip: !useIsFocused() },
  );

  const bars = months.map((month) => {
    const count = countsByMonth?.[month] ?? 0;
    return {
      key: month,
      count,
      label: formatMonth(month, "initial"),
      accessibilityLabel: `${formatMonth(month)}: ${t("titleCount", { count })}`,
    };
  });
  return { bars, isLoading: !countsByMonth };
}
