// Skeleton; owner: ai
export function createAiFunctions() {
  return {};
}
