import { chunk } from "es-toolkit";

const COLLECTION_ID = "neighborShards";
const CACHE_DURATION_MS = 60 * 60 * 1000;

/** 500 titles with 40 neighbors each serialize to at most 620 kB; a document holds 1 MiB. */
const TITLES_PER_SHARD = 500;

const cacheByContext = new WeakMap();

async function readShards(firestore) {
  const { docs } = await firestore.collection(COLLECTION_ID).get();
  return new Map(docs.flatMap((snapshot) => JSON.parse(snapshot.get("payload"))));
}

/**
 * Returns the stored result of computeNeighbors. Each instance keeps it for an hour, and concurrent
 * calls share one read.
 */
export function readNeighbors(context) {
  const cached = cacheByContext.get(context);
  if (cached && context.getNow() < cached.expiresAt) {
    return cached.neighborsPromise;
  }
  const neighborsPromise = readShards(context.firestore).catch((error) => {
    cacheByContext.delete(context);
    throw error;
  });
  cacheByContext.set(context, {
    neighborsPromise,
    expiresAt: context.getNow() + CACHE_DURATION_MS,
  });
  return neighborsPromise;
}

/** Replaces the stored neighbors. Each shard is valid alone, so the writes need not be atomic. */
export async function writeNeighbors(context, neighborsByTitleId) {
  const collection = context.firestore.collection(COLLECTION_ID);
  const shards = chunk([...neighborsByTitleId], TITLES_PER_SHARD);
  await Promise.all(
    shards.map((entries, index) =>
      collection
        .doc(String(index))
        .set({ payload: JSON.stringify(entries), computedAt: context.getNow() }),
    ),
  );
  const references = await collection.listDocuments();
  const staleReferences = references.filter(({ id }) => Number(id) >= shards.length);
  await Promise.all(staleReferences.map((reference) => reference.delete()));
  cacheByContext.delete(context);
}
