// Skeleton; owner: social
export const unavailablePushSender = {};
