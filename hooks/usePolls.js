import { useState } from "react";
import { useGetPollsQuery } from "../store/pollsApi";

const PAGE_SIZE = 12;

/** Pages through the user's "open" or "closed" polls. */
export function usePolls(state) {
  const [count, setCount] = useState(PAGE_SIZE);
  const {
    data: polls = [],
    error,
    isLoading,
    isFetching,
    refetch,
  } = useGetPollsQuery({ state, count });

  function loadMore() {
    if (polls.length === count) {
      setCount(count + PAGE_SIZE);
    }
  }

  return { polls, error, isLoading, isLoadingMore: isFetching && !isLoading, loadMore, refetch };
}
