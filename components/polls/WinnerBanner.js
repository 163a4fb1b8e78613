import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { playHaptic } from "../../services/haptics";
import { radius, shadows, spacing } from "../../theme";
import { CINEMA_COLORS } from "../../theme/polls";
import { formatTitleMeta } from "../../utils/format";
import { Icon } from "../common/Icon";
import { Pill } from "../common/Pill";
import { Poster } from "../common/Poster";
import { Text } from "../common/Text";
import { CinemaCard } from "./CinemaCard";
import { Confetti } from "./Confetti";
import { LightRays } from "./LightRays";

const TROPHY_SIZE = 40;
const FRAME_WIDTH = 3;

export function WinnerBanner({ title, question, result }) {
  const { t } = useTranslation("polls");
  const navigation = useNavigation();
  const scale = useSharedValue(0.5);
  const revealStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  // A poll can close under the game's screen, so the reveal waits until it can be seen.
  const [isRevealed, setIsRevealed] = useState(false);
  useFocusEffect(useCallback(() => setIsRevealed(true), []));

  useEffect(() => {
    if (!isRevealed) return;
    playHaptic("success");
    scale.set(withSpring(1, { duration: 600, dampingRatio: 0.5 }));
  }, [isRevealed, scale]);

  return (
    <CinemaCard
      accessibilityLabel={t("winner.label", { name: title.name })}
      accessibilityHint={result ?? question}
      onPress={() => navigation.navigate("TitleDetail", { titleId: title.id })}
    >
      <View style={styles.texts}>
        <Text variant="small" weight="medium" color="onImageSecondary" align="center">
          {question}
        </Text>
        <Text variant="overline" color={CINEMA_COLORS.gold}>
          {t("winner.overline")}
        </Text>
      </View>
      <View style={styles.artwork}>
        <LightRays />
        {isRevealed && <Confetti />}
        <Animated.View style={[styles.frame, revealStyle]}>
          <Poster title={title} width={128} />
          <View style={styles.trophy}>
            <Icon name="trophy" color={CINEMA_COLORS.onGold} />
          </View>
        </Animated.View>
      </View>
      <View style={styles.texts}>
        <Text variant="title" color="onImage" align="center">
          {title.name}
        </Text>
        <Text variant="small" color="onImageSecondary">
          {formatTitleMeta(title)}
        </Text>
      </View>
      {result && (
        <Pill variant="overlay" icon="sparkles" color={CINEMA_COLORS.gold} label={result} />
      )}
    </CinemaCard>
  );
}

const styles = StyleSheet.create({
  texts: { alignItems: "center", gap: spacing.xs, zIndex: 1 },
  artwork: { marginBottom: spacing.md },
  frame: {
    alignItems: "center",
    padding: FRAME_WIDTH,
    borderRadius: radius.poster + FRAME_WIDTH,
    backgroundColor: CINEMA_COLORS.gold,
    boxShadow: shadows.floating,
  },
  trophy: {
    position: "absolute",
    bottom: -TROPHY_SIZE / 2,
    width: TROPHY_SIZE,
    height: TROPHY_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: CINEMA_COLORS.gold,
  },
});
