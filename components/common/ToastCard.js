import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { STATUS_STYLES, createStyles, radius, shadows, spacing, useColor } from "../../theme";
import { Button } from "./Button";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

function CountdownBar({ expiresAt, durationMs, color }) {
  const styles = useStyles();
  const backgroundColor = useColor(color);
  const remainingFraction = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingFraction.get() }] }));

  useEffect(() => {
    const remainingMs = Math.max(0, expiresAt - Date.now());
    remainingFraction.set(remainingMs / durationMs);
    // The bar reports the time left to act, so it also runs under reduced motion.
    remainingFraction.set(
      withTiming(0, {
        duration: remainingMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [expiresAt, durationMs, remainingFraction]);

  return <Animated.View style={[styles.countdown, { backgroundColor }, scaleStyle]} />;
}

export function ToastCard({ toast, onHide }) {
  const styles = useStyles();
  const { message, status, actionLabel, onAction, expiresAt, durationMs } = toast;
  const { icon = STATUS_STYLES[status].icon, color = STATUS_STYLES[status].color } = toast;

  function handleAction() {
    onHide();
    onAction();
  }

  return (
    <View style={styles.shadow}>
      <View style={styles.card}>
        <IconTile icon={icon} color={color} size={36} style={styles.icon} />
        <Text variant="small" weight="semiBold" numberOfLines={3} style={styles.message}>
          {message}
        </Text>
        {Boolean(actionLabel) && (
          <>
            <Button label={actionLabel} variant="secondary" size="small" onPress={handleAction} />
            <CountdownBar expiresAt={expiresAt} durationMs={durationMs} color={color} />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  shadow: {
    alignSelf: "stretch",
    marginHorizontal: spacing.sm,
    borderRadius: radius.toast,
    boxShadow: shadows.floating,
  },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.toast,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  icon: { borderRadius: radius.pill },
  message: { flex: 1 },
  countdown: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: "left",
  },
}));
