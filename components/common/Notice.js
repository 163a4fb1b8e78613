import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { STATUS_STYLES, getTint, radius, spacing, useColor, withAlpha } from "../../theme";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function Notice({ message, title, status = "info", icon, actionLabel, onAction, style }) {
  const color = useColor(STATUS_STYLES[status].color);
  const warningSurface = useColor("warningSurface");
  const backgroundColor = status === "warning" ? warningSurface : getTint(color);
  useAnnouncement(status !== "info" && [title, message].filter(Boolean).join(". "));
  return (
    <View style={[styles.notice, { backgroundColor, borderColor: withAlpha(color, 0.3) }, style]}>
      <Icon name={icon ?? STATUS_STYLES[status].icon} color={color} />
      <View
        accessible
        accessibilityRole={status === "error" ? "alert" : "text"}
        accessibilityLiveRegion="polite"
        style={styles.texts}
      >
        {Boolean(title) && <Text variant="bodyStrong">{title}</Text>}
        {Boolean(message) && <Text variant="small">{message}</Text>}
      </View>
      {Boolean(actionLabel) && (
        <Button label={actionLabel} variant="secondary" size="small" onPress={onAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  texts: { flex: 1, gap: 2 },
});
