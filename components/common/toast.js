import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { playHaptic } from "../../services/haptics";
import { getErrorMessage } from "../../translations/errorMessage";

const DEFAULT_DURATION_MS = 3500;

/** Shows toast in the topmost ToastHost until its `expiresAt`. */
export function presentToast(toast) {
  const remainingMs = toast.expiresAt - Date.now();
  if (remainingMs > 0) {
    Toast.show({ type: "card", props: { toast }, visibilityTime: remainingMs });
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

export function hideToast() {
  Toast.hide();
}
