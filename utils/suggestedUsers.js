import { countBy, difference, identity, orderBy, union } from "es-toolkit";

const SUGGESTION_COUNT = 10;

/**
 * Returns `{ id, isFollower, mutualCount }` for each suggested user, followers first.
 * secondDegreeIds has a user's id once for each followee who follows that user.
 */
export function rankSuggestedUsers({ followerIds, secondDegreeIds, excludedIds }) {
  const mutualCounts = countBy(secondDegreeIds, identity);
  const suggestions = difference(union(followerIds, secondDegreeIds), excludedIds).map((id) => ({
    id,
    isFollower: followerIds.includes(id),
    mutualCount: mutualCounts[id] ?? 0,
  }));
  return orderBy(suggestions, ["isFollower", "mutualCount"], ["desc", "desc"]).slice(
    0,
    SUGGESTION_COUNT,
  );
}
