import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { TextLink } from "./TextLink";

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
      {Boolean(actionLabel) && <TextLink label={actionLabel} onPress={onAction} hasChevron />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  titles: { flex: 1 },
});
