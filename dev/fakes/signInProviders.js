// Skeleton; owner: ui
export function createFakeSignInProviders() {
  return {};
}
