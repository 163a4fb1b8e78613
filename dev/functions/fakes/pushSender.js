// Skeleton; owner: social
export function createFakePushSender() {
  return {};
}
