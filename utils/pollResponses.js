/** Returns the participants who have not voted or, in a game poll, have no score. */
export function getPendingUsers(poll, responses) {
  const finishedUserIds = responses
    .filter((response) => poll.mode === "vote" || response.score !== null)
    .map((response) => response.userId);
  return poll.participants.filter((user) => !finishedUserIds.includes(user.id));
}

export function getVoters(poll, votes, titleId) {
  const voterIds = votes.filter((vote) => vote.titleId === titleId).map((vote) => vote.userId);
  return poll.participants.filter((user) => voterIds.includes(user.id));
}

export function findResponse(responses, userId) {
  return responses.find((response) => response.userId === userId);
}
