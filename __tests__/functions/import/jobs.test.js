import { getImportChunkPath } from "@backrow/domain/imports";
import {
  answerImport,
  discardImport,
  resumeImport,
  undoImport,
} from "../../../functions/import/jobs/jobActions";
import { callHandler, readAdminCollection, readAdminDocument } from "../../support";
import {
  confirmJob,
  importFile,
  readEntries,
  readJob,
  readReviews,
  uploadFile,
} from "../../support/imports";
import {
  ALIEN_ID,
  HEAT_ID,
  JAWS_ID,
  applyMutations,
  createServerUser,
  readListTitleIds,
} from "../../support/library";

const HISTORY = ["Title,Year,Date,Rating,Review", "Heat,1995,2024-01-31,4.5,Tense"];
const WATCHLIST = ["Title,Status", "Heat,To watch", "Alien,To watch"];
const AMBIGUOUS_DATES = ["Title,Date", "Heat,03/04/2023"];
const OWN_REVIEW = {
  type: "saveReview",
  titleId: HEAT_ID,
  stars: 2,
  text: "Mine",
  hasSpoiler: false,
};

let user;

beforeEach(async () => {
  user = await createServerUser();
});

async function readFirstGroup(jobId, name) {
  const { revision } = await readJob(jobId);
  const chunk = await readAdminDocument(getImportChunkPath({ jobId, revision, name, index: 0 }));
  return JSON.parse(chunk.payload)[0];
}

describe("preview", () => {
  test("adds nothing to the library", async () => {
    await uploadFile(user, HISTORY);

    expect(await readEntries(user)).toEqual([]);
  });

  test("leaves no job for a refused file", async () => {
    await expect(uploadFile(user, [])).rejects.toMatchObject({ code: "import-empty" });

    expect(await readAdminCollection("importJobs", { userId: user.uid })).toEqual([]);
  });

  test("ignores a repeated upload of a confirmed job", async () => {
    const jobId = await importFile(user, HISTORY);

    await uploadFile(user, HISTORY, { jobId });

    expect(await readJob(jobId)).toMatchObject({ state: "done" });
  });

  test("cannot be confirmed while a question is open", async () => {
    const jobId = await uploadFile(user, AMBIGUOUS_DATES);

    await expect(confirmJob(user, jobId)).rejects.toMatchObject({ code: "import-open-question" });
  });

  test("applies an answer", async () => {
    const jobId = await uploadFile(user, AMBIGUOUS_DATES);

    await callHandler(answerImport, {
      user,
      input: { jobId, questionId: "dateOrder", answer: "monthFirst" },
    });
    await confirmJob(user, jobId);

    expect(await readEntries(user)).toMatchObject([{ watchedAt: "2023-03-04" }]);
  });

  test("is deleted with its chunks when discarded", async () => {
    const jobId = await uploadFile(user, HISTORY);

    await callHandler(discardImport, { user, input: { jobId } });

    expect(await readJob(jobId)).toBeNull();
    expect(await readAdminCollection(`importJobs/${jobId}/chunks`)).toEqual([]);
  });
});

