import { PaywallScreen } from "../../screens/pro/PaywallScreen";
import { DeleteAccountScreen } from "../../screens/settings/DeleteAccountScreen";
import { SettingsScreen } from "../../screens/settings/SettingsScreen";

export const settingsRoutes = [
  { name: "Settings", component: SettingsScreen, path: "settings" },
  { name: "DeleteAccount", component: DeleteAccountScreen, path: "settings/delete-account" },
  { name: "Paywall", component: PaywallScreen, path: "pro" },
];
