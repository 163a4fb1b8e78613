import { subscribeToAccount, subscribeToUserId } from "../../../services/account";
import {
  accountLoadRetried,
  selectClientId,
  selectSessionStatus,
} from "../../../store/accountSlice";
import { readCachedValue } from "../../../services/cache";
import { createTestUser, waitUntil } from "../../support";
import { createTestDevice } from "../../support/createTestDevice";

jest.mock("../../../services/account", () => {
  const account = jest.requireActual("../../../services/account");
  return {
    ...account,
    subscribeToAccount: jest.fn(account.subscribeToAccount),
    subscribeToUserId: jest.fn(account.subscribeToUserId),
  };
});

let user;
let device;

beforeEach(async () => {
  user = await createTestUser();
  device = await createTestDevice({ user });
});

describe("while Auth has not yet reported the stored user", () => {
  let reportUserId;

  beforeEach(async () => {
    await waitUntil(() => readCachedValue(device.services.database, "account"));
    subscribeToUserId.mockImplementationOnce((_firebase, onChange) => {
      reportUserId = onChange;
      return jest.fn();
    });
    await device.restart();
  });

  test("starts the session of the local data's owner", () => {
    expect(selectSessionStatus(device.store.getState())).toBe("ready");
  });

  test("keeps that session when Auth confirms the user", () => {
    reportUserId(user.uid);

    expect(selectSessionStatus(device.store.getState())).toBe("ready");
  });

  test("ends that session when Auth reports no user", () => {
    reportUserId(null);

    expect(selectSessionStatus(device.store.getState())).toBe("signedOut");
  });
});

test("listens to the account again on a retry", () => {
  subscribeToAccount.mockClear();

  device.store.dispatch(accountLoadRetried());

  expect(subscribeToAccount).toHaveBeenCalledTimes(1);
});

test("keeps the clientId across a restart", async () => {
  const clientId = selectClientId(device.store.getState());

  await device.restart();

  expect(selectClientId(device.store.getState())).toBe(clientId);
});

test("replaces the clientId of a database that was restored from a backup", async () => {
  const clientId = selectClientId(device.store.getState());
  await device.services.preferences.removeItem("clientId");

  await device.restart();

  expect(selectClientId(device.store.getState())).not.toBe(clientId);
});
