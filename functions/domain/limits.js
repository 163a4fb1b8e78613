export const LIMITS = {
  free: { aiRequests: 5, swipes: 100, customLists: 3, polls: 2, platformFilter: false, ads: true },
  pro: {
    aiRequests: 50,
    swipes: Infinity,
    customLists: Infinity,
    polls: Infinity,
    platformFilter: true,
    ads: false,
  },
};

/** A null proExpiresAt means that the entitlement does not expire. */
export function isProActive(user, now) {
  return user.isPro && (user.proExpiresAt === null || now < user.proExpiresAt);
}

export function getLimits(user, now) {
  return isProActive(user, now) ? LIMITS.pro : LIMITS.free;
}
