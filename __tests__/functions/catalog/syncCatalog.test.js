import { millisecondsInDay } from "date-fns/constants";
import { range } from "es-toolkit";
import { MOVIE_IMDB_IDS } from "../../../functions/catalog/sync/movieImdbIds.js";
import { syncCatalog } from "../../../functions/catalog/sync/syncCatalog.js";
import { MOVIE_PASS_INTERVAL_MS, syncMovies } from "../../../functions/catalog/sync/syncMovies.js";
import { SHOW_PASS_INTERVAL_MS, syncShows } from "../../../functions/catalog/sync/syncShows.js";
import { createCatalogContext, simulateOutage } from "../../support/catalog.js";
import { createMovie, createShow } from "../../support/titles.js";

const deadline = Infinity;

test("one run fills an empty project's index with movies and shows", async () => {
  const movie = createMovie("Heat", 1995, { imdbId: MOVIE_IMDB_IDS[0] });
  const providerTitles = [movie, createShow("Dark")];
  const context = await createCatalogContext({ providerTitles, dailyRequestLimit: 10 });

  await syncCatalog(context);

  const { titles } = await context.catalog.getIndex();
  expect(titles.map((title) => title.name).sort()).toEqual(["Dark", "Heat"]);
});

describe("syncMovies", () => {
  const providerTitles = range(10).map((number) => createMovie(`Film ${number}`));
  const options = { imdbIds: providerTitles.map((movie) => movie.imdbId), deadline };

  test("stops at its share of the daily budget", async () => {
    const context = await createCatalogContext({ providerTitles, dailyRequestLimit: 10 });

    expect(await syncMovies(context, options)).toEqual({ savedCount: 6, isComplete: false });
  });

  test("fetches only the remaining movies on the next day", async () => {
    const context = await createCatalogContext({ providerTitles, dailyRequestLimit: 10 });
    await syncMovies(context, options);
    context.advanceClock(millisecondsInDay);

    expect(await syncMovies(context, options)).toEqual({ savedCount: 4, isComplete: true });
  });

  test("loses no movie to an outage", async () => {
    const context = await createCatalogContext({ providerTitles });
    const outage = simulateOutage(context.catalogProviders.omdb, "getMovie");
    await syncMovies(context, options);
    outage.mockRestore();

    expect((await syncMovies(context, options)).savedCount).toBe(10);
  });

  test.each([
    [MOVIE_PASS_INTERVAL_MS - 1, 0],
    [MOVIE_PASS_INTERVAL_MS, 10],
  ])("%i ms after a complete pass, refreshes %i movies", async (elapsedMs, expectedCount) => {
    const context = await createCatalogContext({ providerTitles });
    await syncMovies(context, options);
    context.advanceClock(elapsedMs);

    expect((await syncMovies(context, options)).savedCount).toBe(expectedCount);
  });
});

describe("syncShows", () => {
  test("continues past an empty page", async () => {
    const context = await createCatalogContext();
    jest
      .spyOn(context.catalogProviders.tvmaze, "getShowPage")
      .mockResolvedValueOnce([])
      .mockResolvedValueOnce([createShow("Dark")]);

    expect(await syncShows(context, { deadline })).toEqual({ savedCount: 1, isComplete: true });
  });

  test("resumes at the page that failed", async () => {
    const context = await createCatalogContext();
    const getShowPage = simulateOutage(context.catalogProviders.tvmaze, "getShowPage");
    getShowPage.mockResolvedValueOnce([]);
    await syncShows(context, { deadline });

    await syncShows(context, { deadline });

    expect(getShowPage.mock.calls).toEqual([[0], [1], [1]]);
  });

  test("stops at the deadline", async () => {
    const context = await createCatalogContext({ providerTitles: [createShow("Dark")] });

    const result = await syncShows(context, { deadline: context.getNow() });

    expect(result).toEqual({ savedCount: 0, isComplete: false });
  });

  test("skips an obscure show", async () => {
    const providerTitles = [createShow("Local News", 2000, { popularity: 100 })];
    const context = await createCatalogContext({ providerTitles });

    expect((await syncShows(context, { deadline })).savedCount).toBe(0);
  });

  test.each([
    [SHOW_PASS_INTERVAL_MS - 1, 0],
    [SHOW_PASS_INTERVAL_MS, 1],
  ])("%i ms after a complete pass, refreshes %i shows", async (elapsedMs, expectedCount) => {
    const context = await createCatalogContext({ providerTitles: [createShow("Dark")] });
    await syncShows(context, { deadline });
    context.advanceClock(elapsedMs);

    expect((await syncShows(context, { deadline })).savedCount).toBe(expectedCount);
  });
});
