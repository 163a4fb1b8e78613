import { range } from "es-toolkit";
import { INDEX_REFRESH_INTERVAL_MS } from "../../../functions/catalog/indexCache.js";
import { rebuildIndexShards } from "../../../functions/catalog/indexShards.js";
import { saveTitles } from "../../../functions/catalog/titleStore.js";
import { createCatalogContext } from "../../support/catalog.js";
import { createMovie } from "../../support/titles.js";

const heat = createMovie("Heat", 1995, { popularity: 100 });
const alien = createMovie("Alien", 1979, { popularity: 900 });

async function getIndexNames({ catalog }) {
  return (await catalog.getIndex()).titles.map((title) => title.name);
}

test("merges the shards with the titles cached since, by popularity", async () => {
  const context = await createCatalogContext({ cachedTitles: [heat] });
  await rebuildIndexShards(context);
  context.advanceClock(1);
  await saveTitles(context, [alien]);

  expect(await getIndexNames(context)).toEqual(["Alien", "Heat"]);
});

test("picks up another instance's title at the next refresh", async () => {
  const context = await createCatalogContext({ cachedTitles: [heat] });
  await context.catalog.getIndex();
  await saveTitles(context, [alien]);

  context.advanceClock(INDEX_REFRESH_INTERVAL_MS);

  expect(await getIndexNames(context)).toEqual(["Alien", "Heat"]);
});

test("returns the same object when a refresh finds no change", async () => {
  const context = await createCatalogContext({ cachedTitles: [heat] });
  const index = await context.catalog.getIndex();

  context.advanceClock(INDEX_REFRESH_INTERVAL_MS);

  expect(await context.catalog.getIndex()).toBe(index);
});

test("loads an index that exceeds one document's size limit", async () => {
  const cachedTitles = range(12).map(() => createMovie("é".repeat(50_000)));
  const context = await createCatalogContext({ cachedTitles });

  await rebuildIndexShards(context);

  expect(await getIndexNames(context)).toHaveLength(12);
});

test("keeps the shards of only the last two builds", async () => {
  const context = await createCatalogContext({ cachedTitles: [heat] });

  await rebuildIndexShards(context);
  await rebuildIndexShards(context);
  await rebuildIndexShards(context);

  expect(await context.firestore.collection("catalogShards").listDocuments()).toHaveLength(2);
});
