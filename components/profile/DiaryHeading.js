import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { formatMonth } from "../../utils/months";
import { Pill } from "../common/Pill";
import { SectionHeader } from "../common/SectionHeader";

/** month is null above the entries without an exact date. */
export function DiaryHeading({ month, viewingCount }) {
  const { t } = useTranslation("profile");
  return (
    <View style={styles.heading}>
      <SectionHeader
        title={month ? formatMonth(month) : t("diary.undated")}
        subtitle={!month && t("diary.undatedHint")}
        style={styles.title}
      />
      {month && <Pill label={t("titleCount", { count: viewingCount })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
});
