// Skeleton; owner: social
export const unavailablePushService = {};
