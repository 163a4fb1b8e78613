import { StyleSheet, View } from "react-native";
import { radius, spacing, useColor, withAlpha } from "../../theme";
import { Button } from "./Button";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

export function EmptyState({
  icon,
  title,
  message,
  actionLabel,
  onAction,
  color = "accent",
  children,
  style,
}) {
  const haloColor = withAlpha(useColor(color), 0.06);
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.halo, { backgroundColor: haloColor }]}>
        <IconTile icon={icon} color={color} size={96} style={styles.disc} />
      </View>
      <Text accessibilityRole="header" variant="section" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {Boolean(actionLabel && onAction) && (
        <Button label={actionLabel} onPress={onAction} style={styles.action} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  halo: { marginBottom: spacing.sm, padding: spacing.md, borderRadius: radius.pill },
  disc: { borderRadius: radius.pill },
  message: { maxWidth: 300 },
  action: { minWidth: 180, marginTop: spacing.md },
});
