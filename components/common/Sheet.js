import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { createStyles, durations, radius, spacing } from "../../theme";
import { FormScrollView } from "./FormScrollView";
import { IconButton } from "./IconButton";
import { IconTile } from "./IconTile";
import { SheetModal } from "./SheetModal";
import { Text } from "./Text";

const CLOSE_DISTANCE = 90;
const CLOSE_VELOCITY = 900;

function useDragToClose(onClose) {
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isSuccess) => {
      const shouldClose =
        isSuccess && (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY);
      if (shouldClose) {
        scheduleOnRN(onClose);
      }
      // The panel also returns after onClose, because its owner may keep it open.
      offsetY.set(withDelay(shouldClose ? durations.bar : 0, withTiming(0)));
    });
  return { dragGesture, dragStyle };
}

function SheetPanel({
  onClose,
  title,
  subtitle,
  icon,
  color,
  footer,
  children,
  isScrollable = true,
  isFullHeight = false,
  hasGutter = true,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dragGesture, dragStyle } = useDragToClose(onClose);
  const contentStyle = [styles.content, hasGutter && styles.gutter];

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        isFullHeight && styles.fullHeight,
        { paddingBottom: insets.bottom },
        dragStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            {icon && <IconTile icon={icon} color={color} />}
            <View style={styles.fill}>
              <Text accessibilityRole="header" variant="section" numberOfLines={3}>
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text variant="small" color="textSecondary" numberOfLines={2}>
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton
              icon="close"
              label={t("close")}
              onPress={onClose}
              style={styles.closeButton}
            />
          </View>
        </View>
      </GestureDetector>
      {isScrollable ? (
        <FormScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[contentStyle, styles.fitted]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[contentStyle, isFullHeight ? styles.fill : [styles.fitted, styles.shrunk]]}>
          {children}
        </View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

/** onClose requests closing. onClosed follows the exit, and may open another sheet. */
export function Sheet({ isVisible, onClose, onClosed, ...panelProps }) {
  return (
    <SheetModal isVisible={isVisible} onClose={onClose} onClosed={onClosed}>
      <SheetPanel onClose={onClose} {...panelProps} />
    </SheetModal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    maxHeight: "88%",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
    overflow: "hidden",
  },
  fullHeight: { height: "88%" },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.gutter,
    paddingTop: spacing.md,
  },
  closeButton: { borderRadius: radius.pill },
  fill: { flex: 1 },
  content: { gap: spacing.lg },
  fitted: { paddingBottom: spacing.lg },
  shrunk: { flexShrink: 1 },
  gutter: { paddingHorizontal: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
