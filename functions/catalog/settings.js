// Skeleton; owner: catalog
export const CATALOG_SECRETS = [];
export function createConfiguredCatalogProviders() {
  return {};
}
