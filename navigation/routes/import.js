// Skeleton; owner: import
export const importRoutes = [];
