import { noop } from "es-toolkit";
import * as Haptics from "expo-haptics";

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effectName) {
  // The call rejects on a device without a haptic engine, where there is nothing to do.
  HAPTIC_EFFECTS[effectName]().catch(noop);
}
