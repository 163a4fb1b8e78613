// Skeleton; owner: library
export const profileRoutes = [];
