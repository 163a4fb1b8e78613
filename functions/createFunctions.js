import { createAccountFunctions } from "./accounts/index.js";
import { createAiFunctions } from "./ai/index.js";
import { createBillingFunctions } from "./billing/index.js";
import { createCatalogFunctions } from "./catalog/index.js";
import { createDeckFunctions } from "./deck/index.js";
import { createDeletionFunctions } from "./deletion/index.js";
import { createImportFunctions } from "./import/index.js";
import { createLibraryFunctions } from "./library/index.js";
import { createPollFunctions } from "./polls/index.js";
import { createSocialFunctions } from "./social/index.js";

/** Returns every Cloud Function by name. Entry points export the result as the group `api`. */
export function createFunctions(context) {
  return {
    ...createAccountFunctions(context),
    ...createAiFunctions(context),
    ...createBillingFunctions(context),
    ...createCatalogFunctions(context),
    ...createDeckFunctions(context),
    ...createDeletionFunctions(context),
    ...createImportFunctions(context),
    ...createLibraryFunctions(context),
    ...createPollFunctions(context),
    ...createSocialFunctions(context),
  };
}
