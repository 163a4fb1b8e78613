import { range } from "es-toolkit";
import { randomUUID } from "node:crypto";
import { resumeImport, undoImport } from "../../../functions/import/jobs/jobActions";
import { LEASE_DURATION_MS } from "../../../functions/import/jobs/jobLease";
import { resumeDueImports } from "../../../functions/import/jobs/resumeDueImports";
import {
  MAX_ATTEMPT_COUNT,
  PREVIEW_LIFETIME_MS,
  WAITING_RETRY_DELAY_MS,
} from "../../../functions/import/jobs/runJob";
import { adminFirestore, callHandler, createTestContext } from "../../support";
import { confirmJob, importFile, readEntries, readJob, uploadFile } from "../../support/imports";
import { ALIEN_ID, HEAT_ID, applyMutations, createServerUser } from "../../support/library";

// In the past, so that the scheduler finds none of the jobs that other test files create.
const START_TIME = Date.UTC(2024, 5, 1);
const HISTORY = ["Title,Date", "Heat,2024-01-31"];
const TWO_BATCH_HISTORY = [
  "Title,Date",
  ...range(600).map(
    (dayCount) => `Heat,${new Date(Date.UTC(2020, 0, 1 + dayCount)).toISOString().slice(0, 10)}`,
  ),
];

let user;

beforeEach(async () => {
  user = await createServerUser();
});

function createContextAt(elapsedMs, overrides) {
  return { ...createTestContext({ getNow: () => START_TIME + elapsedMs }), ...overrides };
}

/** Returns a context in which no provider can look up Heat. */
function createOutageContext(elapsedMs) {
  const context = createContextAt(elapsedMs);
  async function resolveTitles(queries, options) {
    const results = await context.catalog.resolveTitles(queries, options);
    return results.map((result) =>
      result.title.id === HEAT_ID ? { ...result, status: "waiting", title: null } : result,
    );
  }
  return { ...context, catalog: { ...context.catalog, resolveTitles } };
}

/** Returns a context that runs interrupt once, between the first two batches of entries. */
function createInterruptedContext(jobId, interrupt) {
  let hasInterrupted = false;
  const firestore = Object.create(adminFirestore);
  firestore.batch = () => {
    const batch = adminFirestore.batch();
    const commit = batch.commit.bind(batch);
    batch.commit = async () => {
      if (!hasInterrupted && (await readJob(jobId)).added.entries > 0) {
        hasInterrupted = true;
        await interrupt();
      }
      return commit();
    };
    return batch;
  };
  return createContextAt(0, { firestore });
}

async function createHalfImportedJob() {
  const jobId = await uploadFile(user, TWO_BATCH_HISTORY, { context: createContextAt(0) });
  const context = createInterruptedContext(jobId, () => Promise.reject(new Error("Unavailable")));
  await expect(confirmJob(user, jobId, { context })).rejects.toThrow("Unavailable");
  return jobId;
}

/** Leaves a job as a run does that was killed just after it started. */
async function createAbandonedJob(attemptCount) {
  const jobId = await uploadFile(user, HISTORY, { context: createContextAt(0) });
  const fields = { state: "importing", attemptCount, dueAt: START_TIME + LEASE_DURATION_MS };
  await adminFirestore.doc(`importJobs/${jobId}`).update(fields);
  return jobId;
}

describe("an import that fails midway", () => {
  test("is finished by the scheduler, with each entry counted once", async () => {
    const jobId = await createHalfImportedJob();

    await resumeDueImports(createContextAt(0));

    expect(await readJob(jobId)).toMatchObject({ state: "done", added: { entries: 600 } });
    expect(await readEntries(user)).toHaveLength(600);
  });

  test("can be continued by the user", async () => {
    const jobId = await createHalfImportedJob();

    await callHandler(resumeImport, { user, input: { jobId } });

    expect(await readEntries(user)).toHaveLength(600);
  });

  test("can be undone", async () => {
    const jobId = await createHalfImportedJob();

    await callHandler(undoImport, { user, input: { jobId } });

    expect(await readEntries(user)).toEqual([]);
  });
});

