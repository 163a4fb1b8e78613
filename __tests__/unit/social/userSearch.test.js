import { rankSuggestedUsers } from "../../../utils/suggestedUsers.js";
import { getUsernamePrefix } from "../../../utils/userSearch.js";

test.each([" Theo ", "@theo", "THEO"])("getUsernamePrefix normalizes %j", (searchText) => {
  expect(getUsernamePrefix(searchText)).toBe("theo");
});

describe("rankSuggestedUsers", () => {
  test("puts followers first and the rest by mutual count", () => {
    const suggestions = rankSuggestedUsers({
      followerIds: ["luis"],
      secondDegreeIds: ["priya", "theo", "theo"],
      excludedIds: [],
    });

    expect(suggestions.map(({ id }) => id)).toEqual(["luis", "theo", "priya"]);
  });

  test("omits the excluded users", () => {
    const suggestions = rankSuggestedUsers({
      followerIds: ["luis"],
      secondDegreeIds: ["maya"],
      excludedIds: ["luis", "maya"],
    });

    expect(suggestions).toEqual([]);
  });
});
