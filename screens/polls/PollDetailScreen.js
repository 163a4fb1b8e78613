import { ClosedPoll } from "../../components/polls/ClosedPoll";
import { OpenPoll } from "../../components/polls/OpenPoll";
import { PollFallback } from "../../components/polls/PollFallback";
import { usePoll } from "../../hooks/usePoll";

export function PollDetailScreen({ route }) {
  const { poll, responses, error, retry } = usePoll(route.params.pollId);
  if (error || !responses) {
    return <PollFallback error={error} onRetry={retry} />;
  }
  const Poll = poll.state === "open" ? OpenPoll : ClosedPoll;
  return <Poll poll={poll} responses={responses} />;
}
