import { MAX_GAME_SCORE } from "@backrow/domain/gameRound";
import { POSTER_COUNTS } from "@backrow/domain/gameSequence";
import { countBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, spacing, withAlpha } from "../../theme";
import { CINEMA_COLORS } from "../../theme/polls";
import { Pill } from "../common/Pill";
import { Text } from "../common/Text";
import { CinemaCard } from "../polls/CinemaCard";
import { Confetti } from "../polls/Confetti";
import { LightRays } from "../polls/LightRays";

function getStatistics(round) {
  const { regular = 0, golden = 0 } = countBy(round.hits, (hit) => hit.poster.kind);
  return {
    hits: `${regular + golden}/${POSTER_COUNTS.regular + POSTER_COUNTS.golden}`,
    maxCombo: round.maxCombo,
    golden: `${golden}/${POSTER_COUNTS.golden}`,
  };
}

/** round is absent when only the score of an interrupted round is known. */
export function ScoreCard({ label, score, round, standing, hasConfetti = false }) {
  const { t } = useTranslation("game");
  return (
    <CinemaCard>
      <View accessible accessibilityLabel={`${label} ${score}`} style={styles.score}>
        <LightRays />
        {hasConfetti && <Confetti />}
        <Text variant="overline" color="onImage">
          {label}
        </Text>
        <Text variant="display" color="onImage" allowFontScaling={false} style={styles.digits}>
          {score}
        </Text>
        <Text variant="small" weight="medium" color="onImage">
          {t("result.outOf", { max: MAX_GAME_SCORE })}
        </Text>
      </View>
      {standing && (
        <Pill variant="overlay" icon="trophy" color={CINEMA_COLORS.gold} label={standing} />
      )}
      {round && (
        <View style={styles.statistics}>
          {Object.entries(getStatistics(round)).map(([name, value]) => (
            <View key={name} accessible style={styles.statistic}>
              <Text variant="section" color={CINEMA_COLORS.gold}>
                {value}
              </Text>
              <Text variant="caption" color="onImageSecondary" align="center">
                {t(`result.${name}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </CinemaCard>
  );
}

const styles = StyleSheet.create({
  score: { alignItems: "center" },
  digits: { fontSize: 72, lineHeight: 80, letterSpacing: -2 },
  statistics: { alignSelf: "stretch", flexDirection: "row", gap: spacing.sm },
  statistic: {
    flex: 1,
    alignItems: "center",
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: withAlpha(CINEMA_COLORS.light, 0.14),
    backgroundColor: withAlpha(CINEMA_COLORS.bottom, 0.6),
  },
});
