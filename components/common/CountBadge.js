import { View } from "react-native";
import { createStyles, radius, spacing } from "../../theme";
import { Text } from "./Text";

const MAX_COUNT = 99;

export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="caption"
        weight="bold"
        color="onFill"
        allowFontScaling={false}
        style={styles.count}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    minWidth: 18,
    height: 18,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.dangerFill,
  },
  count: { fontSize: 11 },
}));
