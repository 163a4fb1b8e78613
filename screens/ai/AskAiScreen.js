// Skeleton; owner: ai
export function AskAiScreen() {
  return null;
}
