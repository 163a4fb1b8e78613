import { AVATAR_COLORS } from "@backrow/domain/users";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AVATAR_FILLS, MIN_TARGET_SIZE, radius } from "../../theme";
import { Icon } from "../common/Icon";
import { PressableScale } from "../common/PressableScale";

const SWATCH_SIZE = 36;

export function AvatarColorPicker({ value, onChange }) {
  const { t } = useTranslation("onboarding");
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={t("avatarColor.label")}
      style={styles.grid}
    >
      {AVATAR_COLORS.map((name) => (
        <PressableScale
          key={name}
          accessibilityRole="radio"
          accessibilityLabel={t(`avatarColor.${name}`)}
          aria-checked={name === value}
          onPress={() => onChange(name)}
          style={styles.cell}
        >
          <View style={[styles.swatch, { backgroundColor: AVATAR_FILLS[name] }]}>
            {name === value && <Icon name="checkmark" color="onFill" />}
          </View>
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { width: "25%", height: MIN_TARGET_SIZE, alignItems: "center", justifyContent: "center" },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
