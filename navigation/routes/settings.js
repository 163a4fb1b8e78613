import { PaywallScreen } from "../../screens/pro/PaywallScreen";
import { DeleteAccountScreen } from "../../screens/settings/DeleteAccountScreen";

export const settingsRoutes = [
  { name: "DeleteAccount", component: DeleteAccountScreen, path: "settings/delete-account" },
  { name: "Paywall", component: PaywallScreen, path: "pro" },
];
