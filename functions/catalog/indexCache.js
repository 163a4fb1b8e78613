import { isEqual } from "es-toolkit";
import { readManifest, readShardTitles } from "./indexShards.js";
import { INDEX_FIELDS, createIndex, getIndexTitle } from "./indexTitles.js";

export const INDEX_REFRESH_INTERVAL_MS = 60_000;

/** cachedAt is assigned before its write commits, so consecutive refreshes overlap by this much. */
const COMMIT_MARGIN_MS = 10_000;

/** Returns index itself when it already holds titles, so that derived structures stay valid. */
function mergeTitles(index, titles) {
  const changedTitles = titles.filter((title) => !isEqual(title, index.titlesById.get(title.id)));
  return changedTitles.length === 0 ? index : createIndex([...index.titles, ...changedTitles]);
}

/** Holds one instance's index: the shards' titles plus the titles cached since their build. */
export function createIndexCache({ firestore, getNow }) {
  let index = createIndex([]);
  let loadedBuildId;
  let refreshedAt = -Infinity;
  let pendingRefresh = null;

  async function readTitlesCachedAfter(instant) {
    const snapshot = await firestore
      .collection("titles")
      .where("cachedAt", ">", instant)
      .select(...INDEX_FIELDS)
      .get();
    return snapshot.docs.map((document) => document.data());
  }

  async function refreshIndex() {
    const startedAt = getNow();
    const { buildId, shardIds, builtAt } = await readManifest(firestore);
    if (buildId === loadedBuildId) {
      const recentTitles = await readTitlesCachedAfter(refreshedAt - COMMIT_MARGIN_MS);
      index = mergeTitles(index, recentTitles);
    } else {
      const [shardTitles, recentTitles] = await Promise.all([
        readShardTitles(firestore, shardIds),
        readTitlesCachedAfter(builtAt),
      ]);
      index = createIndex([...shardTitles, ...recentTitles]);
    }
    loadedBuildId = buildId;
    refreshedAt = startedAt;
  }

  /** Returns `{ titles, titlesById }`. The object is replaced, never mutated, on a change. */
  async function getIndex() {
    if (index.titles.length === 0 || getNow() - refreshedAt >= INDEX_REFRESH_INTERVAL_MS) {
      pendingRefresh ??= refreshIndex().finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    return index;
  }

  /** Makes titles that this instance has just saved visible before the next refresh. */
  function addTitles(titles) {
    index = mergeTitles(index, titles.map(getIndexTitle));
  }

  return { getIndex, addTitles };
}
