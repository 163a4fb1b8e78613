import { millisecondsInWeek } from "date-fns/constants";
import { uniqBy } from "es-toolkit";
import { writeInBatches } from "../common/documents.js";
import { sendProviderRequests } from "./providerRequests.js";
import { readByIds } from "./readByIds.js";
import { readTitles, saveTitles } from "./titleStore.js";

export const LOOKUP_TTL_MS = millisecondsInWeek;

/** Returns a Map from key to the titleIds that the provider answered, for unexpired keys. */
export async function readCachedLookups({ firestore, getNow }, keys) {
  const documents = await readByIds(firestore.collection("catalogLookups"), keys);
  return new Map(
    [...documents]
      .filter(([, { expiresAt }]) => getNow() < expiresAt.toMillis())
      .map(([key, { titleIds }]) => [key, titleIds]),
  );
}

/** entries holds `[key, titleIds]` pairs. expiresAt is a timestamp, as a TTL policy requires. */
export function writeCachedLookups({ firestore, getNow }, entries) {
  const expiresAt = new Date(getNow() + LOOKUP_TTL_MS);
  return writeInBatches(firestore, entries, (batch, [key, titleIds]) =>
    batch.set(firestore.doc(`catalogLookups/${key}`), { titleIds, expiresAt }),
  );
}

/**
 * Answers lookups from the cache or the providers, and saves the titles that are new. Returns a
 * Map from key to titles. A lookup that got no answer is absent from the Map and is not cached.
 */
export async function runLookups(context, lookups, { consumer, deadline }) {
  const uniqueLookups = uniqBy(lookups, (lookup) => lookup.key);
  const cachedEntries = await readCachedLookups(
    context,
    uniqueLookups.map((lookup) => lookup.key),
  );
  const responses = await sendProviderRequests(
    context,
    uniqueLookups.filter((lookup) => !cachedEntries.has(lookup.key)),
    { consumer, deadline },
  );
  const newEntries = [...responses].map(([key, titles]) => [key, titles.map(({ id }) => id)]);
  const entries = [...cachedEntries, ...newEntries];

  const titlesById = await readTitles(
    context.firestore,
    entries.flatMap(([, titleIds]) => titleIds),
  );
  const fetchedTitles = uniqBy([...responses.values()].flat(), (title) => title.id);
  const newTitles = fetchedTitles.filter((title) => !titlesById.has(title.id));
  await saveTitles(context, newTitles);
  await writeCachedLookups(context, newEntries);

  newTitles.forEach((title) => titlesById.set(title.id, title));
  context.catalog.addTitles([...titlesById.values()]);
  return new Map(
    entries.map(([key, titleIds]) => [key, titleIds.flatMap((id) => titlesById.get(id) ?? [])]),
  );
}
