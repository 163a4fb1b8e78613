import { HITS_PER_MULTIPLIER, MAX_MULTIPLIER, getMultiplier } from "@backrow/domain/gameRound";
import { GAME_DURATION_MS } from "@backrow/domain/gameSequence";
import { range } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import { usePulseStyle } from "../../hooks/usePulseStyle";
import { createStyles, getTint, radius, spacing, useColor } from "../../theme";
import { MULTIPLIER_COLORS } from "../../theme/polls";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";

const WARNING_SECONDS = 5;

function ComboMeter({ combo }) {
  const { t } = useTranslation("game");
  const styles = useStyles();
  const multiplier = getMultiplier(combo);
  const colorName = MULTIPLIER_COLORS[multiplier - 1];
  const color = useColor(colorName);
  const pulseStyle = usePulseStyle(multiplier);
  const filledCount =
    multiplier === MAX_MULTIPLIER ? HITS_PER_MULTIPLIER : combo % HITS_PER_MULTIPLIER;
  return (
    <Animated.View
      accessible
      accessibilityLabel={t("round.streak", { count: combo })}
      style={[styles.side, styles.combo, { backgroundColor: getTint(color) }, pulseStyle]}
    >
      <Text variant="heading" color={colorName} allowFontScaling={false}>
        ×{multiplier}
      </Text>
      <View style={styles.dots}>
        {range(HITS_PER_MULTIPLIER).map((index) => (
          <View
            key={index}
            style={[
              styles.dot,
              { backgroundColor: color },
              index >= filledCount && styles.emptyDot,
            ]}
          />
        ))}
      </View>
    </Animated.View>
  );
}

function TimerBar({ elapsedMs, elapsedSeconds }) {
  const { t } = useTranslation("game");
  const styles = useStyles();
  const secondsLeft = Math.max(0, GAME_DURATION_MS / 1000 - Math.max(0, elapsedSeconds));
  const colorName = secondsLeft <= WARNING_SECONDS ? "danger" : "accent";
  const backgroundColor = useColor(colorName);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: interpolate(elapsedMs.get(), [0, GAME_DURATION_MS], [1, 0], "clamp") }],
  }));
  return (
    <View style={styles.row}>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, { backgroundColor }, fillStyle]} />
      </View>
      <Text
        accessibilityRole="timer"
        variant="bodyStrong"
        weight="extraBold"
        color={colorName}
        align="right"
        allowFontScaling={false}
        style={[styles.digits, styles.seconds]}
      >
        {t("round.seconds", { count: secondsLeft })}
      </Text>
    </View>
  );
}

function getScoreCaption({ score, isPractice, topScore }) {
  if (isPractice) return { key: "practice", color: "warning" };
  if (topScore === undefined) return { key: "round.score", color: "textSecondary" };
  if (score > topScore) return { key: "round.leading", color: "success" };
  return { key: "round.toBeat", color: "textSecondary" };
}

/** topScore is the best submitted score, if there is one. */
export function GameStatusBar({ round, elapsedMs, elapsedSeconds, isPractice, topScore, onEnd }) {
  const { t } = useTranslation("game");
  const styles = useStyles();
  const caption = getScoreCaption({ score: round.score, isPractice, topScore });
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <View style={styles.side}>
          <IconButton icon="close" label={t("round.end")} onPress={onEnd} />
        </View>
        <View
          accessible
          accessibilityLabel={t("round.scoreLabel", { score: round.score })}
          style={styles.score}
        >
          <Text variant="overline" color={caption.color}>
            {t(caption.key, { topScore })}
          </Text>
          <Text variant="display" allowFontScaling={false} style={styles.digits}>
            {round.score}
          </Text>
        </View>
        <ComboMeter combo={round.combo} />
      </View>
      <TimerBar elapsedMs={elapsedMs} elapsedSeconds={elapsedSeconds} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  side: { width: 64 },
  score: { flex: 1, alignItems: "center" },
  digits: { fontVariant: ["tabular-nums"] },
  combo: { alignItems: "center", gap: 2, paddingVertical: 7, borderRadius: radius.control },
  dots: { flexDirection: "row", gap: 3 },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  emptyDot: { opacity: 0.25 },
  track: {
    flex: 1,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.skeleton,
    overflow: "hidden",
  },
  fill: { flex: 1, transformOrigin: "left" },
  seconds: { width: 32 },
}));