describe("confirmation", () => {
  test("adds a watch entry", async () => {
    const jobId = await importFile(user, HISTORY);

    expect(await readEntries(user)).toMatchObject([
      { titleId: HEAT_ID, watchedAt: "2024-01-31", source: "import", importJobId: jobId },
    ]);
  });

  test("adds a rating and its text as a review", async () => {
    await importFile(user, HISTORY);

    expect(await readReviews(user)).toMatchObject([
      { titleId: HEAT_ID, stars: 4.5, text: "Tense" },
    ]);
  });

  test("adds a watchlist below the user's own titles, in the file's order", async () => {
    await applyMutations(user, [
      { type: "addListItem", listId: `${user.uid}_want`, titleId: JAWS_ID },
    ]);

    await importFile(user, WATCHLIST);

    expect(await readListTitleIds(`${user.uid}_want`)).toEqual([JAWS_ID, HEAT_ID, ALIEN_ID]);
  });

  test("updates the item count of Want to Watch", async () => {
    await importFile(user, WATCHLIST);

    expect(await readAdminDocument(`lists/${user.uid}_want`)).toMatchObject({ itemCount: 2 });
  });

  test("adds nothing when the file was imported before", async () => {
    await importFile(user, HISTORY);

    const jobId = await importFile(user, HISTORY);

    expect((await readJob(jobId)).added).toEqual({ entries: 0, reviews: 0, wantToWatch: 0 });
  });

  test("counts each document once when requests race", async () => {
    const jobId = await uploadFile(user, HISTORY);

    await Promise.allSettled([confirmJob(user, jobId), confirmJob(user, jobId)]);

    expect(await readJob(jobId)).toMatchObject({
      state: "done",
      added: { entries: 1, reviews: 1 },
    });
  });

  test("adds no undated entry for a title that has an entry", async () => {
    await importFile(user, HISTORY);

    await importFile(user, ["Title,Rating", "Heat,4"]);

    expect(await readEntries(user)).toHaveLength(1);
  });

  test("keeps the user's own review", async () => {
    await applyMutations(user, [OWN_REVIEW]);

    await importFile(user, HISTORY);

    expect(await readReviews(user)).toMatchObject([{ stars: 2, text: "Mine" }]);
  });

  test("writes no feed event", async () => {
    await importFile(user, HISTORY);

    expect(await readAdminCollection("activity", { actorId: user.uid })).toEqual([]);
  });

  test("spends no quota", async () => {
    const usage = await readAdminDocument(`usage/${user.uid}`);

    await importFile(user, HISTORY);

    expect(await readAdminDocument(`usage/${user.uid}`)).toEqual(usage);
  });

  test("deletes the uploaded file", async () => {
    const jobId = await importFile(user, HISTORY);

    expect(await readAdminCollection(`importJobs/${jobId}/chunks`, { revision: 0 })).toEqual([]);
  });

  test("leaves ratings out on request", async () => {
    await importFile(user, HISTORY, { includesRatings: false });

    expect(await readReviews(user)).toEqual([]);
  });

  test("makes Watched private on request", async () => {
    await importFile(user, HISTORY, { makesWatchedPrivate: true });

    expect(await readAdminDocument(`lists/${user.uid}_watched`)).toMatchObject({
      visibility: "private",
    });
  });

  test("applies one correction to all of a show's episodes", async () => {
    const jobId = await uploadFile(user, [
      "Title,Date",
      "Química: Temporada 1: Piloto,2024-01-30",
      "Química: Temporada 2: Mosca,2024-01-31",
    ]);
    const group = await readFirstGroup(jobId, "unmatched");

    await confirmJob(user, jobId, { corrections: [{ groupId: group.id, titleId: "tvm:169" }] });

    expect(await readEntries(user)).toMatchObject([{ titleId: "tvm:169" }, { titleId: "tvm:169" }]);
  });

  test("leaves out a group that is corrected to no title", async () => {
    const jobId = await uploadFile(user, HISTORY);
    const group = await readFirstGroup(jobId, "matched");

    await confirmJob(user, jobId, { corrections: [{ groupId: group.id, titleId: null }] });

    expect(await readEntries(user)).toEqual([]);
  });

  test("refuses a correction to a title that is not in the catalog", async () => {
    const corrections = [{ groupId: "group", titleId: "tvm:999999999" }];

    await expect(importFile(user, HISTORY, { corrections })).rejects.toMatchObject({
      code: "title-not-found",
    });
  });
});

describe("undo", () => {
  test("removes the job's documents and no others", async () => {
    await importFile(user, ["Title,Date", "Heat,2020-05-17"]);
    const jobId = await importFile(user, HISTORY);

    await callHandler(undoImport, { user, input: { jobId } });

    expect(await readEntries(user)).toMatchObject([{ watchedAt: "2020-05-17" }]);
    expect(await readReviews(user)).toEqual([]);
  });

  test("empties an imported watchlist", async () => {
    const jobId = await importFile(user, WATCHLIST);

    await callHandler(undoImport, { user, input: { jobId } });

    expect(await readAdminDocument(`lists/${user.uid}_want`)).toMatchObject({ itemCount: 0 });
  });

  test("keeps a review that the user has edited since", async () => {
    const jobId = await importFile(user, HISTORY);
    await applyMutations(user, [OWN_REVIEW]);

    await callHandler(undoImport, { user, input: { jobId } });

    expect(await readReviews(user)).toMatchObject([{ text: "Mine" }]);
  });

  test("writes a tombstone for each deleted document", async () => {
    const jobId = await importFile(user, HISTORY);

    await callHandler(undoImport, { user, input: { jobId } });

    expect(await readAdminCollection(`users/${user.uid}/tombstones`)).toHaveLength(2);
  });
});

test.each(Object.entries({ answerImport, discardImport, resumeImport, undoImport }))(
  "%s refuses another user's job",
  async (_, handler) => {
    const jobId = await uploadFile(await createServerUser(), HISTORY);

    const request = callHandler(handler, { user, input: { jobId } });

    await expect(request).rejects.toMatchObject({ code: "import-job-not-found" });
  },
);

test("startImport refuses the id of another user's job", async () => {
  const jobId = await uploadFile(await createServerUser(), HISTORY);

  await expect(uploadFile(user, WATCHLIST, { jobId })).rejects.toMatchObject({
    code: "import-job-not-found",
  });
});
