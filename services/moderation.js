import { getBlockPath, getFollowPath } from "@backrow/domain/social";
import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  query,
  serverTimestamp,
  where,
  writeBatch,
} from "firebase/firestore";
import { subscribeToDocuments } from "./firestore";

export function subscribeToBlockedIds({ firestore }, blockerId, onData, onError) {
  return subscribeToDocuments(
    query(collection(firestore, "blocks"), where("blockerId", "==", blockerId)),
    (blocks) => onData(blocks.map((block) => block.blockedId)),
    onError,
  );
}

/** Also deletes the blocker's own follow. The server deletes the one in the other direction. */
export function addBlock({ firestore }, { blockerId, blockedId }) {
  return writeBatch(firestore)
    .set(doc(firestore, getBlockPath(blockerId, blockedId)), {
      blockerId,
      blockedId,
      createdAt: serverTimestamp(),
    })
    .delete(doc(firestore, getFollowPath(blockerId, blockedId)))
    .commit();
}

export function deleteBlock({ firestore }, { blockerId, blockedId }) {
  return deleteDoc(doc(firestore, getBlockPath(blockerId, blockedId)));
}

export async function addReport({ firestore }, { reporterId, target, reason }) {
  await addDoc(collection(firestore, "reports"), {
    reporterId,
    targetType: target.type,
    targetId: target.id,
    targetUserId: target.userId,
    reason,
    createdAt: serverTimestamp(),
  });
}
