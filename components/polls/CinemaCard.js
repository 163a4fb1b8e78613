import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { radius, spacing, withAlpha } from "../../theme";
import { CINEMA_COLORS } from "../../theme/polls";
import { Card } from "../common/Card";

/** A card that is dark in both themes. Its children use the `onImage` colours. */
export function CinemaCard({ children, ...cardProps }) {
  return (
    <Card style={styles.card} {...cardProps}>
      <LinearGradient
        colors={[CINEMA_COLORS.top, CINEMA_COLORS.bottom]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: 20,
    borderRadius: radius.sheet,
    borderColor: withAlpha(CINEMA_COLORS.gold, 0.35),
    backgroundColor: CINEMA_COLORS.bottom,
    overflow: "hidden",
  },
});
