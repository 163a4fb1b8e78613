import { GAME_DURATION_MS } from "@backrow/domain/gameSequence";
import { usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useBottomClearance } from "../../hooks/useBottomClearance";
import { useGameRound } from "../../hooks/useGameRound";
import { spacing } from "../../theme";
import { Screen } from "../common/Screen";
import { GameField } from "./GameField";
import { GameStatusBar } from "./GameStatusBar";
import { RoundOverlay } from "./RoundOverlay";

/** Leaving ends the round with the score so far. onFinish receives the final round. */
export function GameRound({ seed, isPractice = false, topScore, onScoreChange, onFinish }) {
  const { t } = useTranslation("game");
  const bottomClearance = useBottomClearance();
  const { round, elapsedMs, elapsedSeconds, handleTap, handleAssistedTap } = useGameRound({
    seed,
    onScoreChange,
    onFinish,
  });
  const endRound = () => onFinish(round);
  usePreventRemove(true, endRound);

  return (
    <Screen
      header={
        <GameStatusBar
          round={round}
          elapsedMs={elapsedMs}
          elapsedSeconds={elapsedSeconds}
          isPractice={isPractice}
          topScore={topScore}
          onEnd={endRound}
        />
      }
      contentStyle={{ paddingBottom: bottomClearance + spacing.sm }}
    >
      <GameField
        round={round}
        elapsedMs={elapsedMs}
        elapsedSeconds={elapsedSeconds}
        onTap={handleTap}
        onAssistedTap={handleAssistedTap}
      >
        {elapsedSeconds < 0 && <RoundOverlay count={-elapsedSeconds} message={t("round.ready")} />}
        {elapsedSeconds >= GAME_DURATION_MS / 1000 && <RoundOverlay message={t("round.over")} />}
      </GameField>
    </Screen>
  );
}
