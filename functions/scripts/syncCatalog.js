import { syncCatalog } from "../catalog/sync/syncCatalog.js";
import { createProductionContext } from "../createProductionContext.js";

function formatProgress({ savedCount, isComplete }) {
  return `${savedCount} saved, ${isComplete ? "up to date" : "the next run continues"}`;
}

if (!process.env.OMDB_API_KEY) {
  console.error("Usage: OMDB_API_KEY=KEY node functions/scripts/syncCatalog.js");
  process.exit(1);
}

const { movies, shows, index } = await syncCatalog(createProductionContext());
console.log(`Movies: ${formatProgress(movies)}`);
console.log(`Shows: ${formatProgress(shows)}`);
console.log(`Index: ${index.titleCount} titles`);
