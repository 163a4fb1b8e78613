import { getListId } from "@backrow/domain/paths";
import { useIsFocused } from "@react-navigation/native";
import { useGetDiaryQuery, useGetOwnReviewsQuery, useGetTotalsQuery } from "../store/historyApi";
import { useGetListItemsQuery } from "../store/libraryApi";

const FAVORITE_COUNT = 12;
const ENTRY_COUNT = 3;
const REVIEW_COUNT = 2;

/** Returns in `overview` what the Profile tab shows of the library, or null until it has loaded. */
export function useProfileOverview(userId) {
  // The tab stays mounted, and the totals must not be recounted after each swipe on another tab.
  const options = { skip: !useIsFocused() };
  const listId = getListId(userId, "favorites");
  const favorites = useGetListItemsQuery({ listId, limit: FAVORITE_COUNT }, options);
  const diary = useGetDiaryQuery({ limit: ENTRY_COUNT }, options);
  const reviews = useGetOwnReviewsQuery({ limit: REVIEW_COUNT }, options);
  const totals = useGetTotalsQuery(undefined, options);
  const queries = [favorites, diary, reviews, totals];
  const failedQuery = queries.find(({ error }) => error);

  if (queries.some(({ data }) => !data)) {
    return { overview: null, error: failedQuery?.error, refetch: failedQuery?.refetch };
  }
  return {
    overview: {
      favoriteTitles: favorites.data.map(({ title }) => title),
      entries: diary.data.rows,
      reviews: reviews.data.rows,
      totals: totals.data,
    },
  };
}
