import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { PressableScale } from "./PressableScale";
import { Text } from "./Text";

export function SectionHeader({ title, subtitle, icon, color, actionLabel, onAction, style }) {
  return (
    <View style={[styles.header, style]}>
      {icon && <IconTile icon={icon} color={color} size={30} />}
      <View style={styles.titles}>
        <Text accessibilityRole="header" variant="section">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(actionLabel) && (
        <PressableScale
          accessibilityLabel={actionLabel}
          hitSlop={13}
          onPress={onAction}
          style={styles.action}
        >
          <Text variant="small" weight="semiBold" color="accent">
            {actionLabel}
          </Text>
          <Icon name="chevron-forward" size={14} color="accent" />
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  titles: { flex: 1 },
  action: { flexDirection: "row", alignItems: "center", gap: 2 },
});
