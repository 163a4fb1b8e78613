// Skeleton; owner: polls
export const pollsRoutes = [];
