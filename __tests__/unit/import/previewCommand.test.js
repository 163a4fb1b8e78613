import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { addCleanup } from "../../support/cleanup";

function runPreviewCommand(text) {
  const directory = mkdtempSync(path.join(tmpdir(), "backrow-import-"));
  addCleanup(() => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, "history.csv");
  writeFileSync(filePath, text);
  return spawnSync(process.execPath, ["dev/scripts/importPreview.js", filePath], {
    encoding: "utf8",
  });
}

test("prints the preview as JSON", () => {
  const { stdout } = runPreviewCommand("Name,Year,Watched Date,Rating\nHeat,1995,2024-01-01,4.5");

  expect(JSON.parse(stdout).entries).toEqual([
    {
      titleId: "omdb:tt0113277",
      watchedAt: "2024-01-01",
      isDateExact: true,
      stars: 4.5,
      isUncertain: false,
    },
  ]);
});

test("exits 1 with the user's message for a refused file", () => {
  expect(runPreviewCommand("Amount\n12")).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("That file has no title column."),
  });
});
