// Skeleton; owner: ai
export function createDeletionFunctions() {
  return {};
}
