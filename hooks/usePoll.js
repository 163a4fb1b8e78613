import { skipToken } from "@reduxjs/toolkit/query";
import { useGetPollQuery, useGetPollResponsesQuery } from "../store/pollsApi";

/** Listens to a poll and to its responses, which are its votes or its game entries. */
export function usePoll(pollId) {
  const pollQuery = useGetPollQuery(pollId);
  const poll = pollQuery.currentData;
  const responsesQuery = useGetPollResponsesQuery(poll ? { pollId, mode: poll.mode } : skipToken);
  const failedQuery = [pollQuery, responsesQuery].find((query) => query.error);
  return {
    poll,
    responses: responsesQuery.currentData,
    error: failedQuery?.error,
    retry: failedQuery?.refetch,
  };
}
