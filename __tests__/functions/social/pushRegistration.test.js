import { createFakePushService } from "../../../dev/fakes/push.js";
import { requestPushPermission } from "../../../store/push.js";
import { signOutUser } from "../../../store/session.js";
import { createTestUser, readAdminCollection } from "../../support";
import { createTestDevice } from "../../support/createTestDevice.js";

/** Returns a device on which the user has given permission as their answer. */
async function createPromptedDevice(permission) {
  const user = await createTestUser();
  const push = createFakePushService({ permission, token: `token-${user.uid}` });
  const { store } = await createTestDevice({ user, push });
  await store.dispatch(requestPushPermission());
  return { store, push, readTokens: () => readAdminCollection("pushTokens", { userId: user.uid }) };
}

test.each([
  [1, "granted"],
  [0, "denied"],
])("registers %i tokens when permission is %s", async (expectedCount, permission) => {
  const { readTokens } = await createPromptedDevice(permission);

  expect(await readTokens()).toHaveLength(expectedCount);
});

test("does not ask again after a denial", async () => {
  const { store, push } = await createPromptedDevice("denied");

  await store.dispatch(requestPushPermission());

  expect(push.permissionRequests).toHaveLength(1);
});

test("unregisters the token at sign-out", async () => {
  const { store, readTokens } = await createPromptedDevice("granted");

  await store.dispatch(signOutUser());

  expect(await readTokens()).toEqual([]);
});
