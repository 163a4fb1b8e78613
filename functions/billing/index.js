// Skeleton; owner: ai
export function createBillingFunctions() {
  return {};
}
