import { useGetTitleStatusQuery } from "../store/libraryApi";

const EMPTY_STATUS = {
  listIds: [],
  entries: [],
  review: null,
  isSaved: false,
  isFavorite: false,
  isWatched: false,
};

/** Returns what the user's library holds about a title, queued edits included. */
export function useTitleStatus(titleId) {
  const { currentData } = useGetTitleStatusQuery(titleId, {
    selectFromResult: (result) => ({ currentData: result.currentData }),
  });
  return { ...(currentData ?? EMPTY_STATUS), isLoading: currentData === undefined };
}
