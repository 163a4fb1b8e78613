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

/** The calendar unit after which each metered limit resets. */
export const QUOTA_UNITS = { aiRequests: "day", swipes: "day", polls: "week" };

/** A null proExpiresAt means that the entitlement does not expire. */
export function isProActive(user, now) {
  return user.isPro && (user.proExpiresAt === null || now < user.proExpiresAt);
}

export function getLimits(user, now) {
  return isProActive(user, now) ? LIMITS.pro : LIMITS.free;
}

/** Returns the usage period that has not reset at `now`, or undefined when nothing was spent. */
export function findCurrentPeriod(periods, now) {
  return periods.find((period) => now < period.resetsAt);
}
