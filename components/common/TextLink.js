import { StyleSheet } from "react-native";
import { MIN_TARGET_SIZE, typography } from "../../theme";
import { Icon } from "./Icon";
import { PressableScale } from "./PressableScale";
import { Text } from "./Text";

const HIT_SLOP = (MIN_TARGET_SIZE - typography.small.lineHeight) / 2;

export function TextLink({
  label,
  onPress,
  hasChevron = false,
  accessibilityRole = "button",
  style,
}) {
  return (
    <PressableScale
      accessibilityRole={accessibilityRole}
      accessibilityLabel={label}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={[styles.link, style]}
    >
      <Text variant="small" weight="semiBold" color="accent">
        {label}
      </Text>
      {hasChevron && <Icon name="chevron-forward" size={14} color="accent" />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: "row", alignItems: "center", gap: 2 },
});
