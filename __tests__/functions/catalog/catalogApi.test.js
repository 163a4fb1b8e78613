import { randomInt } from "node:crypto";
import { readCachedValue } from "../../../services/cache";
import { catalogApi } from "../../../store/catalogApi";
import { adminFirestore, createTestUser, readAdminDocument, waitUntil } from "../../support";
import { createTestDevice } from "../../support/createTestDevice";
import { HEAT_ID } from "../../support/library";
import { createShow } from "../../support/titles";

function getTitle(device, titleId) {
  return device.store.dispatch(catalogApi.endpoints.getTitle.initiate(titleId));
}

test("serves a title that was opened before after an offline restart", async () => {
  const device = await createTestDevice({ user: await createTestUser() });
  await getTitle(device, HEAT_ID);
  await waitUntil(() => readCachedValue(device.services.database, `title/${HEAT_ID}`));

  await device.setOnline(false);
  await device.restart();

  expect((await getTitle(device, HEAT_ID)).data.directors).toEqual(["Michael Mann"]);
});

test("reports title-not-found for an unknown id", async () => {
  const device = await createTestDevice({ user: await createTestUser() });

  expect((await getTitle(device, "tvm:999999999")).error.code).toBe("title-not-found");
});

test("has the server load the cast of a show that lacks it", async () => {
  // A cachedAt of 0 keeps the show out of the index that other tests share.
  const show = createShow("Dark", 2017, { id: `tvm:${randomInt(1e9, 1e10)}`, cachedAt: 0 });
  await adminFirestore.doc(`titles/${show.id}`).set(show);
  const device = await createTestDevice({ user: await createTestUser() });

  await getTitle(device, show.id);

  const cast = await waitUntil(async () => (await readAdminDocument(`titles/${show.id}`)).cast);
  expect(cast).toEqual([]);
});
