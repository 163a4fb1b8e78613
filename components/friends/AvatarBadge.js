import { View } from "react-native";
import { createStyles, radius, useColor } from "../../theme";
import { Icon } from "../common/Icon";

/** An icon on the bottom right corner of the avatar that shares its parent. */
export function AvatarBadge({ icon, color = "accentFill" }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { backgroundColor: useColor(color) }]}>
      <Icon name={icon} size={11} color="onFill" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: "absolute",
    right: -5,
    bottom: -6,
    width: 21,
    height: 21,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));
