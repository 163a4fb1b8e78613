import { readSavedScore, startAttempt, writeSavedScore } from "../services/gameAttempts";
import {
  createPollsQuery,
  saveVote,
  subscribeToPoll,
  subscribeToResponses,
} from "../services/polls";
import { api } from "./api";
import { createCallableQuery } from "./callableQuery";
import { createLiveQuery } from "./liveQuery";
import { createPagedQuery } from "./pagedQuery";

export const pollsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPolls: build.query(
      createPagedQuery({
        createQuery: ({ firebase, userId }, state) => createPollsQuery(firebase, { userId, state }),
      }),
    ),
    getPoll: build.query(
      createLiveQuery({
        subscribe: ({ firebase }, pollId, onData, onError) =>
          subscribeToPoll(firebase, pollId, onData, onError),
      }),
    ),
    getPollResponses: build.query(
      createLiveQuery({
        subscribe: ({ firebase }, { pollId, mode }, onData, onError) =>
          subscribeToResponses(firebase, { pollId, mode }, onData, onError),
      }),
    ),
    getPollGroup: build.query({ query: createCallableQuery("getPollGroup"), keepUnusedDataFor: 0 }),
    getTasteMatch: build.query({ query: createCallableQuery("getTasteMatch") }),
    suggestPollTitles: build.mutation({ query: createCallableQuery("suggestPollTitles") }),
    createPoll: build.mutation({ query: createCallableQuery("createPoll") }),
    closePoll: build.mutation({ query: createCallableQuery("closePoll") }),
    saveVote: build.mutation({
      query:
        ({ pollId, titleId }) =>
        ({ firebase, userId }) =>
          saveVote(firebase, { pollId, userId, titleId }),
    }),
    pickGameTitle: build.mutation({ query: createCallableQuery("pickGameTitle") }),
    startGame: build.mutation({ query: (pollId) => (context) => startAttempt(context, pollId) }),
    submitScore: build.mutation({ query: createCallableQuery("submitScore") }),
    getSavedScore: build.query({
      query: (pollId) => (context) => readSavedScore(context.database, pollId),
      extraOptions: { worksOffline: true },
      keepUnusedDataFor: 0,
    }),
  }),
});

/** A thunk, because it runs on every hit and must not update the store. */
export function saveScore(pollId, score) {
  return (_dispatch, _getState, { database }) => writeSavedScore(database, pollId, score);
}

export const {
  useClosePollMutation,
  useCreatePollMutation,
  useGetPollGroupQuery,
  useGetPollQuery,
  useGetPollResponsesQuery,
  useGetPollsQuery,
  useGetSavedScoreQuery,
  useGetTasteMatchQuery,
  usePickGameTitleMutation,
  useSaveVoteMutation,
  useStartGameMutation,
  useSubmitScoreMutation,
  useSuggestPollTitlesMutation,
} = pollsApi;
