import { MAX_STARS, STAR_STEP, roundUpStars } from "@backrow/domain/reviews";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { playHaptic } from "../../services/haptics";
import { spacing } from "../../theme";
import { Stars } from "../common/Stars";

export const STAR_CELL_WIDTH = 56;

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** Sets half stars by tap, by drag or by a screen reader's adjust actions. value 0 is unrated. */
export function StarInput({ value, onChange }) {
  const { t } = useTranslation("title");

  function selectStars(unroundedStars) {
    const stars = roundUpStars(unroundedStars);
    if (stars !== value) {
      playHaptic("selection");
      onChange(stars);
    }
  }

  const tapGesture = Gesture.Tap()
    .withTestId("star-tap")
    .runOnJS(true)
    .onStart(({ x }) => selectStars(x / STAR_CELL_WIDTH));
  const panGesture = Gesture.Pan()
    .withTestId("star-pan")
    .runOnJS(true)
    .activeOffsetX([-spacing.xs, spacing.xs])
    .onUpdate(({ x }) => selectStars(x / STAR_CELL_WIDTH));

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={t("review.rating")}
        aria-valuetext={value ? t("common:stars", { stars: value }) : t("review.unrated")}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectStars(value + (nativeEvent.actionName === "increment" ? STAR_STEP : -STAR_STEP))
        }
        style={styles.input}
      >
        <View aria-hidden>
          <Stars stars={value} size={46} style={styles.stars} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  input: { width: STAR_CELL_WIDTH * MAX_STARS, paddingVertical: spacing.xs },
  stars: { justifyContent: "space-around", gap: 0, pointerEvents: "none" },
});
