// Skeleton; owner: library
export function ProfileScreen() {
  return null;
}
