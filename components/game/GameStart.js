import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import { MAX_COMPACT_FONT_SCALE, spacing } from "../../theme";
import { POLL_MODE_STYLES } from "../../theme/polls";
import { Button } from "../common/Button";
import { FeatureCard } from "../common/FeatureCard";
import { Header } from "../common/Header";
import { Notice } from "../common/Notice";
import { OfflineBar } from "../common/OfflineBar";
import { Poster } from "../common/Poster";
import { Screen } from "../common/Screen";
import { Text } from "../common/Text";
import { GameRules } from "./GameRules";
import { ScoreCard } from "./ScoreCard";

function PickBanner({ title }) {
  const { t } = useTranslation("game");
  return (
    <FeatureCard gradient={POLL_MODE_STYLES.game.gradient} style={styles.banner}>
      <View style={styles.bannerTexts}>
        <Text variant="title" color="onFill" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {t("rules.headline")}
        </Text>
        <Text color="onFill">{t("rules.playingFor", { name: title.name })}</Text>
      </View>
      <Poster title={title} width={76} style={styles.poster} />
    </FeatureCard>
  );
}

export function GameStart({ title, practiceRound, isStarting, onStart, onPractice }) {
  const { t } = useTranslation("game");
  const isOnline = useIsOnline();
  return (
    <Screen
      isScrollable
      header={<Header hasBackButton title={t("title")} />}
      footer={
        <>
          <OfflineBar message={t("polls:offline")} />
          <View style={styles.actions}>
            <Button
              variant="secondary"
              label={t("practice")}
              isDisabled={isStarting}
              onPress={onPractice}
            />
            <Button
              icon="play"
              label={t("rules.start")}
              isLoading={isStarting}
              isDisabled={!isOnline}
              onPress={onStart}
              style={styles.mainAction}
            />
          </View>
        </>
      }
    >
      {practiceRound ? (
        <>
          <ScoreCard
            label={t("result.practice")}
            score={practiceRound.score}
            round={practiceRound}
          />
          <Notice message={t("result.practiceNote")} />
        </>
      ) : (
        title && <PickBanner title={title} />
      )}
      <GameRules />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", alignItems: "center", paddingHorizontal: 20 },
  bannerTexts: { flex: 1, gap: spacing.sm },
  poster: { transform: [{ rotate: "6deg" }] },
  actions: { flexDirection: "row", gap: spacing.sm },
  mainAction: { flex: 1 },
});
