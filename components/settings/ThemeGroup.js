import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { saveThemeName, selectThemeName } from "../../store/preferencesSlice";
import { THEMES, createStyles, radius, spacing } from "../../theme";
import { Icon } from "../common/Icon";
import { PressableScale } from "../common/PressableScale";
import { RowGroup } from "../common/RowGroup";
import { Text } from "../common/Text";
import { showErrorToast } from "../common/toast";

const PREVIEWED_THEME_NAMES = { navy: ["navy"], light: ["light"], system: ["navy", "light"] };

function ThemePreview({ colors }) {
  const styles = useStyles();
  return (
    <View style={[styles.preview, { backgroundColor: colors.background }]}>
      <View style={[styles.previewTitle, { backgroundColor: colors.text }]} />
      <View style={[styles.previewCard, { backgroundColor: colors.skeleton }]} />
      <View style={[styles.previewButton, { backgroundColor: colors.accent }]} />
    </View>
  );
}

function ThemeOption({ themeName, isSelected, onPress }) {
  const { t } = useTranslation("settings");
  const styles = useStyles();
  return (
    <PressableScale
      accessibilityRole="radio"
      accessibilityLabel={t(`theme.${themeName}`)}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        {PREVIEWED_THEME_NAMES[themeName].map((name) => (
          <ThemePreview key={name} colors={THEMES[name].colors} />
        ))}
      </View>
      <View style={styles.label}>
        {isSelected && <Icon name="checkmark-circle" size={16} color="accent" />}
        <Text variant="small" weight="semiBold" color={isSelected ? "accent" : "text"}>
          {t(`theme.${themeName}`)}
        </Text>
      </View>
    </PressableScale>
  );
}

export function ThemeGroup() {
  const { t } = useTranslation("settings");
  const styles = useStyles();
  const dispatch = useDispatch();
  const selectedThemeName = useSelector(selectThemeName);
  return (
    <RowGroup title={t("theme.title")}>
      <View
        accessibilityRole="radiogroup"
        accessibilityLabel={t("theme.title")}
        style={styles.options}
      >
        {Object.keys(PREVIEWED_THEME_NAMES).map((themeName) => (
          <ThemeOption
            key={themeName}
            themeName={themeName}
            isSelected={themeName === selectedThemeName}
            onPress={() => dispatch(saveThemeName(themeName)).catch(showErrorToast)}
          />
        ))}
      </View>
    </RowGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  options: { flexDirection: "row", gap: spacing.md, padding: 14 },
  option: { flex: 1, gap: spacing.sm },
  frame: {
    height: 64,
    flexDirection: "row",
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.controlBorder,
    overflow: "hidden",
  },
  selectedFrame: { borderColor: colors.accent },
  label: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.xs },
  preview: { flex: 1, gap: spacing.xs, padding: spacing.sm },
  previewTitle: { width: "50%", height: 5, borderRadius: radius.pill },
  previewCard: { flex: 1, borderRadius: spacing.xs },
  previewButton: { height: 7, borderRadius: radius.pill },
}));
