import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import { ACTION_STYLES, createStyles, radius, spacing, withAlpha } from "../../theme";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";

const ROTATIONS = { watchlist: "-12deg", skip: "12deg", favorite: "-5deg", watched: "5deg" };

/** The tint and stamp that grow as a card moves toward action. The stamp is on the trailing side. */
export const SwipeStamp = memo(function SwipeStamp({ action, motion }) {
  const { t } = useTranslation("discover");
  const styles = useStyles();
  const { icon, fill } = ACTION_STYLES[action];
  const progress = useDerivedValue(() =>
    motion.get().action === action ? motion.get().progress : 0,
  );
  const tintStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0.15, 0.9], [0, 1], "clamp"),
  }));
  const stampStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: ROTATIONS[action] },
      { scale: interpolate(progress.get(), [0, 1], [0.6, 1]) },
    ],
  }));

  return (
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.tint,
        styles[action],
        { borderColor: fill, backgroundColor: withAlpha(fill, 0.26) },
        tintStyle,
      ]}
    >
      <Animated.View style={[styles.stamp, { borderColor: fill }, stampStyle]}>
        <Icon name={icon} size={26} color={fill} />
        <Text variant="title" color="onImage" allowFontScaling={false} style={styles.label}>
          {t(`actions.${action}`)}
        </Text>
      </Animated.View>
    </Animated.View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  tint: {
    paddingHorizontal: spacing.xl,
    paddingVertical: 68,
    borderRadius: radius.sheet,
    borderWidth: 3,
    pointerEvents: "none",
  },
  watchlist: { alignItems: "flex-start" },
  skip: { alignItems: "flex-end" },
  watched: { alignItems: "center" },
  favorite: { alignItems: "center", justifyContent: "center" },
  stamp: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.poster,
    borderWidth: 3,
    backgroundColor: withAlpha(colors.imageScrim, 0.78),
  },
  label: { letterSpacing: 1.5, textTransform: "uppercase" },
}));
