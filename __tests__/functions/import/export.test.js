import { parse } from "csv-parse/sync";
import { pick } from "es-toolkit";
import { exportData } from "../../../functions/import/export/exportData";
import { adminFirestore, callHandler } from "../../support";
import { importFile, readEntries, readReviews } from "../../support/imports";
import {
  HEAT_ID,
  JAWS_ID,
  applyMutations,
  createCustomList,
  createServerUser,
  readListTitleIds,
} from "../../support/library";

const FORMULA_REVIEW = '=1+1; "très" <b>tense</b>,\n\nthen calm 🎬';

let user;

function exportFile(kind, exportingUser = user) {
  return callHandler(exportData, { user: exportingUser, input: { kind } });
}

async function importIntoNewAccount(kind) {
  const { fileName, text } = await exportFile(kind);
  const newUser = await createServerUser();
  await importFile(newUser, Buffer.from(text), { fileName });
  return newUser;
}

function pickFields(documents, fields) {
  return documents.map((document) => pick(document, fields));
}

beforeAll(async () => {
  user = await createServerUser();
  await applyMutations(user, [
    { type: "addWatchEntry", titleId: HEAT_ID, watchedAt: "2020-05-17" },
    { type: "addWatchEntry", titleId: HEAT_ID, watchedAt: "2024-01-31" },
    { type: "addWatchEntry", titleId: "tvm:169", watchedAt: "2024-02-01" },
    { type: "saveReview", titleId: HEAT_ID, stars: 4.5, text: FORMULA_REVIEW, hasSpoiler: true },
    { type: "saveReview", titleId: JAWS_ID, stars: 0.5, text: "'-ish", hasSpoiler: false },
    { type: "addListItem", listId: `${user.uid}_want`, titleId: JAWS_ID },
  ]);
  await importFile(user, ["Title,Year,Date Rated,Rating", "Alien,1979,2021-10-31,5"]);
  await createCustomList(user, { name: "Heists", titleIds: [HEAT_ID] });
});

describe("the history CSV", () => {
  async function readRewatchRecord() {
    const records = parse((await exportFile("history")).text, { columns: true, bom: true });
    return records.find((record) => record.WatchedDate === "2024-01-31");
  }

  test("uses Letterboxd's column names", async () => {
    expect(await readRewatchRecord()).toMatchObject({
      Title: "Heat",
      Year: "1995",
      imdbID: "tt0113277",
      Rating: "4.5",
      Rewatch: "true",
    });
  });

  test("keeps a formula as text", async () => {
    expect((await readRewatchRecord()).Review).toBe(`'${FORMULA_REVIEW}`);
  });

  test("restores titles and dates in a new account", async () => {
    const fields = ["titleId", "watchedAt", "isDateExact"];

    const newUser = await importIntoNewAccount("history");

    expect(pickFields(await readEntries(newUser), fields)).toEqual(
      pickFields(await readEntries(user), fields),
    );
  });

  test("restores stars and review text in a new account", async () => {
    const fields = ["titleId", "stars", "text", "hasSpoiler"];

    const newUser = await importIntoNewAccount("history");

    expect(pickFields(await readReviews(newUser), fields)).toEqual(
      pickFields(await readReviews(user), fields),
    );
  });

  test("is refused for an empty library", async () => {
    await expect(exportFile("history", await createServerUser())).rejects.toMatchObject({
      code: "export-empty",
    });
  });
});

test("the watchlist CSV restores Want to Watch in a new account", async () => {
  const newUser = await importIntoNewAccount("watchlist");

  expect(await readListTitleIds(`${newUser.uid}_want`)).toEqual([JAWS_ID]);
});

test("the JSON file holds the profile, the library and each list's items", async () => {
  const { text } = await exportFile("account");

  expect(JSON.parse(text)).toMatchObject({
    profile: { username: user.username },
    watchEntries: expect.arrayContaining([expect.objectContaining({ watchedAt: "2020-05-17" })]),
    reviews: expect.arrayContaining([expect.objectContaining({ text: FORMULA_REVIEW })]),
    lists: expect.arrayContaining([
      expect.objectContaining({
        name: "Heists",
        items: [expect.objectContaining({ id: HEAT_ID })],
      }),
    ]),
  });
});

test("the JSON file holds purchases", async () => {
  await adminFirestore.collection("purchases").add({ userId: user.uid, productId: "yearly" });

  const { text } = await exportFile("account");

  expect(JSON.parse(text).purchases).toMatchObject([{ productId: "yearly" }]);
});

test("the JSON file lists a push device without its token", async () => {
  const { id } = await adminFirestore
    .collection("pushTokens")
    .add({ userId: user.uid, token: "a" });

  const { text } = await exportFile("account");

  expect(JSON.parse(text).pushDevices).toEqual([{ id, userId: user.uid }]);
});
