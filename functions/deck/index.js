// Skeleton; owner: deck
export function createDeckFunctions() {
  return {};
}
