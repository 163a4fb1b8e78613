import { createFakeBillingService } from "./billing.js";
import { createFakePushService } from "./push.js";
import { createFakeSignInProviders } from "./signInProviders.js";

/** Returns a stand-in for each of the app's vendor services. */
export function createFakeServices() {
  return {
    signInProviders: createFakeSignInProviders(),
    billing: createFakeBillingService(),
    push: createFakePushService(),
    legalUrls: {
      terms: "https://example.com/terms",
      privacy: "https://example.com/privacy",
      support: "https://example.com/support",
    },
  };
}
