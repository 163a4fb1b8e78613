import { AppError } from "@backrow/domain/errors";
import { getLimits } from "@backrow/domain/limits";
import { QUOTA_PERIODS, createPeriod } from "@backrow/domain/quotaPeriods";
import { TZDate, tz } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";
import { sortBy } from "es-toolkit";

/** Bounds how far back an offline swipe can be counted. */
export const RETAINED_PERIOD_COUNT = 32;

/**
 * Returns the period that contains the instant `at`. A stored period keeps its bounds, so a new
 * time zone takes effect at the next reset.
 */
export function getQuotaPeriod({ usage, quotaName, user, at }) {
  const periods = usage[quotaName];
  const storedPeriod = periods.find((period) => period.startsAt <= at && at < period.resetsAt);
  if (storedPeriod) {
    return storedPeriod;
  }

  const { getStart, dayCount } = QUOTA_PERIODS[quotaName];
  let period = createPeriod(getStart(new TZDate(at, user.timeZone)), dayCount);
  const previousPeriod = periods.findLast(({ resetsAt }) => resetsAt <= at);
  // After a move west the local date can repeat. Each date grants one quota, so take the next.
  if (previousPeriod && period.key <= previousPeriod.key) {
    const previousStart = parseISO(previousPeriod.key, { in: tz(user.timeZone) });
    period = createPeriod(addDays(previousStart, dayCount), dayCount);
    period.startsAt = previousPeriod.resetsAt;
  }
  return periods.find(({ key }) => key === period.key) ?? period;
}

/**
 * Returns the periods of `usage[quotaName]` with one more use at the instant `at`, or throws
 * "swipes-limit", "aiRequests-limit" or "polls-limit". The caller writes the result in the
 * transaction that read usage.
 */
export function spendQuota({ usage, quotaName, user, at }) {
  const period = getQuotaPeriod({ usage, quotaName, user, at });
  const limit = getLimits(user, at)[quotaName];
  if (period.count >= limit) {
    throw new AppError(`${quotaName}-limit`, `${quotaName} reached ${limit} for ${period.key}`, {
      limit,
      resetsAt: period.resetsAt,
    });
  }
  const otherPeriods = usage[quotaName].filter(({ key }) => key !== period.key);
  const periods = [...otherPeriods, { ...period, count: period.count + 1 }];
  return sortBy(periods, ["key"]).slice(-RETAINED_PERIOD_COUNT);
}
