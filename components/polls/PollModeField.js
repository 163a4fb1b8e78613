import { POLL_MODES } from "@backrow/domain/polls";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, spacing } from "../../theme";
import { POLL_MODE_STYLES } from "../../theme/polls";
import { Card } from "../common/Card";
import { GradientFill } from "../common/GradientFill";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";

export function PollModeField({ value, onChange }) {
  const { t } = useTranslation("polls");
  return (
    <View accessibilityRole="radiogroup" style={styles.modes}>
      {POLL_MODES.map((mode) => {
        const { icon, gradient, color } = POLL_MODE_STYLES[mode];
        const isSelected = mode === value;
        return (
          <Card
            key={mode}
            accessibilityRole="radio"
            accessibilityLabel={t(`modes.${mode}.name`)}
            accessibilityHint={t(`modes.${mode}.description`)}
            aria-checked={isSelected}
            onPress={() => onChange(mode)}
            style={styles.mode}
          >
            {isSelected && <GradientFill gradient={gradient} />}
            <Icon name={icon} size={22} color={isSelected ? "onFill" : color} />
            <View style={styles.texts}>
              <Text variant="bodyStrong" weight="bold" color={isSelected ? "onFill" : "text"}>
                {t(`modes.${mode}.name`)}
              </Text>
              <Text
                variant="caption"
                weight="medium"
                color={isSelected ? "onFill" : "textSecondary"}
              >
                {t(`modes.${mode}.description`)}
              </Text>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  modes: { flexDirection: "row", gap: spacing.sm },
  mode: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.poster,
    overflow: "hidden",
  },
  texts: { flex: 1 },
});
