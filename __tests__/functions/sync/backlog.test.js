import { MAX_SYNC_BATCH_SIZE } from "@backrow/domain/mutations/schema";
import { range } from "es-toolkit";
import { resetTaste } from "../../../store/libraryActions";
import { createTestUser, waitUntil } from "../../support";
import { createTestDevice } from "../../support/createTestDevice";
import { ALIEN_ID, createCustomList } from "../../support/library";
import { readLocalTitleIds } from "../../support/sync";

test.each([
  ["has drained", []],
  ["cannot be sent", Array(100).fill("serverError")],
])("another device's edit arrives when a backlog %s", async (_, faults) => {
  const user = await createTestUser();
  const device = await createTestDevice({ user });
  await device.setOnline(false);
  await Promise.all(range(MAX_SYNC_BATCH_SIZE + 1).map(() => device.store.dispatch(resetTaste())));
  const listId = await createCustomList(user, { titleIds: [ALIEN_ID] });
  device.setFaults("syncMutations", faults);

  await device.setOnline(true);
  await waitUntil(async () => (await readLocalTitleIds(device, listId)).length > 0);

  expect(await readLocalTitleIds(device, listId)).toEqual([ALIEN_ID]);
});
