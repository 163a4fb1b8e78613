// Skeleton; owner: ai
export const unavailableBillingService = {};
