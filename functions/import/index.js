// Skeleton; owner: import
export function createImportFunctions() {
  return {};
}
