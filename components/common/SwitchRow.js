import { StyleSheet, Switch, View } from "react-native";
import { useTheme } from "../../theme";
import { Row } from "./Row";

/** The whole row is the control; the native Switch only displays its value. */
export function SwitchRow({ value, onValueChange, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <Row
      accessibilityRole="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      {...rowProps}
    >
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ false: colors.controlBorder, true: colors.accentFill }}
          thumbColor={colors.onFill}
          ios_backgroundColor={colors.controlBorder}
          activeThumbColor={colors.onFill}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: "none" },
});
