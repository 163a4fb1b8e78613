// Skeleton; owner: ai
export function createDevLanguageModel() {
  return {};
}
