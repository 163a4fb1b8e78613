import { createInboxQuery, markNotificationsRead, subscribeToUnreadIds } from "../services/inbox";
import { api } from "./api";
import { createLiveQuery } from "./liveQuery";
import { createPagedQuery } from "./pagedQuery";

const inboxApi = api.injectEndpoints({
  endpoints: (build) => ({
    getInbox: build.query(
      createPagedQuery({
        createQuery: ({ firebase, userId }) => createInboxQuery(firebase, userId),
        getCacheKey: () => "inbox",
      }),
    ),
    getUnreadIds: build.query(
      createLiveQuery({
        subscribe: ({ firebase, userId }, _, onData, onError) =>
          subscribeToUnreadIds(firebase, userId, onData, onError),
      }),
    ),
    markNotificationsRead: build.mutation({
      query:
        (notificationIds) =>
        ({ firebase, userId }) =>
          markNotificationsRead(firebase, { userId, notificationIds }),
    }),
  }),
});

export const { useGetInboxQuery, useGetUnreadIdsQuery, useMarkNotificationsReadMutation } =
  inboxApi;
