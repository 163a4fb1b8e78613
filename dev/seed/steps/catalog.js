import { replaceAvailability } from "../../../functions/catalog/availability/availabilityWriter.js";
import { rebuildIndexShards } from "../../../functions/catalog/indexShards.js";
import { saveTitles } from "../../../functions/catalog/titleStore.js";
import { loadDevCatalog } from "../loadCatalog.js";

export async function seedCatalog(context) {
  const { titles, availability } = loadDevCatalog();
  await saveTitles(context, titles);
  await replaceAvailability(context.firestore, availability);
  await rebuildIndexShards(context);
}
