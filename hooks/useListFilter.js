import { useState } from "react";
import { useGetStreamableTitleIdsQuery } from "../store/listsApi";
import { useAccount } from "./useAccount";

const NO_TITLE_IDS = [];

/** The search, sort and "on my services" state of List Detail. `filter` goes to useListItems. */
export function useListFilter() {
  const { user, limits } = useAccount();
  const [search, setSearch] = useState("");
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const [sort, setSort] = useState("position");
  const [isServiceFilterRequested, setIsServiceFilterRequested] = useState(false);
  const isServiceFilterOn = isServiceFilterRequested && limits.platformFilter;
  const streamableTitleIds = useGetStreamableTitleIdsQuery(
    { country: user.country, services: user.services },
    { skip: !isServiceFilterOn },
  );
  const titleIds = isServiceFilterOn ? (streamableTitleIds.currentData ?? NO_TITLE_IDS) : null;

  function clearFilter() {
    setSearch("");
    setIsServiceFilterRequested(false);
  }

  return {
    filter: { search, sort, titleIds },
    isFiltered: isServiceFilterOn || search.trim() !== "",
    isSearching: isSearchFocused || search !== "",
    isServiceFilterOn,
    isLoading: streamableTitleIds.isFetching,
    error: streamableTitleIds.error,
    retry: streamableTitleIds.refetch,
    setSearch,
    setIsSearchFocused,
    setSort,
    toggleServiceFilter: () => setIsServiceFilterRequested(!isServiceFilterOn),
    clearFilter,
  };
}
