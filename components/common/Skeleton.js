import { range } from "es-toolkit";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { POSTER_ASPECT_RATIO, createStyles, radius, spacing } from "../../theme";
import { Card } from "./Card";

const PULSE_DURATION_MS = 800;

const THUMBNAIL_SHAPES = {
  title: { width: 52, height: 78 },
  user: { width: 44, height: 44, borderRadius: radius.pill },
  card: { width: 84, height: 126, borderRadius: radius.control },
};

function Pulse({ style, ...viewProps }) {
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);
  return <Animated.View style={[style, opacityStyle]} {...viewProps} />;
}

function LoadingRegion(viewProps) {
  const { t } = useTranslation();
  return <Pulse accessible accessibilityLabel={t("loading")} aria-busy {...viewProps} />;
}

export function Skeleton({ width = "100%", height, borderRadius = radius.small, style }) {
  const styles = useStyles();
  return <Pulse style={[styles.block, { width, height, borderRadius }, style]} />;
}

export function SkeletonRows({ count = 6, variant = "title", style }) {
  const styles = useStyles();
  return (
    <LoadingRegion style={[styles.rows, style]}>
      {range(count).map((index) => (
        <Card key={index} style={styles.row}>
          <View style={[styles.block, THUMBNAIL_SHAPES[variant]]} />
          <View style={styles.lines}>
            <View style={[styles.block, styles.titleLine]} />
            {variant === "card" && <View style={[styles.block, styles.bodyLine]} />}
            <View style={[styles.block, styles.captionLine]} />
          </View>
        </Card>
      ))}
    </LoadingRegion>
  );
}

export function SkeletonGrid({ count = 9, style }) {
  const styles = useStyles();
  return (
    <LoadingRegion style={[styles.grid, style]}>
      {range(count).map((index) => (
        <View key={index} style={styles.cell}>
          <View style={[styles.block, styles.poster]} />
        </View>
      ))}
    </LoadingRegion>
  );
}

const useStyles = createStyles(({ colors }) => ({
  block: { borderRadius: radius.small, backgroundColor: colors.skeleton },
  rows: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: 10 },
  lines: { flex: 1, gap: 10 },
  titleLine: { width: "62%", height: 14 },
  bodyLine: { width: "90%", height: 10 },
  captionLine: { width: "38%", height: 10 },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.md / 2 },
  cell: { width: "33.33%", padding: spacing.md / 2 },
  poster: { aspectRatio: POSTER_ASPECT_RATIO, borderRadius: radius.poster },
}));
