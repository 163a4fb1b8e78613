import { millisecondsInDay } from "date-fns/constants";
import { range } from "es-toolkit";
import { LOOKUP_TTL_MS } from "../../../functions/catalog/lookupCache.js";
import {
  getImportConsumer,
  getUserConsumer,
  reserveOmdbRequests,
} from "../../../functions/catalog/omdbBudget.js";
import { ProviderError } from "../../../functions/catalog/providers/ProviderError.js";
import { createCatalogContext, simulateOutage } from "../../support/catalog.js";
import { createMovie, createShow } from "../../support/titles.js";

const heat = createMovie("Heat", 1995);
const alien = createMovie("Alien", 1979);
const dark = createShow("Dark", 2017);
const HEAT_QUERY = { name: "Heat", year: 1995 };
const ALIEN_QUERY = { name: "Alien", year: 1979 };

async function resolveTitle(context, query, options) {
  const [result] = await context.catalog.resolveTitles([query], { userId: "ana", ...options });
  return result;
}

test("asks no provider about a cached title", async () => {
  const context = await createCatalogContext({ cachedTitles: [heat] });
  const findMovie = jest.spyOn(context.catalogProviders.omdb, "findMovie");

  await resolveTitle(context, HEAT_QUERY);

  expect(findMovie).not.toHaveBeenCalled();
});

test.each([
  ["a movie by name and year", HEAT_QUERY, heat],
  ["a movie whose year is off by one", { name: "Heat", year: 1996 }, heat],
  ["a movie by IMDb id", { name: "Fuego contra fuego", imdbId: heat.imdbId }, heat],
  ["a show by IMDb id", { name: "Oscuro", imdbId: dark.imdbId }, dark],
  ["the show of an episode", { name: "Dark: Season 1: Secrets" }, dark],
])("finds %s at a provider", async (_, query, expectedTitle) => {
  const context = await createCatalogContext({ providerTitles: [heat, dark] });

  const result = await resolveTitle(context, query);

  expect(result).toMatchObject({ status: "matched", title: { id: expectedTitle.id } });
});

test("caches a title that a provider returned", async () => {
  const context = await createCatalogContext({ providerTitles: [heat] });

  await resolveTitle(context, HEAT_QUERY);

  expect((await context.catalog.getTitles([heat.id])).get(heat.id)).toMatchObject(heat);
});

test("prefers a provider's title of the right year to a cached one of another", async () => {
  const cachedTitles = [createMovie("Heat", 1986)];
  const context = await createCatalogContext({ cachedTitles, providerTitles: [heat] });

  expect((await resolveTitle(context, HEAT_QUERY)).title.id).toBe(heat.id);
});

test("prefers a provider's spin-off to its cached parent show", async () => {
  const spinOff = createShow("Dark: Origins", 2020);
  const context = await createCatalogContext({ cachedTitles: [dark], providerTitles: [spinOff] });

  const result = await resolveTitle(context, { name: "Dark: Origins: Season 1: Part 1: Pilot" });

  expect(result.title.id).toBe(spinOff.id);
});

test("continues past titles on which a provider always fails", async () => {
  const context = await createCatalogContext();
  jest.spyOn(context.catalogProviders.omdb, "findMovie").mockImplementation(async (name) => {
    if (name !== heat.name) throw new ProviderError("Error getting data.", { isOutage: false });
    return heat;
  });
  const queries = [...range(10).map((number) => ({ name: `Film ${number}` })), HEAT_QUERY];

  const results = await context.catalog.resolveTitles(queries, { userId: "ana" });

  expect(results.at(-1).status).toBe("matched");
});

test("sends one request for all episodes of a show", async () => {
  const context = await createCatalogContext({ providerTitles: [dark] });
  const searchShows = jest.spyOn(context.catalogProviders.tvmaze, "searchShows");
  const queries = range(10).map((number) => ({ name: `Dark: Season 1: Episode ${number}` }));

  await context.catalog.resolveTitles(queries, { userId: "ana" });

  expect(searchShows).toHaveBeenCalledTimes(1);
});

