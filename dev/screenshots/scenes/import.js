import { randomUUID } from "node:crypto";
import { startImport } from "../../../functions/import/jobs/startImport.js";

const DIARY = [
  "Title,Year,Date,Rating,Seen with",
  "Heat,1995,2024-01-14,4.5,Theo",
  "Parasite,2019,2024-01-27,5,",
  "Spirited Away,2001,2024-02-17,5,Priya",
  "The Matrix,1999,2024-03-02,4,",
  "Inception,2010,last summer,4,",
  "Knives Out,2019,2024-05-18,loved it,",
  "Dune,,2024-06-22,4,",
  "Alien,1997,2024-10-31,4.5,",
  "Breaking Bad: Season 1: Pilot,,2024-11-15,,",
  "Breaking Bad: Season 1: Cancer Man,,2024-11-16,,",
  "Our Wedding Video,2021,2024-12-24,5,",
  "The One Where the Lighthouse Keeper Finds a Letter and Sails to Norway,,2024-12-28,3,",
];

const NETFLIX_ACTIVITY = [
  "Profile Name,Start Time,Duration,Title,Supplemental Video Type",
  "Maya,03/04/2024 20:15,02:50:00,Heat,",
  "Maya,05/04/2024 21:00,00:48:00,Stranger Things: Season 1: Chapter One,",
  "Maya,05/04/2024 20:58,00:01:10,Glass Onion,TRAILER",
  "Kids,06/04/2024 10:30,01:43:00,Paddington 2,",
];

async function chooseFile({ page, press }, name, lines) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press("Choose a file")]);
  await chooser.setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(lines.join("\n")) });
}

/** Sets a state that a small file passes through too quickly to capture. */
async function updateJob({ context, user }, fields) {
  const jobs = context.firestore.collection("importJobs");
  const { docs } = await jobs.where("userId", "==", user.uid).get();
  await docs[0].ref.update(fields);
}

/** Uploads a file with no time for lookups, which leaves its unknown title waiting. */
async function uploadDuringOutage({ context, user }) {
  const jobId = randomUUID();
  const resolveTitles = (queries, options) =>
    context.catalog.resolveTitles(queries, { ...options, timeoutMs: 0 });
  const lines = [...DIARY.slice(0, 4), "Our Wedding Video II,2022,2024-12-25,5,"];
  await startImport(
    { ...context, catalog: { resolveTitles } },
    {
      userId: user.uid,
      user: { timeZone: "UTC" },
      input: { jobId, fileName: "Film diary.csv", base64: btoa(lines.join("\n")) },
    },
  );
  return { jobId };
}

export const scenes = {
  "import-flow": {
    user: {},
    path: "/import",
    async run(scene) {
      const { page, capture, press, waitForText } = scene;
      await waitForText("Where is your history?");
      await capture("import");
      await press("Letterboxd");
      await capture("import-instructions");
      await chooseFile(scene, "Film diary.csv", DIARY);
      await waitForText("In your file: Alien");
      await capture("import-preview");
      await press("How we read your file");
      await capture("import-options");
      await press("How we read your file");
      await press("Alien");
      await capture("import-correction");
      await press("Alien (1979)", "radio");
      for (const section of ["Warnings", "Matched"]) {
        await press(new RegExp(`^${section}`));
        await waitForText("Inception");
        await capture(`import-${section.toLowerCase()}`);
      }
      await press("Continue");
      await capture("import-confirm");
      await press("Import");
      await waitForText("Our Wedding Video");
      await capture("import-summary");
      await press("Done");
      await page.getByText("Imported").scrollIntoViewIfNeeded();
      await capture("import-past");
      await press(/^Film diary/);
      await press("Undo import");
      await capture("import-undo");
      await press("Undo");
      await waitForText("Import undone");
      await capture("import-undone");
    },
  },

  "import-states": {
    user: {},
    path: "/import",
    async run(scene) {
      const { capture, press, waitForText, setOnline } = scene;
      await chooseFile(scene, "Budget.csv", ["Amount,Date", "12,2024-01-31"]);
      await waitForText("no title column");
      await capture("import-refused");
      await chooseFile(scene, "ViewingActivity.csv", NETFLIX_ACTIVITY);
      await waitForText("Which Netflix profile is yours?");
      await capture("import-questions");
      await updateJob(scene, { state: "importing", progress: 0.62 });
      await waitForText("62%");
      await capture("import-progress");
      await updateJob(scene, { state: "failed", failedState: "importing" });
      await waitForText("This import was interrupted");
      await capture("import-failed");
      await press("Back");
      await setOnline(false);
      await waitForText("Connect to import a file");
      await capture("import-offline");
    },
  },

  "import-waiting": {
    user: {},
    setup: uploadDuringOutage,
    path: ({ jobId }) => `/import/${jobId}`,
    async run({ capture, press, waitForText }) {
      await press(/^Waiting/);
      await waitForText("Our Wedding Video");
      await capture("import-waiting");
      await press("Continue");
      await press("Import");
      await waitForText("Check now");
      await capture("import-waiting-summary");
    },
  },

  "import-gone": {
    path: "/import/expired-job",
    async run({ capture, waitForText }) {
      await waitForText("This import is gone");
      await capture("import-gone");
    },
  },

  export: {
    path: "/export",
    async run({ capture, waitForText, setOnline }) {
      await waitForText("Take it anywhere");
      await capture("export");
      await setOnline(false);
      await waitForText("Connect to export your data");
      await capture("export-offline");
    },
  },
};
