import { rankGameEntries } from "@backrow/domain/polls";
import { useState } from "react";
import { useDispatch } from "react-redux";
import { showErrorToast } from "../../components/common/toast";
import { GameResult } from "../../components/game/GameResult";
import { GameRound } from "../../components/game/GameRound";
import { GameStart } from "../../components/game/GameStart";
import { PollFallback } from "../../components/polls/PollFallback";
import { useAccount } from "../../hooks/useAccount";
import { usePoll } from "../../hooks/usePoll";
import { useServices } from "../../hooks/useServices";
import { saveScore, useGetSavedScoreQuery, useStartGameMutation } from "../../store/pollsApi";
import { findResponse } from "../../utils/pollResponses";

export function GameScreen({ route }) {
  const { pollId } = route.params;
  const dispatch = useDispatch();
  const { createId } = useServices();
  const { userId } = useAccount();
  const { poll, responses: entries, error, retry } = usePoll(pollId);
  const { data: savedScore } = useGetSavedScoreQuery(pollId);
  const [startGame, { isLoading: isStarting }] = useStartGameMutation();
  const [phase, setPhase] = useState({ name: "start" });

  async function startScoredRound() {
    await startGame(pollId).unwrap();
    setPhase({ name: "scored" });
  }

  if (phase.name === "practice") {
    return (
      <GameRound
        isPractice
        seed={phase.seed}
        onFinish={(round) => setPhase({ name: "start", practiceRound: round })}
      />
    );
  }
  if (phase.name === "scored") {
    return (
      <GameRound
        seed={pollId}
        topScore={rankGameEntries(entries ?? [])[0]?.score}
        onScoreChange={(score) => dispatch(saveScore(pollId, score)).catch(showErrorToast)}
        onFinish={(round) => setPhase({ name: "result", round })}
      />
    );
  }
  if (!entries || savedScore === undefined) {
    return <PollFallback error={error} onRetry={retry} />;
  }
  // A saved score at the start means that the app stopped before the round's score was submitted.
  const score = phase.round?.score ?? savedScore;
  if (score !== null) {
    return <GameResult poll={poll} entries={entries} score={score} round={phase.round} />;
  }
  return (
    <GameStart
      title={findResponse(entries, userId)?.title}
      practiceRound={phase.practiceRound}
      isStarting={isStarting}
      onStart={() => startScoredRound().catch(showErrorToast)}
      onPractice={() => setPhase({ name: "practice", seed: createId() })}
    />
  );
}
