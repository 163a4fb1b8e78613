// Skeleton; owner: social
export function createSocialFunctions() {
  return {};
}
