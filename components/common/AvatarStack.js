import { View } from "react-native";
import { createStyles, spacing } from "../../theme";
import { Avatar } from "./Avatar";
import { Text } from "./Text";

export function AvatarStack({ users, size = 24, maxCount = 4, style }) {
  const styles = useStyles();
  const hiddenCount = users.length - maxCount;
  return (
    <View
      accessible
      accessibilityLabel={users.map((user) => user?.displayName).join(", ")}
      style={[styles.stack, style]}
    >
      {users.slice(0, maxCount).map((user, index) => (
        <Avatar
          key={user?.id ?? index}
          user={user}
          size={size}
          style={[styles.avatar, index > 0 && { marginLeft: -size / 3 }]}
        />
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="textSecondary" style={styles.hiddenCount}>
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stack: { flexDirection: "row", alignItems: "center" },
  avatar: { padding: 2, backgroundColor: colors.card },
  hiddenCount: { marginLeft: spacing.xs },
}));
