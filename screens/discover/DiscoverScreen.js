// Skeleton; owner: deck
export function DiscoverScreen() {
  return null;
}
