import {
  addComment,
  createCommentsQuery,
  createFeedQuery,
  createUserEventsQuery,
  deleteComment,
  subscribeToEvent,
} from "../services/feed";
import { api } from "./api";
import { createLiveQuery } from "./liveQuery";
import { createPagedQuery } from "./pagedQuery";

export const feedApi = api.injectEndpoints({
  endpoints: (build) => ({
    getFeed: build.query(
      createPagedQuery({
        createQuery: ({ firebase, userId }) => createFeedQuery(firebase, userId),
        getCacheKey: () => "feed",
      }),
    ),
    getUserEvents: build.query(
      createPagedQuery({
        createQuery: ({ firebase }, userId) => createUserEventsQuery(firebase, userId),
      }),
    ),
    getEvent: build.query(
      createLiveQuery({
        subscribe: ({ firebase }, activityId, onData, onError) =>
          subscribeToEvent(firebase, activityId, onData, onError),
      }),
    ),
    getComments: build.query(
      createPagedQuery({
        createQuery: ({ firebase }, activityId) => createCommentsQuery(firebase, activityId),
      }),
    ),
    addComment: build.mutation({
      query:
        ({ activityId, text }) =>
        ({ firebase, userId }) =>
          addComment(firebase, { activityId, authorId: userId, text }),
    }),
    deleteComment: build.mutation({
      query:
        (comment) =>
        ({ firebase, userId }) =>
          deleteComment(firebase, { userId, comment }),
    }),
  }),
});

export const {
  useAddCommentMutation,
  useDeleteCommentMutation,
  useGetCommentsQuery,
  useGetEventQuery,
  useGetFeedQuery,
  useGetUserEventsQuery,
} = feedApi;
