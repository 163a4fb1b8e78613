import {
  addFollow,
  createConnectionsQuery,
  deleteFollow,
  fetchFollowCounts,
  fetchSuggestedUsers,
  subscribeToIsFollowing,
} from "../services/follows";
import { fetchFriendReviews } from "../services/friendReviews";
import { api } from "./api";
import { createLiveQuery } from "./liveQuery";
import { createPagedQuery } from "./pagedQuery";

export const followsApi = api.enhanceEndpoints({ addTagTypes: ["FollowCounts"] }).injectEndpoints({
  endpoints: (build) => ({
    getIsFollowing: build.query(
      createLiveQuery({
        subscribe: ({ firebase, userId }, followeeId, onData, onError) =>
          subscribeToIsFollowing(firebase, { followerId: userId, followeeId }, onData, onError),
      }),
    ),
    getConnections: build.query(
      createPagedQuery({
        createQuery: ({ firebase }, options) => createConnectionsQuery(firebase, options),
      }),
    ),
    getFollowCounts: build.query({
      query: (userId) => (context) => fetchFollowCounts(context.firebase, userId),
      providesTags: ["FollowCounts"],
    }),
    getSuggestedUsers: build.query({
      query: () => (context) => fetchSuggestedUsers(context.firebase, context.userId),
      keepUnusedDataFor: 0,
    }),
    getFriendReviews: build.query({
      query:
        (titleId) =>
        ({ firebase, userId }) =>
          fetchFriendReviews(firebase, { userId, titleId }),
      keepUnusedDataFor: 0,
    }),
    followUser: build.mutation({
      query:
        (followeeId) =>
        ({ firebase, userId }) =>
          addFollow(firebase, { followerId: userId, followeeId }),
      invalidatesTags: ["FollowCounts"],
    }),
    unfollowUser: build.mutation({
      query:
        (followeeId) =>
        ({ firebase, userId }) =>
          deleteFollow(firebase, { followerId: userId, followeeId }),
      invalidatesTags: ["FollowCounts"],
    }),
  }),
});

export const {
  useFollowUserMutation,
  useGetConnectionsQuery,
  useGetFollowCountsQuery,
  useGetFriendReviewsQuery,
  useGetIsFollowingQuery,
  useGetSuggestedUsersQuery,
  useUnfollowUserMutation,
} = followsApi;
