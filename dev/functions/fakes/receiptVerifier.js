// Skeleton; owner: ai
export function createFakeReceiptVerifier() {
  return {};
}
