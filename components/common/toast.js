import { pull } from "es-toolkit";
import { AccessibilityInfo } from "react-native";
import { playHaptic } from "../../services/haptics";
import { getErrorMessage } from "../../translations/errorMessage";

const DEFAULT_DURATION_MS = 3500;

/** The function that displays a toast in each mounted ToastHost, the topmost last. */
const hosts = [];

/** Makes `displayToast(toast)` the receiver of new toasts. Returns a function that removes it. */
export function addToastHost(displayToast) {
  hosts.push(displayToast);
  return () => pull(hosts, [displayToast]);
}

/** Shows toast in the topmost ToastHost until its `expiresAt`. */
export function presentToast(toast) {
  if (toast.expiresAt > Date.now()) {
    hosts.at(-1)?.(toast);
  }
}

/** options: `{ message, status, icon, color, actionLabel, onAction, durationMs }`. */
export function showToast({ status = "success", durationMs = DEFAULT_DURATION_MS, ...content }) {
  AccessibilityInfo.announceForAccessibility(content.message);
  presentToast({ ...content, status, durationMs, expiresAt: Date.now() + durationMs });
}

export function showErrorToast(error) {
  playHaptic("error");
  showToast({ status: "error", message: getErrorMessage(error) });
}
