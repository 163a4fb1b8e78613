import { selectUserId } from "./accountSlice";
import { catalogApi } from "./catalogApi";
import { followsApi } from "./followsApi";
import { pollsApi } from "./pollsApi";
import { profilesApi } from "./profilesApi";
import { similarTitlesApi } from "./similarTitlesApi";

const REFETCH_OPTIONS = { subscribe: false, forceRefetch: true };

/** queries is an array of `[endpoint, arg]`. Rejects with the first error. */
function refetchQueries(dispatch, queries) {
  return Promise.all(
    queries.map(([endpoint, arg]) => dispatch(endpoint.initiate(arg, REFETCH_OPTIONS)).unwrap()),
  );
}

/** Repeats the requests of Title Detail, and reopens those of its listeners that have failed. */
export function refreshTitle({ titleId, country }) {
  return (dispatch) =>
    refetchQueries(dispatch, [
      [catalogApi.endpoints.getTitle, titleId],
      [catalogApi.endpoints.getAvailability, { titleIds: [titleId], country }],
      [followsApi.endpoints.getFriendReviews, titleId],
      [similarTitlesApi.endpoints.getSimilarTitles, titleId],
    ]);
}

/** Listeners keep everything else on the user's own profile current. */
export function refreshOwnProfile(userId) {
  return (dispatch) => refetchQueries(dispatch, [[followsApi.endpoints.getFollowCounts, userId]]);
}

export function refreshFriendProfile(userId) {
  return (dispatch, getState) => {
    const queries = [
      [profilesApi.endpoints.getUserSummary, userId],
      [profilesApi.endpoints.getProfileHighlights, userId],
      [followsApi.endpoints.getFollowCounts, userId],
    ];
    if (userId !== selectUserId(getState())) {
      queries.push([pollsApi.endpoints.getTasteMatch, { userId }]);
    }
    return refetchQueries(dispatch, queries);
  };
}
