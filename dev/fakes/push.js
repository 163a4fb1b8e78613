/**
 * Returns a PushService that answers each permission request with `permission` and records it in
 * `permissionRequests`. `emitMessage(message)` delivers a scripted message.
 */
export function createFakePushService({ permission = "granted", token = "fake-push-token" } = {}) {
  const permissionRequests = [];
  const listeners = new Set();
  return {
    permissionRequests,
    async requestPermission() {
      permissionRequests.push(permission);
      return permission;
    },
    async getToken() {
      return permissionRequests.includes("granted") ? token : null;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitMessage(message) {
      listeners.forEach((listener) => listener(message));
    },
  };
}
