import { addBlock, addReport, deleteBlock, subscribeToBlockedIds } from "../services/moderation";
import { api } from "./api";
import { createLiveQuery } from "./liveQuery";

export const moderationApi = api
  .enhanceEndpoints({ addTagTypes: ["FollowCounts"] })
  .injectEndpoints({
    endpoints: (build) => ({
      getBlockedIds: build.query(
        createLiveQuery({
          subscribe: ({ firebase, userId }, _, onData, onError) =>
            subscribeToBlockedIds(firebase, userId, onData, onError),
          getCacheKey: () => "blockedIds",
        }),
      ),
      blockUser: build.mutation({
        query:
          (blockedId) =>
          ({ firebase, userId }) =>
            addBlock(firebase, { blockerId: userId, blockedId }),
        invalidatesTags: ["FollowCounts"],
      }),
      unblockUser: build.mutation({
        query:
          (blockedId) =>
          ({ firebase, userId }) =>
            deleteBlock(firebase, { blockerId: userId, blockedId }),
      }),
      sendReport: build.mutation({
        query:
          ({ target, reason }) =>
          ({ firebase, userId }) =>
            addReport(firebase, { reporterId: userId, target, reason }),
      }),
    }),
  });

export const {
  useBlockUserMutation,
  useGetBlockedIdsQuery,
  useSendReportMutation,
  useUnblockUserMutation,
} = moderationApi;
