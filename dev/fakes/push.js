// Skeleton; owner: social
export function createFakePushService() {
  return {};
}
