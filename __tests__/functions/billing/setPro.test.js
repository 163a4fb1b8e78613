import { millisecondsInDay } from "date-fns/constants";
import { readAdminDocument } from "../../support";
import { createServerUser } from "../../support/library";
import { runOperatorScript } from "../../support/runOperatorScript";

const runSetPro = (...args) => runOperatorScript("setPro", args);

test("grant without --days gives Pro with no expiry", async () => {
  const { uid, username } = await createServerUser();

  await runSetPro("grant", username);

  expect(await readAdminDocument(`users/${uid}`)).toMatchObject({
    isPro: true,
    proExpiresAt: null,
  });
});

test("grant with --days sets the expiry", async () => {
  const { uid, username } = await createServerUser();

  await runSetPro("grant", username, "--days", "30");

  const { proExpiresAt } = await readAdminDocument(`users/${uid}`);
  expect(Math.round((proExpiresAt - Date.now()) / millisecondsInDay)).toBe(30);
});

test("revoke ends Pro", async () => {
  const { uid, username } = await createServerUser({ isPro: true });

  await runSetPro("revoke", username);

  expect(await readAdminDocument(`users/${uid}`)).toMatchObject({
    isPro: false,
    proExpiresAt: null,
  });
});

test("names a username that does not exist", async () => {
  await expect(runSetPro("grant", "nobody_here")).rejects.toThrow(
    "usernames/nobody_here does not exist",
  );
});
