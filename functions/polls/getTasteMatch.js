import { computeTasteMatch } from "@backrow/domain/tasteMatch";
import { difference } from "es-toolkit";
import { readOpinionsOfTitles, readRecentOpinions } from "./visibleLibrary.js";

function getTitleIds(opinions) {
  return opinions.map(({ title }) => title.id);
}

/** Two large libraries rarely share recent titles, so each is also searched for the other's. */
async function extendOpinions(firestore, scope, opinions, otherOpinions) {
  const missingTitleIds = difference(getTitleIds(otherOpinions), getTitleIds(opinions));
  return [...opinions, ...(await readOpinionsOfTitles(firestore, scope, missingTitleIds))];
}

/** Compares the caller with input.userId, from the favorites and reviews that the caller can see. */
export async function getTasteMatch({ firestore }, { userId, input }) {
  const ownScope = { viewerId: userId, userId };
  const friendScope = { viewerId: userId, userId: input.userId };
  const [ownSample, friendSample] = await Promise.all([
    readRecentOpinions(firestore, ownScope),
    readRecentOpinions(firestore, friendScope),
  ]);
  const [ownOpinions, friendOpinions] = await Promise.all([
    extendOpinions(firestore, ownScope, ownSample, friendSample),
    extendOpinions(firestore, friendScope, friendSample, ownSample),
  ]);
  return { match: computeTasteMatch(ownOpinions, friendOpinions) };
}
