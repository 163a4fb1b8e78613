import { getBlockPath, getFollowPath } from "@backrow/domain/social";

/** Reads how userId relates to otherId. `follow` is userId's follow of otherId, if any. */
export async function readRelationship(transaction, firestore, userId, otherId) {
  const paths = [
    `users/${userId}`,
    `users/${otherId}`,
    getFollowPath(userId, otherId),
    getFollowPath(otherId, userId),
    getBlockPath(userId, otherId),
    getBlockPath(otherId, userId),
  ];
  const [user, otherUser, follow, reverseFollow, block, reverseBlock] = await transaction.getAll(
    ...paths.map((path) => firestore.doc(path)),
  );
  return {
    canInteract: user.exists && otherUser.exists && !block.exists && !reverseBlock.exists,
    follow: follow.data(),
    reverseFollow: reverseFollow.data(),
  };
}
