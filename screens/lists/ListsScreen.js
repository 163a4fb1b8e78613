// Skeleton; owner: lead
export function ListsScreen() {
  return null;
}
