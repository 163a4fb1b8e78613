// Skeleton; owner: catalog
export const searchRoutes = [];
