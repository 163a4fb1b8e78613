// Skeleton; owner: ai
export const LANGUAGE_MODEL_SECRETS = [];
export function createConfiguredLanguageModel() {
  return {};
}
