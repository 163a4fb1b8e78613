import { usePreventRemove } from "@react-navigation/native";
import { useBottomClearance } from "../../hooks/useBottomClearance";
import { useGameRound } from "../../hooks/useGameRound";
import { spacing } from "../../theme";
import { Screen } from "../common/Screen";
import { GameCountdown } from "./GameCountdown";
import { GameField } from "./GameField";
import { GameStatusBar } from "./GameStatusBar";

/** Leaving ends the round with the score so far. onFinish receives the final round. */
export function GameRound({ seed, isPractice = false, onScoreChange, onFinish }) {
  const bottomClearance = useBottomClearance();
  const { round, elapsedMs, elapsedSeconds, handleTap } = useGameRound({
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
          onEnd={endRound}
        />
      }
      contentStyle={{ paddingBottom: bottomClearance + spacing.sm }}
    >
      <GameField round={round} elapsedMs={elapsedMs} onTap={handleTap}>
        {elapsedSeconds < 0 && <GameCountdown count={-elapsedSeconds} />}
      </GameField>
    </Screen>
  );
}
