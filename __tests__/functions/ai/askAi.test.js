import { GENRES } from "@backrow/domain/genres";
import { loadDevCatalog } from "../../../dev/seed/loadCatalog";
import { adminFirestore, createTestUser, readAdminCollection } from "../../support";
import {
  createCandidate,
  createStubLanguageModel,
  grantAiConsent,
  sendPrompt,
} from "../../support/ai";
import { ALIEN_ID, HEAT_ID, applyMutations, createServerUser } from "../../support/library";

const ALIEN = createCandidate("Alien", 1979);
const HEAT = createCandidate("Heat", 1995);
const JAWS = createCandidate("Jaws", 1975);
const INCEPTION = createCandidate("Inception", 2010);

let user;

beforeEach(async () => {
  user = await grantAiConsent(await createServerUser());
});

async function getPickNames(candidates) {
  const { picks } = await sendPrompt(user, { languageModel: createStubLanguageModel(candidates) });
  return picks.map(({ title }) => title.name);
}

async function getModelRequest(prompt) {
  const languageModel = createStubLanguageModel([HEAT]);
  await sendPrompt(user, { prompt, languageModel });
  return languageModel.recommendTitles.mock.calls[0][0];
}

/** Logs 31 titles on January 1 to 31, and returns them in that order. */
async function addJanuaryEntries() {
  const titles = loadDevCatalog()
    .titles.filter(({ id }) => id !== ALIEN_ID && id !== HEAT_ID)
    .slice(0, 31);
  await applyMutations(
    user,
    titles.map(({ id }, index) => ({
      type: "addWatchEntry",
      titleId: id,
      watchedAt: `2025-01-${String(index + 1).padStart(2, "0")}`,
    })),
  );
  return titles;
}

describe("the request to the model", () => {
  test("holds the prompt and the taste, and nothing that identifies the user", async () => {
    expect(await getModelRequest("a slow burn")).toEqual({
      prompt: "a slow burn",
      candidateCount: 8,
      taste: { genreWeights: { Drama: 3 }, watchedTitles: [], favoriteTitles: [] },
    });
  });

  test("holds the 8 highest genre weights", async () => {
    const genreWeights = Object.fromEntries(GENRES.map((genre, index) => [genre, index]));
    await adminFirestore.doc(`tasteProfiles/${user.uid}`).update({ genreWeights });

    const { taste } = await getModelRequest();

    expect(Object.values(taste.genreWeights)).toEqual([19, 18, 17, 16, 15, 14, 13, 12]);
  });

  test("holds the last 30 watched titles, newest first", async () => {
    const titles = await addJanuaryEntries();

    const { taste } = await getModelRequest();

    const expectedTitles = titles.slice(1).map(({ name, year }) => ({ name, year }));
    expect(taste.watchedTitles).toEqual(expectedTitles.reverse());
  });

  test("holds the favorites", async () => {
    await applyMutations(user, [
      { type: "addListItem", listId: `${user.uid}_favorites`, titleId: ALIEN_ID },
    ]);

    const { taste } = await getModelRequest();

    expect(taste.favoriteTitles).toEqual([{ name: "Alien", year: 1979 }]);
  });

  test("is not sent without consent", async () => {
    const languageModel = createStubLanguageModel();

    const request = sendPrompt(await createServerUser(), { languageModel });

    await expect(request).rejects.toMatchObject({ code: "ai-consent-required" });
    expect(languageModel.recommendTitles).not.toHaveBeenCalled();
  });
});

describe("the picks", () => {
  test("are the first three candidates", async () => {
    expect(await getPickNames([JAWS, ALIEN, HEAT, INCEPTION])).toEqual(["Jaws", "Alien", "Heat"]);
  });

  test("replace an invented title with a spare candidate", async () => {
    const inventedTitle = createCandidate("The Lantern Auditor", 2019);

    expect(await getPickNames([inventedTitle, JAWS, ALIEN, HEAT])).toEqual([
      "Jaws",
      "Alien",
      "Heat",
    ]);
  });

  test("leave out a known name with another film's year", async () => {
    expect(await getPickNames([createCandidate("Heat", 1972), JAWS])).toEqual(["Jaws"]);
  });

  test("hold a repeated title once", async () => {
    expect(await getPickNames([ALIEN, createCandidate("ALIEN", 1979)])).toEqual(["Alien"]);
  });

  test("leave out a title watched before the last 30", async () => {
    await applyMutations(user, [
      { type: "addWatchEntry", titleId: ALIEN_ID, watchedAt: "2001-05-05" },
    ]);
    await addJanuaryEntries();

    expect(await getPickNames([ALIEN, HEAT])).toEqual(["Heat"]);
  });

  test("leave out a favorite", async () => {
    await applyMutations(user, [
      { type: "addListItem", listId: `${user.uid}_favorites`, titleId: ALIEN_ID },
    ]);

    expect(await getPickNames([ALIEN, HEAT])).toEqual(["Heat"]);
  });

  test("leave out a reviewed title", async () => {
    await applyMutations(user, [
      { type: "saveReview", titleId: ALIEN_ID, stars: 4, text: "", hasSpoiler: false },
    ]);

    expect(await getPickNames([ALIEN, HEAT])).toEqual(["Heat"]);
  });

  test("are stored with their prompt and reasons", async () => {
    await sendPrompt(user, { prompt: "a heist", languageModel: createStubLanguageModel([HEAT]) });

    expect(await readAdminCollection("aiRequests", { userId: user.uid })).toMatchObject([
      {
        prompt: "a heist",
        resultTitleIds: [HEAT_ID],
        picks: [{ title: { id: HEAT_ID }, reason: HEAT.reason }],
      },
    ]);
  });
});

test.each([2, 301])("refuses a prompt of %i characters", async (length) => {
  const { call } = await createTestUser();

  const request = call("askAi", { prompt: "x".repeat(length), requestId: "first" });

  await expect(request).rejects.toMatchObject({ code: "invalid-input" });
});

test.each([3, 300])("answers a prompt of %i characters", async (length) => {
  const { call } = await grantAiConsent(await createTestUser());

  const { picks } = await call("askAi", { prompt: "x".repeat(length), requestId: "first" });

  expect(picks).toHaveLength(3);
});
