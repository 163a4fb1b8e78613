// Skeleton; owner: social
export const socialRoutes = [];
