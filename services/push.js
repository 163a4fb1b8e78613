/**
 * The PushService of a build that has no push vendor; the inbox serves. A vendor's service implements:
 * - `requestPermission()`: resolves to "granted", "denied" or "unavailable".
 * - `getToken()`: resolves to the device's token, or null without permission. It never prompts.
 * - `onMessage(callback)`: calls back with `{ title, body, data, isOpened }` and returns an
 *   unsubscribe function. isOpened is true when the user tapped the notification, and false when it
 *   arrived with the app in the foreground.
 */
export const unavailablePushService = {
  async requestPermission() {
    return "unavailable";
  },
  async getToken() {
    return null;
  },
  onMessage() {
    return () => {};
  },
};
