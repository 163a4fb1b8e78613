import { computeVoteWinner } from "@backrow/domain/polls";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { getVoters } from "../../utils/pollResponses";
import { VoteOption } from "./VoteOption";

/** Without onVote the options are read-only. */
export function VoteTally({ poll, votes, selectedTitleId, onVote }) {
  const isClosed = poll.state === "closed";
  const leadingTitleId = isClosed
    ? poll.winnerTitleId
    : computeVoteWinner(poll.candidateTitleIds, votes);
  return (
    <View accessibilityRole="radiogroup" style={styles.options}>
      {poll.candidates.map((title) => (
        <VoteOption
          key={title.id}
          title={title}
          voters={getVoters(poll, votes, title.id)}
          totalVoteCount={votes.length}
          isSelected={title.id === selectedTitleId}
          isLeading={title.id === leadingTitleId}
          isClosed={isClosed}
          onVote={onVote}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
