// Skeleton; owner: lead
export const listsRoutes = [];
