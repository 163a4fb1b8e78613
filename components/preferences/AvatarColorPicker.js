import { AVATAR_COLORS } from "@backrow/domain/users";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AVATAR_FILLS, MIN_TARGET_SIZE, radius } from "../../theme";
import { Icon } from "../common/Icon";
import { PressableScale } from "../common/PressableScale";

const SWATCH_SIZE = 34;

export function AvatarColorPicker({ value, onChange }) {
  const { t } = useTranslation("onboarding");
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={t("avatarColor.label")}
      style={styles.row}
    >
      {AVATAR_COLORS.map((name) => (
        <PressableScale
          key={name}
          accessibilityRole="radio"
          accessibilityLabel={t(`avatarColor.${name}`)}
          aria-checked={name === value}
          hitSlop={(MIN_TARGET_SIZE - SWATCH_SIZE) / 2}
          onPress={() => onChange(name)}
          style={[styles.swatch, { backgroundColor: AVATAR_FILLS[name] }]}
        >
          {name === value && <Icon name="checkmark" color="onFill" />}
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: "stretch",
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
