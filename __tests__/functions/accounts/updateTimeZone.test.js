import { createTestUser, readAdminDocument } from "../../support";

test("stores a new time zone", async () => {
  const user = await createTestUser();

  await user.call("updateTimeZone", { timeZone: "Asia/Tokyo" });

  expect(await readAdminDocument(`users/${user.uid}`)).toMatchObject({ timeZone: "Asia/Tokyo" });
});

test("refuses an unknown time zone", async () => {
  const user = await createTestUser();

  const request = user.call("updateTimeZone", { timeZone: "Mars/Olympus" });

  await expect(request).rejects.toMatchObject({ code: "invalid-input" });
});

test("refuses a user who has not onboarded", async () => {
  const user = await createTestUser({ isOnboarded: false });

  const request = user.call("updateTimeZone", { timeZone: "Asia/Tokyo" });

  await expect(request).rejects.toMatchObject({ code: "account-not-found" });
});
