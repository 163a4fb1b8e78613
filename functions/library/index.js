// Skeleton; owner: lead
export function createLibraryFunctions() {
  return {};
}
