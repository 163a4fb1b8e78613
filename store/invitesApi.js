import { subscribeToInviteeIds } from "../services/invites";
import { api } from "./api";
import { createCallableQuery } from "./callableQuery";
import { createLiveQuery } from "./liveQuery";

const invitesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getInviteeIds: build.query(
      createLiveQuery({
        subscribe: ({ firebase, userId }, listId, onData, onError) =>
          subscribeToInviteeIds(firebase, { fromId: userId, listId }, onData, onError),
      }),
    ),
    inviteToList: build.mutation({ query: createCallableQuery("inviteToList") }),
    cancelListInvite: build.mutation({ query: createCallableQuery("cancelListInvite") }),
    respondToInvite: build.mutation({ query: createCallableQuery("respondToInvite") }),
  }),
});

export const {
  useCancelListInviteMutation,
  useGetInviteeIdsQuery,
  useInviteToListMutation,
  useRespondToInviteMutation,
} = invitesApi;
