import { getTitleSummary } from "@backrow/domain/titles";
import { range } from "es-toolkit";
import { searchTitles } from "../../../functions/catalog/search/searchTitles.js";
import { createTestClient, createTestUser } from "../../support";
import { createCatalogContext, simulateOutage } from "../../support/catalog.js";
import { createMovie, createShow } from "../../support/titles.js";

const movie = createMovie("Fargo", 1996, { popularity: 900 });
const show = createShow("Fargo", 2014, { popularity: 100 });

function searchWithProviders(context, query) {
  return searchTitles(context, { userId: "ana", input: { query, includeProviders: true } });
}

describe("the callable", () => {
  test("finds a misspelled title", async () => {
    const user = await createTestUser();

    const { titles } = await user.call("searchTitles", { query: "braking bad" });

    expect(titles[0].name).toBe("Breaking Bad");
  });

  test.each([{ query: "x".repeat(101) }, { query: 7 }, {}])(
    "refuses the input %j",
    async (input) => {
      const user = await createTestUser();

      await expect(user.call("searchTitles", input)).rejects.toMatchObject({
        code: "invalid-input",
        details: { field: "query" },
      });
    },
  );

  test("refuses a signed-out caller", async () => {
    const call = createTestClient().call("searchTitles", { query: "heat" });

    await expect(call).rejects.toMatchObject({ code: "unauthenticated" });
  });
});

test.each([
  ["farg", "optional"],
  ["casablanca", "recommended"],
  ["zz", "unsupported"],
])("reports for %j that a provider search is %s", async (query, expectedStatus) => {
  const context = await createCatalogContext({ cachedTitles: [movie] });

  const { providerStatus } = await searchTitles(context, { userId: "ana", input: { query } });

  expect(providerStatus).toBe(expectedStatus);
});

test("returns popular movies and shows for an empty query", async () => {
  const context = await createCatalogContext({ cachedTitles: [movie, show] });

  const { titles } = await searchTitles(context, { userId: "ana", input: { query: "" } });

  expect(titles).toEqual([movie, show].map(getTitleSummary));
});

test("adds the movies and shows that the providers find", async () => {
  const context = await createCatalogContext({ providerTitles: [movie, show] });

  expect(await searchWithProviders(context, "fargo")).toEqual({
    titles: [movie, show].map(getTitleSummary),
    providerStatus: "complete",
  });
});

test("answers a repeated provider search from the cache", async () => {
  const context = await createCatalogContext({ providerTitles: [movie] });
  const searchImdbIds = jest.spyOn(context.catalogProviders.omdb, "searchImdbIds");

  await searchWithProviders(context, "fargo");
  await searchWithProviders(context, "Fargo!");

  expect(searchImdbIds).toHaveBeenCalledTimes(1);
});

test("fetches at most four new movies for one search", async () => {
  const providerTitles = range(10).map((number) => createMovie(`Rocky ${number}`));
  const context = await createCatalogContext({ providerTitles });

  expect((await searchWithProviders(context, "rocky")).titles).toHaveLength(4);
});

test("returns cached titles as incomplete during an outage", async () => {
  const context = await createCatalogContext({ cachedTitles: [movie] });
  simulateOutage(context.catalogProviders.omdb, "searchImdbIds");

  expect(await searchWithProviders(context, "fargo")).toEqual({
    titles: [getTitleSummary(movie)],
    providerStatus: "incomplete",
  });
});
