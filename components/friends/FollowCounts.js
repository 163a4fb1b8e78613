import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useGetFollowCountsQuery } from "../../store/followsApi";
import { spacing } from "../../theme";
import { formatCount } from "../../utils/format";
import { PressableScale } from "../common/PressableScale";
import { Text } from "../common/Text";

/** One line with the user's follower and following counts, each of which opens its list. */
export function FollowCounts({ userId, style }) {
  const { t } = useTranslation("friends");
  const navigation = useNavigation();
  const { currentData: counts, refetch } = useGetFollowCountsQuery(userId);

  // A count aggregation has no listener, and a tab stays mounted.
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  return (
    <View style={[styles.row, style]}>
      {["followers", "following"].map((kind) => {
        const countText = counts ? formatCount(counts[kind]) : t("counts.unknown");
        const label = t(`counts.${kind}`, { count: counts?.[kind] ?? 0 });
        return (
          <PressableScale
            key={kind}
            accessibilityLabel={counts ? `${countText} ${label}` : label}
            hitSlop={{ top: spacing.md, bottom: spacing.md }}
            onPress={() => navigation.push("Connections", { userId, kind })}
            style={styles.count}
          >
            <Text variant="bodyStrong" weight="extraBold">
              {countText}
            </Text>
            <Text variant="small" color="textSecondary">
              {label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg },
  count: { flexDirection: "row", alignItems: "baseline", gap: spacing.xs },
});
