// Skeleton; owner: social
export function usePushMessages() {}
