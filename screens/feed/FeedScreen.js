// Skeleton; owner: social
export function FeedScreen() {
  return null;
}
