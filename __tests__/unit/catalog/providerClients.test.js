import { once } from "node:events";
import { createServer } from "node:http";
import { createOmdbClient } from "../../../functions/catalog/providers/omdbClient.js";
import { ProviderError } from "../../../functions/catalog/providers/ProviderError.js";
import { createTvmazeClient } from "../../../functions/catalog/providers/tvmazeClient.js";
import { addCleanup } from "../../support/cleanup.js";
import { allowConsoleMessage } from "../../support/console.js";

const API_KEY = "test-key";
const MOVIE = { Response: "True", Type: "movie", imdbID: "tt0113277", Title: "Heat", Year: "1995" };
const SHOW = { id: 169, name: "Breaking Bad", genres: [], premiered: "2008-01-20" };

/** Starts a server that sends responses in order and repeats the last. Returns client options. */
async function startServer(...responses) {
  const requests = [];
  const server = createServer((request, response) => {
    const {
      status = 200,
      headers,
      json,
      text,
      isStalled,
    } = responses[requests.length] ?? responses.at(-1);
    requests.push({ url: request.url, headers: request.headers, receivedAt: performance.now() });
    response.writeHead(status, headers).write(text ?? JSON.stringify(json) ?? "");
    if (!isStalled) response.end();
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  addCleanup(() => server.close().closeAllConnections());
  const options = { baseUrl: `http://127.0.0.1:${server.address().port}`, retryDelayMs: 1 };
  return {
    requests,
    options,
    omdb: createOmdbClient({ ...options, apiKey: API_KEY }),
    tvmaze: createTvmazeClient(options),
  };
}

beforeEach(() => allowConsoleMessage(/OMDb|TVmaze/));

describe("OMDb client", () => {
  test("maps the record of an IMDb id", async () => {
    const { omdb } = await startServer({ json: MOVIE });

    expect(await omdb.getMovie("tt0113277")).toMatchObject({ id: "omdb:tt0113277", name: "Heat" });
  });

  test.each([
    [1995, "/?apikey=test-key&t=Heat&type=movie&y=1995"],
    [null, "/?apikey=test-key&t=Heat&type=movie"],
  ])("requests a name with year %s as %s", async (year, expectedUrl) => {
    const { omdb, requests } = await startServer({ json: MOVIE });

    await omdb.findMovie("Heat", year);

    expect(requests[0].url).toBe(expectedUrl);
  });

  test("returns the ids of a search page", async () => {
    const { omdb } = await startServer({ json: { Response: "True", Search: [MOVIE] } });

    expect(await omdb.searchImdbIds("heat")).toEqual(["tt0113277"]);
  });

  test.each(["Movie not found!", "Incorrect IMDb ID."])("returns null for %s", async (message) => {
    const { omdb } = await startServer({ json: { Response: "False", Error: message } });

    expect(await omdb.getMovie("tt1")).toBeNull();
  });

  test("returns no ids for a search with too many results", async () => {
    const { omdb } = await startServer({ json: { Response: "False", Error: "Too many results." } });

    expect(await omdb.searchImdbIds("the")).toEqual([]);
  });

  test.each([
    ["an unknown error in HTTP 200", { json: { Response: "False", Error: "Error getting data." } }],
    ["an invalid key", { status: 401, json: { Response: "False", Error: "Invalid API key!" } }],
    ["a body that is not JSON", { text: "<html>" }],
    ["HTTP 404", { status: 404 }],
    ["a persistent HTTP 503", { status: 503 }],
  ])("throws ProviderError for %s", async (_, response) => {
    const { omdb } = await startServer(response);

    await expect(omdb.getMovie("tt1")).rejects.toThrow(ProviderError);
  });

  test.each([
    [{ json: { Response: "False", Error: "Error getting data." } }, false],
    [{ text: '{"Plot":"\\x"}' }, false],
    [{ status: 503 }, true],
  ])("reports %j with isOutage %s", async (response, isOutage) => {
    const { omdb } = await startServer(response);

    await expect(omdb.getMovie("tt1")).rejects.toMatchObject({ isOutage });
  });

  test("reports an exhausted quota without a retry", async () => {
    const json = { Response: "False", Error: "Request limit reached!" };
    const { omdb, requests } = await startServer({ status: 401, json });

    await expect(omdb.getMovie("tt1")).rejects.toThrow("Request limit reached!");
    expect(requests).toHaveLength(1);
  });

  test("keeps the API key out of error messages", async () => {
    const { omdb } = await startServer({ status: 500 });

    const error = await omdb.getMovie("tt1").catch((reason) => reason);

    expect(error.stack).not.toContain(API_KEY);
  });

  test("times out on a response whose body stalls", async () => {
    const { options } = await startServer({ text: "{", isStalled: true });
    const omdb = createOmdbClient({ ...options, apiKey: API_KEY, timeoutMs: 200 });

    await expect(omdb.getMovie("tt1")).rejects.toThrow(ProviderError);
  });
});

describe("TVmaze client", () => {
  test("follows the redirect of an IMDb lookup", async () => {
    const redirect = { status: 301, headers: { Location: "/shows/169" } };
    const { tvmaze } = await startServer(redirect, { json: SHOW });

    expect(await tvmaze.findShowByImdbId("tt0903747")).toMatchObject({ id: "tvm:169" });
  });

  test.each(["", '{"name":"Not Found"}'])("returns null for a 404 with body %j", async (text) => {
    const { tvmaze } = await startServer({ status: 404, text });

    expect(await tvmaze.findShowByImdbId("tt1")).toBeNull();
  });

  test("maps search results", async () => {
    const { tvmaze } = await startServer({ json: [{ score: 0.9, show: SHOW }] });

    expect(await tvmaze.searchShows("breaking")).toMatchObject([{ id: "tvm:169" }]);
  });

  test("succeeds on a retry after 429", async () => {
    const { tvmaze } = await startServer({ status: 429 }, { json: SHOW });

    expect(await tvmaze.getShowWithCast(169)).toMatchObject({ id: "tvm:169" });
  });

  test("doubles the delay after a second 429", async () => {
    const { options, requests } = await startServer({ status: 429 }, { status: 429 }, { json: [] });

    await createTvmazeClient({ ...options, retryDelayMs: 50 }).getShowPage(0);

    expect(requests[2].receivedAt - requests[1].receivedAt).toBeGreaterThan(95);
  });

  test.each([
    ["an empty page", { json: [] }, []],
    ["the 404 after the last page", { status: 404 }, null],
  ])("distinguishes %s", async (_, response, expected) => {
    const { tvmaze } = await startServer(response);

    expect(await tvmaze.getShowPage(7)).toEqual(expected);
  });

  test("sends a descriptive User-Agent", async () => {
    const { tvmaze, requests } = await startServer({ json: [] });

    await tvmaze.getShowPage(0);

    expect(requests[0].headers["user-agent"]).toMatch(/^Backrow/);
  });
});
