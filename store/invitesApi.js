import { callFunction } from "../services/callFunction";
import { subscribeToInviteeIds } from "../services/invites";
import { api } from "./api";
import { createLiveQuery } from "./liveQuery";

const invitesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getInviteeIds: build.query(
      createLiveQuery({
        subscribe: ({ firebase, userId }, listId, onData, onError) =>
          subscribeToInviteeIds(firebase, { fromId: userId, listId }, onData, onError),
      }),
    ),
    inviteToList: build.mutation({
      query: (input) => (context) => callFunction(context.firebase, "inviteToList", input),
    }),
    cancelListInvite: build.mutation({
      query: (input) => (context) => callFunction(context.firebase, "cancelListInvite", input),
    }),
    respondToInvite: build.mutation({
      query: (input) => (context) => callFunction(context.firebase, "respondToInvite", input),
    }),
  }),
});

export const {
  useCancelListInviteMutation,
  useGetInviteeIdsQuery,
  useInviteToListMutation,
  useRespondToInviteMutation,
} = invitesApi;