test("a running import writes nothing after it is undone", async () => {
  const jobId = await uploadFile(user, TWO_BATCH_HISTORY);
  const context = createInterruptedContext(jobId, () =>
    callHandler(undoImport, { user, input: { jobId } }),
  );

  await expect(confirmJob(user, jobId, { context })).rejects.toMatchObject({
    code: "import-job-changed",
  });

  expect(await readEntries(user)).toEqual([]);
});

describe("the scheduler", () => {
  test("builds the preview of a job that failed while matching", async () => {
    const jobId = randomUUID();
    const catalog = { resolveTitles: () => Promise.reject(new Error("Unavailable")) };
    const context = createContextAt(0, { catalog });
    await expect(uploadFile(user, HISTORY, { context, jobId })).rejects.toThrow("Unavailable");

    await resumeDueImports(createContextAt(0));

    expect(await readJob(jobId)).toMatchObject({ state: "preview", matched: 1 });
  });

  test.each([
    ["leaves a job whose lease is current", 1, LEASE_DURATION_MS - 1, "importing"],
    ["finishes a job whose lease has expired", 1, LEASE_DURATION_MS, "done"],
    ["fails a job that has used all its attempts", MAX_ATTEMPT_COUNT, LEASE_DURATION_MS, "failed"],
  ])("%s", async (_, attemptCount, elapsedMs, expectedState) => {
    const jobId = await createAbandonedJob(attemptCount);

    await resumeDueImports(createContextAt(elapsedMs));

    expect(await readJob(jobId)).toMatchObject({ state: expectedState });
  });

  test("deletes a job whose upload was interrupted", async () => {
    const jobId = await createAbandonedJob(0);
    await adminFirestore.doc(`importJobs/${jobId}`).update({ state: "uploaded" });

    await resumeDueImports(createContextAt(LEASE_DURATION_MS));

    expect(await readJob(jobId)).toBeNull();
  });

  test("deletes a preview that was never confirmed", async () => {
    const jobId = await uploadFile(user, HISTORY, { context: createContextAt(0) });

    await resumeDueImports(createContextAt(PREVIEW_LIFETIME_MS));

    expect(await readJob(jobId)).toBeNull();
  });
});

describe("rows that no provider could look up", () => {
  test("are waiting, not unmatched", async () => {
    const jobId = await uploadFile(user, HISTORY, { context: createOutageContext(0) });

    expect((await readJob(jobId)).sections).toMatchObject({
      waiting: { rowCount: 1 },
      unmatched: { rowCount: 0 },
    });
  });

  test("are tried again later while the outage lasts", async () => {
    const jobId = await importFile(user, HISTORY, { context: createOutageContext(0) });

    await resumeDueImports(createOutageContext(0));

    expect(await readJob(jobId)).toMatchObject({ dueAt: START_TIME + WAITING_RETRY_DELAY_MS });
  });

  test("are imported once a provider answers", async () => {
    const jobId = await importFile(user, HISTORY, { context: createOutageContext(0) });

    await resumeDueImports(createContextAt(0));

    expect(await readJob(jobId)).toMatchObject({
      state: "done",
      added: { entries: 1 },
      dueAt: null,
    });
  });

  test("do not restore an entry that the user deleted meanwhile", async () => {
    await importFile(user, [...HISTORY, "Alien,2024-02-01"], { context: createOutageContext(0) });
    await applyMutations(user, [
      { type: "deleteWatchEntry", titleId: ALIEN_ID, watchedAt: "2024-02-01" },
    ]);

    await resumeDueImports(createContextAt(0));

    expect(await readEntries(user)).toMatchObject([{ titleId: HEAT_ID }]);
  });

  test("are not imported after an undo", async () => {
    const context = createOutageContext(0);
    const jobId = await importFile(user, HISTORY, { context });
    await callHandler(undoImport, { context, user, input: { jobId } });

    await resumeDueImports(createContextAt(WAITING_RETRY_DELAY_MS));

    expect(await readEntries(user)).toEqual([]);
  });
});
