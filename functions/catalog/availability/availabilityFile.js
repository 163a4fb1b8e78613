import { AppError, parseInput } from "@backrow/domain/errors";
import { AVAILABILITY_KINDS, serviceIdSchema } from "@backrow/domain/streamingServices";
import { countrySchema } from "@backrow/domain/users";
import { z } from "zod";
import { mapAvailabilityRows } from "./availabilityDocuments.js";
import { replaceAvailability } from "./availabilityWriter.js";

const MAX_REPORTED_ERROR_COUNT = 20;

const rowSchema = z.object({
  imdbId: z.string().regex(/^tt\d{1,12}$/),
  country: countrySchema,
  serviceId: serviceIdSchema,
  kind: z.enum(AVAILABILITY_KINDS),
  snapshotDate: z.iso.date(),
});

/** Returns the rows of a JSON Lines text, or throws an error that lists the invalid lines. */
export function parseAvailabilityFile(text) {
  const rows = [];
  const messages = [];
  text.split("\n").forEach((line, index) => {
    if (line.trim() === "") return;
    try {
      rows.push(parseInput(rowSchema, JSON.parse(line.trim())));
    } catch (error) {
      messages.push(`Line ${index + 1}: ${error.message}`);
    }
  });
  if (messages.length > 0) {
    const summary = `Nothing was loaded. Invalid line count: ${messages.length}`;
    const report = [summary, ...messages.slice(0, MAX_REPORTED_ERROR_COUNT)].join("\n");
    throw new AppError("invalid-input", report);
  }
  return rows;
}

/** Replaces the availability of each country in the file. Rows of uncached titles are skipped. */
export async function loadAvailabilityFile({ firestore }, { text, sourceName }) {
  const rows = parseAvailabilityFile(text);
  const snapshot = await firestore.collection("titles").select("id", "imdbId").get();
  const titles = snapshot.docs.map((document) => document.data());
  const { documents, unknownRowCount } = mapAvailabilityRows(rows, { titles, sourceName });
  await replaceAvailability(firestore, documents);
  return { loadedRowCount: rows.length - unknownRowCount, unknownRowCount };
}
