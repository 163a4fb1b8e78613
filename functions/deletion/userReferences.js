/** Collections in which a user's document has their id. `users` and `profiles` are handled apart. */
export const USER_KEYED_COLLECTIONS = ["aiAttempts", "recentFollowees", "tasteProfiles", "usage"];

/** By collection, the fields that hold a user id. A document is deleted with any user that it names. */
export const USER_FIELDS_BY_COLLECTION = {
  aiRequests: ["userId"],
  blocks: ["blockerId", "blockedId"],
  follows: ["followerId", "followeeId"],
  invites: ["fromId", "toId"],
  purchases: ["userId"],
  pushTokens: ["userId"],
  reports: ["reporterId", "targetUserId"],
  reviews: ["userId"],
  swipes: ["userId"],
  watchEntries: ["userId"],
};

/** The same for collection groups. Each field needs a collection-group index. */
export const USER_FIELDS_BY_COLLECTION_GROUP = {
  comments: ["authorId"],
  feed: ["actorId"],
  inbox: ["actorId", "ownerId"],
  // Items outlive their list when its deletion is interrupted.
  items: ["ownerId"],
};

/** Collections whose documents are deleted together with a subcollection. */
export const PARENT_COLLECTIONS = [
  // First, because a running import keeps writing until its job is deleted.
  { collectionId: "importJobs", userField: "userId", subcollectionId: "chunks" },
  { collectionId: "activity", userField: "actorId", subcollectionId: "comments" },
  { collectionId: "lists", userField: "ownerId", subcollectionId: "items" },
];

/** An event's id starts with `{verb}_{actorId}_`. */
export const ACTIVITY_ID_VERBS = ["favorited", "reviewed", "saved", "watched"];
