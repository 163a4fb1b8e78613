import { MAX_PICK_COUNT } from "@backrow/domain/ai";
import { skipToken } from "@reduxjs/toolkit/query";
import { useTranslation } from "react-i18next";
import { AiFailure } from "../../components/ai/AiFailure";
import { AiQuotaMeter } from "../../components/ai/AiQuotaMeter";
import { PickList } from "../../components/ai/PickList";
import { FeatureCard } from "../../components/common/FeatureCard";
import { Header } from "../../components/common/Header";
import { Screen } from "../../components/common/Screen";
import { SkeletonRows } from "../../components/common/Skeleton";
import { Text } from "../../components/common/Text";
import { useGetAiPicksQuery } from "../../store/aiApi";

/** Takes `{ prompt, requestId }` to send a request, or `{ prompt, storedPicks }` to show a past one. */
export function AiPicksScreen({ navigation, route }) {
  const { t } = useTranslation("ai");
  const { prompt, requestId, storedPicks } = route.params;
  const {
    data: picks = storedPicks,
    error,
    isFetching,
    refetch,
  } = useGetAiPicksQuery(storedPicks ? skipToken : { prompt, requestId });

  function renderContent() {
    if (picks) return <PickList picks={picks} />;
    if (isFetching || !error) return <SkeletonRows variant="card" count={MAX_PICK_COUNT} />;
    return <AiFailure error={error} onRetry={refetch} onEditPrompt={() => navigation.goBack()} />;
  }

  return (
    <Screen
      isScrollable
      header={
        <Header hasBackButton title={t(isFetching && !picks ? "picks.loading" : "picks.title")} />
      }
    >
      <FeatureCard gradient="violet">
        <Text variant="section" color="onFill" numberOfLines={4}>
          {t("picks.prompt", { prompt })}
        </Text>
        <AiQuotaMeter />
      </FeatureCard>
      {renderContent()}
    </Screen>
  );
}
