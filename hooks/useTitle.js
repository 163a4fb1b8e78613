import { useState } from "react";
import { useStore } from "react-redux";
import { useGetLibraryTitleQuery, useGetTitleQuery } from "../store/catalogApi";
import { selectDeck } from "../store/deckSlice";

/**
 * Returns the catalog's title. Until that is available, hasDetails is false and title is a summary
 * from the deck or the library, if either has one. Remount the caller when titleId changes.
 */
export function useTitle(titleId) {
  const store = useStore();
  const { currentData: details, error, refetch } = useGetTitleQuery(titleId);
  const libraryQuery = useGetLibraryTitleQuery(titleId);
  // Read once, because saving or logging a title removes its card from the deck.
  const [deckCard] = useState(() =>
    selectDeck(store.getState()).cards.find(({ id }) => id === titleId),
  );
  const title = details ?? deckCard ?? libraryQuery.currentData;

  return {
    title,
    hasDetails: Boolean(details),
    isLoading: !title && (!error || libraryQuery.isLoading),
    error,
    refetch,
  };
}
