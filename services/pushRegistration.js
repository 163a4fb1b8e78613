import { callFunction } from "./callFunction";

/** Permission belongs to the device, so this key survives a sign-out. */
const HAS_REQUESTED_KEY = "hasRequestedPushPermission";

/** Sign-out waits for the call, so a slow network must not hold it for long. */
const UNREGISTER_TIMEOUT_MS = 4000;

export async function registerDevice({ firebase, push }) {
  const token = await push.getToken();
  if (token) {
    await callFunction(firebase, "registerPushToken", { token });
  }
}

export async function unregisterDevice({ firebase, push }) {
  const token = await push.getToken();
  if (token) {
    await callFunction(
      firebase,
      "unregisterPushToken",
      { token },
      { timeout: UNREGISTER_TIMEOUT_MS },
    );
  }
}

/** Asks for permission unless the user has answered before, and registers the device if granted. */
export async function requestPermissionOnce({ firebase, push, preferences }) {
  if (await preferences.getItem(HAS_REQUESTED_KEY)) {
    return;
  }
  if ((await push.requestPermission()) !== "unavailable") {
    await preferences.setItem(HAS_REQUESTED_KEY, "true");
    await registerDevice({ firebase, push });
  }
}
