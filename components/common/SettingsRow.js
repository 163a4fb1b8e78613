import { StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";

/** `trailing` replaces the chevron of a pressable row; null removes it. */
export function SettingsRow({
  color,
  value,
  onPress,
  trailing,
  isDestructive = false,
  ...rowProps
}) {
  const hasChevron = Boolean(onPress) && trailing === undefined;
  return (
    <Row
      color={isDestructive ? "danger" : color}
      labelColor={isDestructive ? "danger" : "text"}
      aria-valuetext={value ? String(value) : undefined}
      onPress={onPress}
      {...rowProps}
    >
      {Boolean(value) && (
        <Text variant="small" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {hasChevron ? <Icon name="chevron-forward" size={17} color="textSecondary" /> : trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: "42%" },
});
