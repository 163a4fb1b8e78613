// Skeleton; owner: ui
export function createSignInProviders() {
  return {};
}
