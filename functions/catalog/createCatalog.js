// Skeleton; owner: catalog
export function createCatalog() {
  return {};
}
