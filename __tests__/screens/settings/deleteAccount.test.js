import { fireEvent } from "@testing-library/react-native";
import { createFakeSignInProviders } from "../../../dev/fakes/signInProviders";
import { adminAuth, createTestUser, readAdminDocument } from "../../support";
import { pressButton } from "../../support/pressButton";
import { renderApp } from "../../support/renderApp";

const PATH = "settings/delete-account";
const DELETED_MESSAGE = "Your account has been deleted";

async function submitPassword(app, password, buttonName = "Delete my account") {
  const button = await app.findByRole("button", { name: buttonName });
  fireEvent.changeText(app.getByLabelText("Confirm with your password"), password);
  fireEvent.press(button);
}

async function hasAuthUser({ uid }) {
  return (await adminAuth.getUsers([{ uid }])).users.length > 0;
}

/** Returns a user linked to the identity that the fake provider returns for the subject `uid`. */
async function createProviderUser(method) {
  const user = await createTestUser();
  const providerToLink = { providerId: `${method}.com`, uid: `${method}-${user.uid}` };
  await adminAuth.updateUser(user.uid, { providerToLink });
  return user;
}

async function confirmWithProvider(user, errorCode) {
  const signInProviders = createFakeSignInProviders({ subject: user.uid, errorCode });
  const app = await renderApp({ user, path: PATH, signInProviders });
  await pressButton(app, "Delete my account");
  return app;
}

test("the right password deletes the account", async () => {
  const user = await createTestUser();
  const app = await renderApp({ user, path: PATH });

  await submitPassword(app, user.password);

  await app.findByText(DELETED_MESSAGE);
  expect(await readAdminDocument(`profiles/${user.uid}`)).toBeNull();
  expect(await hasAuthUser(user)).toBe(false);
});

test("an account without a profile is deleted from onboarding", async () => {
  const user = await createTestUser({ isOnboarded: false });
  const app = await renderApp({ user });
  await pressButton(app, "Delete this account");

  await submitPassword(app, user.password);

  await app.findByText(DELETED_MESSAGE);
  expect(await hasAuthUser(user)).toBe(false);
});

test("deletion leaves nothing in the phone's database", async () => {
  const user = await createTestUser();
  const app = await renderApp({ user, path: PATH });

  await submitPassword(app, user.password);

  await app.findByText(DELETED_MESSAGE);
  const rows = await app.services.database.readRows(
    "SELECT key FROM cache UNION SELECT path FROM documents",
  );
  expect(rows).toEqual([]);
});

test("a wrong password deletes nothing", async () => {
  const user = await createTestUser();
  const app = await renderApp({ user, path: PATH });

  await submitPassword(app, "not-the-password");

  await app.findByText("That password isn't right.");
  expect(await readAdminDocument(`users/${user.uid}`)).not.toBeNull();
});

test.each(["apple", "google"])(
  "a user of %s sign-in confirms with that provider",
  async (method) => {
    const user = await createProviderUser(method);

    const app = await confirmWithProvider(user);

    await app.findByText(DELETED_MESSAGE);
    expect(await hasAuthUser(user)).toBe(false);
  },
);

test("deletion revokes the Apple authorization", async () => {
  const user = await createProviderUser("apple");

  const app = await confirmWithProvider(user);

  await app.findByText(DELETED_MESSAGE);
  expect(app.services.signInProviders.revokedCodes).toEqual([`code-${user.uid}`]);
});

test("a refused provider sign-in deletes nothing", async () => {
  const user = await createProviderUser("google");

  const app = await confirmWithProvider(user, "provider-refused");

  await app.findByText(/sign-in didn't go through/);
  expect(await readAdminDocument(`users/${user.uid}`)).not.toBeNull();
});

test("a deletion whose response was lost finishes after a restart", async () => {
  const user = await createTestUser();
  const app = await renderApp({ user, path: PATH });
  app.setFaults("deleteAccountData", ["dropResponse"]);
  await submitPassword(app, user.password);
  await app.findByText("This account is being deleted");
  await app.restart();

  await submitPassword(app, user.password, "Finish deleting");

  await app.findByText(DELETED_MESSAGE);
  expect(await hasAuthUser(user)).toBe(false);
});

test("a second phone leaves the app when the account is deleted", async () => {
  const user = await createTestUser();
  const app = await renderApp({ user, path: "settings" });
  await app.findByRole("header", { name: "Settings" });

  await user.call("deleteAccountData");

  expect(await app.findByText("This account is being deleted")).toBeOnTheScreen();
});
