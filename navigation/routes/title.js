// Skeleton; owner: library
export const titleRoutes = [];
