// Skeleton; owner: ai
export const settingsRoutes = [];
