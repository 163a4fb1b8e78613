// Skeleton; owner: polls
export function createPollFunctions() {
  return {};
}
