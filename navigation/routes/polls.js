import { GameScreen } from "../../screens/game/GameScreen";
import { CreatePollScreen } from "../../screens/polls/CreatePollScreen";
import { PollDetailScreen } from "../../screens/polls/PollDetailScreen";
import { PollsScreen } from "../../screens/polls/PollsScreen";

function getPollId({ params }) {
  return params.pollId;
}

export const pollsRoutes = [
  { name: "Polls", component: PollsScreen, path: "polls" },
  { name: "CreatePoll", component: CreatePollScreen },
  { name: "PollDetail", component: PollDetailScreen, path: "polls/:pollId", getId: getPollId },
  // A fast tap near the screen's edge must not start the back gesture.
  { name: "Game", component: GameScreen, options: { gestureEnabled: false } },
];
