import { MAX_IMPORT_BYTE_COUNT } from "@backrow/domain/imports";
import { loadDevCatalog } from "../../../dev/seed/loadCatalog.js";
import { MAX_QUERIED_TITLE_COUNT } from "../../../functions/import/jobs/writeLibrary.js";
import { importFile, readJob } from "../../support/imports.js";
import { createServerUser } from "../../support/library.js";

test("a file with too many titles to query adds only the entry that the library lacks", async () => {
  const user = await createServerUser();
  const titles = loadDevCatalog().titles.slice(0, MAX_QUERIED_TITLE_COUNT + 1);
  const lines = [
    "imdbID,Title,Date",
    ...titles.map(({ imdbId, name }) => `${imdbId},"${name}",2024-01-31`),
  ];
  await importFile(user, lines.slice(0, -1));

  const jobId = await importFile(user, lines);

  expect((await readJob(jobId)).added.entries).toBe(1);
});

test("imports a file of the maximum size", async () => {
  const bytes = Buffer.from(
    "Title,Date,Notes\nHeat,2024-01-31,".padEnd(MAX_IMPORT_BYTE_COUNT, "."),
  );

  const jobId = await importFile(await createServerUser(), bytes);

  expect((await readJob(jobId)).added.entries).toBe(1);
});
