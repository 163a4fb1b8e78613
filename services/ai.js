import { collection, limit, orderBy, query, where } from "firebase/firestore";
import { subscribeToDocuments } from "./firestore";

const RECENT_REQUEST_COUNT = 10;

export function subscribeToRecentAiRequests({ firestore }, userId, onData, onError) {
  const recentRequests = query(
    collection(firestore, "aiRequests"),
    where("userId", "==", userId),
    orderBy("at", "desc"),
    limit(RECENT_REQUEST_COUNT),
  );
  return subscribeToDocuments(recentRequests, onData, onError);
}
