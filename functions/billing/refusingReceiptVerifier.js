// Skeleton; owner: ai
export const refusingReceiptVerifier = {};
