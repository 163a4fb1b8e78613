import { computeNeighbors } from "./compute.js";
import { groupLikesByUser, readPublicLikes } from "./publicLikes.js";
import { writeNeighbors } from "./store.js";

/** Recomputes every title's neighbors from public data, so running it twice is harmless. */
export async function updateNeighbors(context) {
  const likedTitleIdsByUser = groupLikesByUser(await readPublicLikes(context.firestore));
  await writeNeighbors(context, computeNeighbors(likedTitleIdsByUser));
}
