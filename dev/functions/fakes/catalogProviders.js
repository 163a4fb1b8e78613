// Skeleton; owner: catalog
export function createDevCatalogProviders() {
  return {};
}
