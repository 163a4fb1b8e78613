import {
  loadAvailabilityFile,
  parseAvailabilityFile,
} from "../../../functions/catalog/availability/availabilityFile.js";
import { AVAILABILITY_TTL_MS } from "../../../functions/catalog/availability/availabilityReader.js";
import { saveTitles } from "../../../functions/catalog/titleStore.js";
import { createCatalogContext } from "../../support/catalog.js";
import { createMovie, createShow } from "../../support/titles.js";

const heat = createMovie("Heat");
const alien = createMovie("Alien");
const huluShow = createShow("The Bear", 2022, { webChannel: { serviceId: "hulu", country: "US" } });
const cachedTitles = [heat, alien, huluShow];

const NETFLIX = { serviceId: "netflix", kind: "subscription" };
const HULU = { serviceId: "hulu", kind: "subscription" };

function createLine({ imdbId }, fields) {
  return JSON.stringify({
    imdbId,
    country: "US",
    ...NETFLIX,
    snapshotDate: "2027-01-02",
    ...fields,
  });
}

function loadLines(context, ...lines) {
  return loadAvailabilityFile(context, { text: lines.join("\r\n"), sourceName: "Test" });
}

async function getOffers({ catalog }, title, country = "US") {
  return (await catalog.getAvailability([title.id], country)).get(title.id);
}

test("groups a title's rows into one list of offers", async () => {
  const context = await createCatalogContext({ cachedTitles });

  await loadLines(context, createLine(heat), createLine(heat), createLine(heat, HULU));

  expect(await getOffers(context, heat)).toEqual([NETFLIX, HULU]);
});

test("removes a title that the country's new file omits", async () => {
  const context = await createCatalogContext({ cachedTitles });
  await loadLines(context, createLine(heat));

  await loadLines(context, createLine(alien));

  expect(await getOffers(context, heat)).toBeUndefined();
});

test("keeps the countries that a file does not name", async () => {
  const context = await createCatalogContext({ cachedTitles });
  await loadLines(context, createLine(heat, { country: "GB" }));

  await loadLines(context, createLine(alien, { country: "US" }));

  expect(await getOffers(context, heat, "GB")).toEqual([NETFLIX]);
});

test("counts the rows whose title is not cached", async () => {
  const context = await createCatalogContext({ cachedTitles });

  const result = await loadLines(context, createLine(heat), createLine({ imdbId: "tt1" }));

  expect(result).toEqual({ loadedRowCount: 1, unknownRowCount: 1 });
});

test.each([
  [createLine(heat, { serviceId: "flix" }), /Line 2: serviceId: .*received "flix"/],
  [createLine(heat, { country: "usa" }), /Line 2: country: .*received "usa"/],
  [createLine(heat, { snapshotDate: "2027-13-01" }), /Line 2: snapshotDate/],
  ["imdbId,country", /Line 2: .*JSON/],
])("names the line and the fault of %s", (line, expectedMessage) => {
  expect(() => parseAvailabilityFile(`${createLine(heat)}\n${line}`)).toThrow(expectedMessage);
});

test("loads nothing from a file with an invalid line", async () => {
  const context = await createCatalogContext({ cachedTitles });

  await expect(loadLines(context, createLine(heat), "{")).rejects.toThrow("Nothing was loaded");

  expect(await getOffers(context, heat)).toBeUndefined();
});

test("lists the titles in a service's subscription, without its rentals", async () => {
  const context = await createCatalogContext({ cachedTitles });
  await loadLines(context, createLine(heat), createLine(alien, { kind: "rent" }));

  expect([...(await context.catalog.getTitleIdsOnServices("US", ["netflix"]))]).toEqual([heat.id]);
});

test.each([
  [AVAILABILITY_TTL_MS - 1, undefined],
  [AVAILABILITY_TTL_MS, [NETFLIX]],
])("%i ms after caching a miss, returns the offers %j", async (elapsedMs, expectedOffers) => {
  const context = await createCatalogContext({ cachedTitles });
  await getOffers(context, heat);
  await loadLines(context, createLine(heat));

  context.advanceClock(elapsedMs);

  expect(await getOffers(context, heat)).toEqual(expectedOffers);
});

describe("a web channel", () => {
  test.each([
    ["US", [HULU]],
    ["GB", undefined],
  ])("of the US gives in %s the offers %j", async (country, expectedOffers) => {
    const context = await createCatalogContext({ cachedTitles });

    expect(await getOffers(context, huluShow, country)).toEqual(expectedOffers);
  });

  test("survives a file that omits its show", async () => {
    const context = await createCatalogContext({ cachedTitles });

    await loadLines(context, createLine(heat));

    expect(await getOffers(context, huluShow)).toEqual([HULU]);
  });

  test("does not replace the file's offers when its show is refreshed", async () => {
    const context = await createCatalogContext({ cachedTitles });
    await loadLines(context, createLine(huluShow));

    await saveTitles(context, [huluShow]);

    expect(await getOffers(context, huluShow)).toEqual([NETFLIX, HULU]);
  });
});
