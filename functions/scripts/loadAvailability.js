import { readFile } from "node:fs/promises";
import { loadAvailabilityFile } from "../catalog/availability/availabilityFile.js";
import { createProductionContext } from "../createProductionContext.js";

const [filePath, sourceName] = process.argv.slice(2);
if (!filePath || !sourceName) {
  console.error("Usage: node functions/scripts/loadAvailability.js FILE SOURCE_NAME");
  process.exit(1);
}

try {
  const text = await readFile(filePath, "utf8");
  const result = await loadAvailabilityFile(createProductionContext(), { text, sourceName });
  console.log(`Rows loaded: ${result.loadedRowCount}`);
  console.log(`Rows skipped because their title is not in the catalog: ${result.unknownRowCount}`);
} catch (error) {
  if (!["ENOENT", "invalid-input"].includes(error.code)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
