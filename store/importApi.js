import {
  callImportFunction,
  fetchImportGroups,
  subscribeToImportJob,
  subscribeToImportJobs,
} from "../services/imports";
import { api } from "./api";
import { createLiveQuery } from "./liveQuery";

function createCallMutation(name) {
  return {
    query:
      (input) =>
      ({ firebase }) =>
        callImportFunction(firebase, name, input),
  };
}

const importApi = api.injectEndpoints({
  endpoints: (build) => ({
    getImportJobs: build.query(
      createLiveQuery({
        subscribe: ({ firebase, userId }, _, onData, onError) =>
          subscribeToImportJobs(firebase, userId, onData, onError),
      }),
    ),
    getImportJob: build.query(
      createLiveQuery({
        subscribe: ({ firebase }, jobId, onData, onError) =>
          subscribeToImportJob(firebase, jobId, onData, onError),
      }),
    ),
    getImportGroups: build.infiniteQuery({
      query:
        ({ queryArg, pageParam }) =>
        ({ firebase }) =>
          fetchImportGroups(firebase, { ...queryArg, index: pageParam }),
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (_page, pages, _pageParam, _pageParams, { chunkCount }) =>
          pages.length < chunkCount ? pages.length : undefined,
      },
    }),
    answerImport: build.mutation(createCallMutation("answerImport")),
    confirmImport: build.mutation(createCallMutation("confirmImport")),
    resumeImport: build.mutation(createCallMutation("resumeImport")),
    undoImport: build.mutation(createCallMutation("undoImport")),
    discardImport: build.mutation(createCallMutation("discardImport")),
    shareExport: build.mutation({
      query:
        (kind) =>
        async ({ firebase, files }) =>
          files.shareFile(await callImportFunction(firebase, "exportData", { kind })),
    }),
  }),
});

export const {
  useAnswerImportMutation,
  useConfirmImportMutation,
  useDiscardImportMutation,
  useGetImportGroupsInfiniteQuery,
  useGetImportJobQuery,
  useGetImportJobsQuery,
  useResumeImportMutation,
  useShareExportMutation,
  useUndoImportMutation,
} = importApi;
