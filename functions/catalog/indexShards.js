import { randomUUID } from "node:crypto";
import { chunkByBytes } from "../common/chunkByBytes.js";
import { readDocument } from "../common/documents.js";
import { INDEX_FIELDS } from "./indexTitles.js";

const MAX_INDEX_TITLE_COUNT = 50_000;
const MAX_SHARD_BYTES = 900_000;
const MANIFEST_PATH = "catalogState/index";
const EMPTY_MANIFEST = { buildId: null, shardIds: [], builtAt: 0 };

/** Returns `{ buildId, shardIds, builtAt }` of the current build. */
export async function readManifest(firestore) {
  return (await readDocument(firestore, MANIFEST_PATH)) ?? EMPTY_MANIFEST;
}

export async function readShardTitles(firestore, shardIds) {
  const shards = await Promise.all(
    shardIds.map((shardId) => readDocument(firestore, `catalogShards/${shardId}`)),
  );
  return shards.flatMap((shard) => JSON.parse(shard.payload));
}

/** Writes the most popular titles to new shards, then switches the manifest to them. */
export async function rebuildIndexShards({ firestore, getNow }) {
  const builtAt = getNow();
  const buildId = randomUUID();
  const previousManifest = await readManifest(firestore);
  const snapshot = await firestore
    .collection("titles")
    .orderBy("popularity", "desc")
    .limit(MAX_INDEX_TITLE_COUNT)
    .select(...INDEX_FIELDS)
    .get();
  const titles = snapshot.docs.map((document) => document.data());

  const shards = firestore.collection("catalogShards");
  const existingShards = await shards.listDocuments();
  const shardIds = await Promise.all(
    chunkByBytes(titles, MAX_SHARD_BYTES).map(async (shardTitles, index) => {
      const shardId = `${buildId}_${index}`;
      await shards.doc(shardId).set({ payload: JSON.stringify(shardTitles) });
      return shardId;
    }),
  );
  await firestore.doc(MANIFEST_PATH).set({ buildId, shardIds, builtAt });

  // The previous build remains for instances that have read its manifest but not yet its shards.
  const obsoleteShards = existingShards.filter(({ id }) => !previousManifest.shardIds.includes(id));
  await Promise.all(obsoleteShards.map((shard) => shard.delete()));
  return { titleCount: titles.length, shardCount: shardIds.length };
}
