import { rankGameEntries } from "@backrow/domain/polls";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/useAccount";
import { useSubmitScoreMutation } from "../../store/pollsApi";
import { getErrorMessage } from "../../translations/errorMessage";
import { formatStanding } from "../../utils/pollText";
import { Button } from "../common/Button";
import { Header } from "../common/Header";
import { Notice } from "../common/Notice";
import { Screen } from "../common/Screen";
import { Leaderboard } from "./Leaderboard";
import { ScoreCard } from "./ScoreCard";

/** A retry cannot change these answers. */
const REFUSAL_CODES = ["poll-closed", "poll-not-found", "score-already-submitted"];

/** Submits the score when it appears. */
export function GameResult({ poll, entries, score, round }) {
  const { t } = useTranslation("game");
  const navigation = useNavigation();
  const { userId } = useAccount();
  const [submitScore, { error, isSuccess }] = useSubmitScoreMutation();
  const pollId = poll.id;
  const canRetry = Boolean(error) && !REFUSAL_CODES.includes(error.code);

  useEffect(() => {
    submitScore({ pollId, score });
  }, [pollId, score, submitScore]);

  function renderAction() {
    if (canRetry) {
      return (
        <Button
          icon="refresh"
          label={t("common:retry")}
          onPress={() => submitScore({ pollId, score })}
        />
      );
    }
    if (!isSuccess && !error) {
      return <Button isLoading label={t("result.submitting")} />;
    }
    return (
      <Button
        label={t(poll.state === "closed" ? "result.seeResult" : "result.done")}
        onPress={() => navigation.goBack()}
      />
    );
  }

  return (
    <Screen
      isScrollable
      header={<Header hasBackButton title={t("title")} />}
      footer={renderAction()}
    >
      <ScoreCard
        label={t("result.scored")}
        score={score}
        round={round}
        standing={formatStanding(poll, entries, userId)}
        hasConfetti={rankGameEntries(entries)[0]?.userId === userId}
      />
      {error && (
        <Notice
          status={canRetry ? "warning" : "error"}
          title={t(canRetry ? "result.failedTitle" : "result.refusedTitle")}
          message={canRetry ? t("result.failedMessage") : getErrorMessage(error)}
        />
      )}
      <Leaderboard poll={poll} entries={entries} />
    </Screen>
  );
}
