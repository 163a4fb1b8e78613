import { loadShowCast } from "../../../functions/catalog/loadShowCast.js";
import { createTestUser } from "../../support";
import { createCatalogContext, simulateOutage } from "../../support/catalog.js";
import { createShow } from "../../support/titles.js";

const show = createShow("Dark", 2017, { cast: null });
const titles = { cachedTitles: [show], providerTitles: [{ ...show, cast: ["Lisa Vicari"] }] };
const request = { input: { titleId: show.id } };

async function readCast({ catalog }) {
  return (await catalog.getTitles([show.id])).get(show.id).cast;
}

test("stores the cast that TVmaze returns", async () => {
  const context = await createCatalogContext(titles);

  await loadShowCast(context, request);

  expect(await readCast(context)).toEqual(["Lisa Vicari"]);
});

test("asks TVmaze once for a show", async () => {
  const context = await createCatalogContext(titles);
  const getShowWithCast = jest.spyOn(context.catalogProviders.tvmaze, "getShowWithCast");

  await loadShowCast(context, request);
  await loadShowCast(context, request);

  expect(getShowWithCast).toHaveBeenCalledTimes(1);
});

test("leaves the cast unloaded after an outage", async () => {
  const context = await createCatalogContext(titles);
  simulateOutage(context.catalogProviders.tvmaze, "getShowWithCast");

  await expect(loadShowCast(context, request)).rejects.toMatchObject({
    code: "provider-unavailable",
  });

  expect(await readCast(context)).toBeNull();
});

test.each([
  ["tvm:999999999", "title-not-found"],
  ["169", "invalid-input"],
])("the callable refuses titleId %s with %s", async (titleId, code) => {
  const user = await createTestUser();

  await expect(user.call("loadShowCast", { titleId })).rejects.toMatchObject({ code });
});