test("reports a title that no provider knows as unmatched", async () => {
  const context = await createCatalogContext();

  expect((await resolveTitle(context, HEAT_QUERY)).status).toBe("unmatched");
});

test.each([
  [LOOKUP_TTL_MS - 1, 0],
  [LOOKUP_TTL_MS, 1],
])("%i ms after a miss, repeats the request %i times", async (elapsedMs, expectedCount) => {
  const context = await createCatalogContext();
  await resolveTitle(context, { name: "Heat" });
  const findMovie = jest.spyOn(context.catalogProviders.omdb, "findMovie");
  context.advanceClock(elapsedMs);

  await resolveTitle(context, { name: "Heat" });

  expect(findMovie).toHaveBeenCalledTimes(expectedCount);
});

test("reports waiting when timeoutMs has passed", async () => {
  const context = await createCatalogContext({ providerTitles: [heat] });

  expect((await resolveTitle(context, HEAT_QUERY, { timeoutMs: 0 })).status).toBe("waiting");
});

describe("an outage", () => {
  test("leaves an uncached title waiting", async () => {
    const context = await createCatalogContext({ providerTitles: [heat] });
    simulateOutage(context.catalogProviders.omdb, "findMovie");

    expect((await resolveTitle(context, HEAT_QUERY)).status).toBe("waiting");
  });

  test("is not cached as a miss", async () => {
    const context = await createCatalogContext({ providerTitles: [heat] });
    const outage = simulateOutage(context.catalogProviders.omdb, "findMovie");
    await resolveTitle(context, HEAT_QUERY);
    outage.mockRestore();

    expect((await resolveTitle(context, HEAT_QUERY)).status).toBe("matched");
  });

  test("spends no budget on the requests that it cancels", async () => {
    const context = await createCatalogContext({ dailyRequestLimit: 1000 });
    const outage = simulateOutage(context.catalogProviders.omdb, "findMovie");
    const queries = range(100).map((number) => ({ name: `Film ${number}`, type: "movie" }));
    await context.catalog.resolveTitles(queries, { userId: "ana" });
    outage.mockRestore();

    expect(await reserveOmdbRequests(context, getUserConsumer("ana"), 90)).toBe(90);
  });
});

describe("the OMDb budget", () => {
  async function createContextWithSpentShare() {
    const providerTitles = [heat, alien];
    const context = await createCatalogContext({ providerTitles, dailyRequestLimit: 10 });
    await resolveTitle(context, HEAT_QUERY, { userId: "ana" });
    return context;
  }

  test("limits one user to a tenth", async () => {
    const context = await createContextWithSpentShare();

    expect((await resolveTitle(context, ALIEN_QUERY, { userId: "ana" })).status).toBe("waiting");
  });

  test("remains available to other users", async () => {
    const context = await createContextWithSpentShare();

    expect((await resolveTitle(context, ALIEN_QUERY, { userId: "ben" })).status).toBe("matched");
  });

  test("resets on the next day", async () => {
    const context = await createContextWithSpentShare();
    context.advanceClock(millisecondsInDay);

    expect((await resolveTitle(context, ALIEN_QUERY, { userId: "ana" })).status).toBe("matched");
  });

  test("keeps a fifth of a user's share from an import", async () => {
    const context = await createCatalogContext({ dailyRequestLimit: 1000 });
    await reserveOmdbRequests(context, getImportConsumer("ana"), 1000);

    expect(await reserveOmdbRequests(context, getUserConsumer("ana"), 1000)).toBe(20);
  });

  test("grants nothing once the total is spent", async () => {
    const context = await createCatalogContext({ dailyRequestLimit: 10 });
    await reserveOmdbRequests(context, { path: "catalogState/other", share: 1 }, 10);

    expect(await reserveOmdbRequests(context, getUserConsumer("ana"), 1)).toBe(0);
  });
});
