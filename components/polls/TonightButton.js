import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { radius, spacing } from "../../theme";
import { GradientFill } from "../common/GradientFill";
import { Icon } from "../common/Icon";
import { PressableScale } from "../common/PressableScale";
import { Text } from "../common/Text";

export function TonightButton() {
  const { t } = useTranslation("polls");
  const navigation = useNavigation();
  return (
    <PressableScale
      accessibilityLabel={t("tonight.label")}
      accessibilityHint={t("tonight.hint")}
      hitSlop={2}
      onPress={() => navigation.navigate("Polls")}
      style={styles.button}
    >
      <GradientFill gradient="violet" />
      <Icon name="moon" size={14} color="onFill" />
      <Text variant="small" weight="bold" color="onFill" maxFontSizeMultiplier={1.15}>
        {t("tonight.label")}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    height: 40,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radius.control,
    overflow: "hidden",
  },
});
