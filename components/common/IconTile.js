import { StyleSheet, View } from "react-native";
import { getTint, useColor } from "../../theme";
import { Icon } from "./Icon";

export function IconTile({ icon, color = "accent", size = 40, style }) {
  const backgroundColor = getTint(useColor(color));
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
        style,
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
