// Skeleton; owner: ai
export function createFakeBillingService() {
  return {};
}
