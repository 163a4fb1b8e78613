// Skeleton; owner: catalog
export function createCatalogFunctions() {
  return {};
}
