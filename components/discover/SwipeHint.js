import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ACTION_STYLES, createStyles, radius, spacing, withAlpha } from "../../theme";
import { Button } from "../common/Button";
import { Icon } from "../common/Icon";
import { Poster } from "../common/Poster";
import { Text } from "../common/Text";

function Direction({ action }) {
  const { t } = useTranslation("discover");
  const styles = useStyles();
  const { icon, fill } = ACTION_STYLES[action];
  return (
    <View style={[styles.direction, { borderColor: fill, backgroundColor: withAlpha(fill, 0.2) }]}>
      <Icon name={icon} size={16} color={fill} />
      <Text variant="small" weight="bold" color="onImage" maxFontSizeMultiplier={1.2}>
        {t(`actions.${action}`)}
      </Text>
    </View>
  );
}

/** Covers a new user's first card, which can be dragged with the hint on it. */
export function SwipeHint({ card, onDismiss }) {
  const { t } = useTranslation("discover");
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Poster title={card} hasCaption={false} blurRadius={16} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <Text accessibilityRole="header" variant="heading" color="onImage" align="center">
        {t("hint.title")}
      </Text>
      <View accessible accessibilityLabel={t("hint.description")} style={styles.diagram}>
        <Direction action="favorite" />
        <Icon name="chevron-up" color="onImageSecondary" />
        <View style={styles.middleRow}>
          <Direction action="skip" />
          <Icon name="chevron-back" color="onImageSecondary" />
          <View style={styles.miniCard}>
            <Icon name="hand-left" size={24} color="onImage" />
          </View>
          <Icon name="chevron-forward" color="onImageSecondary" />
          <Direction action="watchlist" />
        </View>
        <Icon name="chevron-down" color="onImageSecondary" />
        <Direction action="watched" />
      </View>
      <Button size="small" label={t("hint.dismiss")} onPress={onDismiss} style={styles.button} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: {
    alignItems: "center",
    justifyContent: "space-evenly",
    padding: spacing.sm,
  },
  scrim: { backgroundColor: withAlpha(colors.imageScrim, 0.82) },
  diagram: { alignItems: "center", gap: 2 },
  middleRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  direction: {
    minWidth: 88,
    height: 34,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
  miniCard: {
    width: 44,
    height: 58,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: withAlpha(colors.onImage, 0.5),
    backgroundColor: withAlpha(colors.onImage, 0.14),
    transform: [{ rotate: "6deg" }],
  },
  button: { minWidth: 140 },
}));
