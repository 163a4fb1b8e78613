import { useState } from "react";
import { useSearchLibraryTitlesQuery, useSearchTitlesQuery } from "../store/searchApi";
import { useDebouncedValue } from "./useDebouncedValue";
import { useIsOnline } from "./useIsOnline";

const CATALOG_DEBOUNCE_MS = 180;

/** Longer, because each provider search spends the user's OMDb budget. */
const PROVIDER_DEBOUNCE_MS = 800;

function getProviderStatus(catalogSearch, providerSearch) {
  if (providerSearch.isFetching) return "pending";
  if (providerSearch.isError) return "incomplete";
  const status = (providerSearch.currentData ?? catalogSearch.currentData)?.providerStatus;
  return status === "recommended" ? "pending" : (status ?? "unsupported");
}

/**
 * Searches the catalog as text changes, and the providers when the catalog has no good match or
 * `searchProviders()` is called. Offline, or after a failure, it searches the user's library.
 * providerStatus is "unsupported", "optional", "pending", "complete" or "incomplete".
 */
export function useTitleSearch(text) {
  const isOnline = useIsOnline();
  const query = useDebouncedValue(text, CATALOG_DEBOUNCE_MS);
  const settledQuery = useDebouncedValue(text, PROVIDER_DEBOUNCE_MS);
  const [requestedQuery, setRequestedQuery] = useState(null);

  const catalogSearch = useSearchTitlesQuery({ query }, { skip: !isOnline });
  const isRecommended = catalogSearch.currentData?.providerStatus === "recommended";
  const includesProviders = query === requestedQuery || (query === settledQuery && isRecommended);
  const providerSearch = useSearchTitlesQuery(
    { query, includeProviders: true },
    { skip: !isOnline || !includesProviders },
  );
  const isLocal = !isOnline || catalogSearch.isError;
  const librarySearch = useSearchLibraryTitlesQuery(query, { skip: !isLocal });

  if (isLocal) {
    return {
      titles: librarySearch.data ?? [],
      isSearching: librarySearch.data === undefined && !librarySearch.isError,
      providerStatus: "unsupported",
      error: isOnline ? catalogSearch.error : librarySearch.error,
      retrySearch: isOnline ? catalogSearch.refetch : librarySearch.refetch,
    };
  }
  const providerStatus = getProviderStatus(catalogSearch, providerSearch);
  return {
    // `data` keeps the previous query's results on screen while the next ones load.
    titles: (providerSearch.currentData ?? catalogSearch.data)?.titles ?? [],
    isSearching: text !== query || !catalogSearch.currentData || providerStatus === "pending",
    providerStatus,
    searchProviders: includesProviders ? providerSearch.refetch : () => setRequestedQuery(query),
  };
}
