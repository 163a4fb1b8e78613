import { MAX_IMPORT_BYTE_COUNT } from "@backrow/domain/imports";
import { fireEvent } from "@testing-library/react-native";
import { readAdminDocument, waitUntil } from "../../support";
import { createFakeFiles } from "../../support/importFiles";
import { importFile, readEntries, readJob, readReviews, uploadFile } from "../../support/imports";
import { HEAT_ID, createServerUser } from "../../support/library";
import { renderApp } from "../../support/renderApp";

const HISTORY = ["Title,Year,Date", "Heat,1995,2024-01-31"];

let user;

beforeEach(async () => {
  user = await createServerUser();
});

async function pressControl(app, name, role = "button") {
  fireEvent.press(await app.findByRole(role, { name, disabled: false, busy: false }));
}

async function renderPreview(lines) {
  return renderApp({ user, path: `import/${await uploadFile(user, lines)}` });
}

async function confirmPreview(app) {
  await pressControl(app, "Continue");
  await pressControl(app, "Import");
  await app.findByText("Import summary");
}

test("names the cause of a refusal", async () => {
  const app = await renderApp({ user, path: "import", files: createFakeFiles(["Amount", "12"]) });

  await pressControl(app, "Choose a file");

  expect(await app.findByRole("alert")).toHaveTextContent(/has no title column/);
});

test("refuses a file over 5 MB without uploading it", async () => {
  const files = createFakeFiles(Buffer.alloc(MAX_IMPORT_BYTE_COUNT + 1));
  const app = await renderApp({ user, path: "import", files });

  await pressControl(app, "Choose a file");

  expect(await app.findByRole("alert")).toHaveTextContent(/over 5 MB/);
  expect(app.calls.map((call) => call.name)).not.toContain("startImport");
});

test("needs a connection to choose a file", async () => {
  const app = await renderApp({ user, path: "import" });
  await app.findByText("Where is your history?");

  await app.setOnline(false);

  expect(app.getByRole("button", { name: "Choose a file" })).toBeDisabled();
});

test("imports dates in the order that the user answers", async () => {
  const app = await renderPreview(["Title,Date", "Heat,03/04/2023"]);

  await pressControl(app, "Month first", "radio");
  await confirmPreview(app);

  expect(await readEntries(user)).toMatchObject([{ watchedAt: "2023-03-04" }]);
});

test("imports ratings on a scale that the user switches to", async () => {
  const app = await renderPreview(["Title,Rating", "Heat,4"]);

  await pressControl(app, "How we read your file");
  await pressControl(app, "Out of 10", "radio");
  await app.findByRole("radio", { name: "Out of 10", checked: true });
  await confirmPreview(app);

  expect(await readReviews(user)).toMatchObject([{ stars: 2 }]);
});

test("imports the title that the user finds for an unmatched row", async () => {
  const app = await renderPreview(["Title,Date", "Fuego contra fuego,2024-01-31"]);

  await pressControl(app, "Fuego contra fuego");
  await pressControl(app, "Search for the title");
  fireEvent.changeText(await app.findByLabelText("Search movies and shows"), "heat");
  fireEvent.press(await app.findByLabelText(/^Heat/));
  await app.findByText("Your choice");
  await confirmPreview(app);

  expect(await readEntries(user)).toMatchObject([{ titleId: HEAT_ID }]);
});

test("makes Watched private from the confirmation", async () => {
  const app = await renderPreview(HISTORY);

  await pressControl(app, "Continue");
  await pressControl(app, "Make Watched private", "switch");
  await pressControl(app, "Import");
  await app.findByText("Import summary");

  expect(await readAdminDocument(`lists/${user.uid}_watched`)).toMatchObject({
    visibility: "private",
  });
});

test("discards a preview", async () => {
  const jobId = await uploadFile(user, HISTORY);
  const app = await renderApp({ user, path: `import/${jobId}` });

  await pressControl(app, "Discard import");
  await pressControl(app, "Discard");

  await waitUntil(async () => (await readJob(jobId)) === null);
});

test("undoes a past import", async () => {
  await importFile(user, HISTORY);
  const app = await renderApp({ user, path: "import" });

  await pressControl(app, "export.csv, Imported");
  await pressControl(app, "Undo import");
  await pressControl(app, "Undo");

  await app.findByText("Import undone");
  expect(await readEntries(user)).toEqual([]);
});

test("says that an expired import is gone", async () => {
  const app = await renderApp({ user, path: "import/expired-job" });

  expect(await app.findByText("This import is gone")).toBeOnTheScreen();
});

test("hands the exported history to the share sheet", async () => {
  await importFile(user, HISTORY);
  const files = createFakeFiles();
  const app = await renderApp({ user, path: "export", files });

  await pressControl(app, "Export history");

  expect((await waitUntil(() => files.sharedFiles[0])).text).toContain('"Heat",1995');
});
