import { BlurView } from "expo-blur";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View, useWindowDimensions } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { GradientFill } from "../components/common/GradientFill";
import { Icon } from "../components/common/Icon";
import { PressableScale } from "../components/common/PressableScale";
import { TAB_LIST_ROLE } from "../components/common/tabListRole";
import { Text } from "../components/common/Text";
import { playHaptic } from "../services/haptics";
import {
  TAB_BAR_HEIGHT,
  createStyles,
  durations,
  radius,
  shadows,
  spacing,
  useTheme,
  withAlpha,
} from "../theme";

const PILL_WIDTH = 116;
const BAR_PADDING = 7;
const HAS_BLUR = Platform.OS !== "android";

function Tab({ label, icon, width, isSelected, onPress }) {
  const styles = useStyles();
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(width, { duration: durations.sheet }),
  }));
  return (
    <Animated.View style={widthStyle}>
      <PressableScale
        accessibilityRole="tab"
        accessibilityLabel={label}
        aria-selected={isSelected}
        onPress={onPress}
        style={styles.tab}
      >
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          size={isSelected ? 20 : 23}
          color={isSelected ? "onFill" : "textSecondary"}
        />
        {isSelected && (
          <Text
            variant="small"
            weight="bold"
            color="onFill"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </Text>
        )}
      </PressableScale>
    </Animated.View>
  );
}

export function TabBar({ state, descriptors, navigation, bottomOffset }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const innerWidth = useWindowDimensions().width - 2 * (spacing.gutter + BAR_PADDING);
  const idleTabWidth = (innerWidth - PILL_WIDTH) / (state.routes.length - 1);
  const pillOffset = state.index * idleTabWidth;
  const pillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(pillOffset, { duration: durations.sheet }) }],
  }));

  function handlePress(route, isSelected) {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      playHaptic("selection");
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View accessibilityRole={TAB_LIST_ROLE} style={[styles.bar, { bottom: bottomOffset }]}>
      {HAS_BLUR && (
        <BlurView
          intensity={60}
          tint={isDark ? "dark" : "light"}
          style={[StyleSheet.absoluteFill, styles.capsule]}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.capsule, styles.surface]} />
      <Animated.View style={[styles.capsule, styles.pill, pillStyle]}>
        <GradientFill gradient="primary" />
      </Animated.View>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        return (
          <Tab
            key={route.key}
            label={t(`tabs.${route.name}`)}
            icon={descriptors[route.key].options.icon}
            width={isSelected ? PILL_WIDTH : idleTabWidth}
            isSelected={isSelected}
            onPress={() => handlePress(route, isSelected)}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    height: TAB_BAR_HEIGHT,
    flexDirection: "row",
    padding: BAR_PADDING,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
  capsule: { borderRadius: radius.pill, overflow: "hidden" },
  surface: {
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: withAlpha(colors.card, HAS_BLUR ? 0.74 : 0.9),
  },
  pill: {
    position: "absolute",
    top: BAR_PADDING,
    bottom: BAR_PADDING,
    left: BAR_PADDING,
    width: PILL_WIDTH,
  },
  tab: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    overflow: "hidden",
  },
}));
