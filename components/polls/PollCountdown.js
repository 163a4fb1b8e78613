import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { createStyles, spacing, withAlpha } from "../../theme";
import { formatTimeLeft, splitTimeLeft } from "../../utils/pollText";
import { Text } from "../common/Text";

/** Returns the two largest units of the remaining time. */
function getShownParts([days, hours, minutes, seconds]) {
  if (days.count > 0) return [days, hours];
  if (hours.count > 0) return [hours, minutes];
  return [minutes, seconds];
}

export function PollCountdown({ closesAt }) {
  const { t } = useTranslation("polls");
  const styles = useStyles();
  const now = useCurrentTime();
  return (
    <View
      accessible
      accessibilityRole="timer"
      accessibilityLabel={formatTimeLeft(closesAt, now)}
      style={styles.countdown}
    >
      {getShownParts(splitTimeLeft(closesAt, now)).map(({ unit, count }) => (
        <View key={unit} style={styles.tile}>
          <Text variant="heading" color="onFill" style={styles.digits}>
            {String(count).padStart(2, "0")}
          </Text>
          <Text variant="overline" color="onFill">
            {t(`countdown.${unit}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  countdown: { flexDirection: "row", gap: spacing.xs },
  tile: {
    minWidth: 48,
    alignItems: "center",
    padding: 5,
    borderRadius: 10,
    backgroundColor: withAlpha(colors.imageScrim, 0.28),
  },
  digits: { fontVariant: ["tabular-nums"] },
}));
