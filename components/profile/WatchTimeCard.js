import { minutesInDay } from "date-fns/constants";
import { minutesToHours } from "date-fns/minutesToHours";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { formatCount } from "../../utils/format";
import { FeatureCard } from "../common/FeatureCard";
import { IconTile } from "../common/IconTile";
import { Pill } from "../common/Pill";
import { Text } from "../common/Text";

const MIN_SHOWN_DAY_COUNT = 2;

export function WatchTimeCard({ movieMinutes }) {
  const { t } = useTranslation("profile");
  const hours = minutesToHours(movieMinutes);
  const days = movieMinutes / minutesInDay;

  return (
    <FeatureCard accessible gradient="teal" style={styles.card}>
      <IconTile icon="hourglass" color="onFill" size={56} />
      <View style={styles.texts}>
        <Text variant="display" color="onFill">
          {formatCount(hours)}
        </Text>
        <Text variant="bodyStrong" color="onFill">
          {t("statistics.hours", { count: hours })}
        </Text>
      </View>
      {days >= MIN_SHOWN_DAY_COUNT && (
        <Pill variant="overlay" label={t("statistics.days", { days })} />
      )}
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingVertical: spacing.xl,
  },
  texts: { flexGrow: 1 },
});
