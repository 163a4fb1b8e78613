import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { LANGUAGE_MODEL_SECRETS, createConfiguredLanguageModel } from "./ai/settings.js";
import { refusingReceiptVerifier } from "./billing/refusingReceiptVerifier.js";
import { CATALOG_SECRETS, createConfiguredCatalogProviders } from "./catalog/settings.js";
import { createContext } from "./createContext.js";
import { unavailablePushSender } from "./social/unavailablePushSender.js";

/** Returns the context of the deployed functions and the operator commands. */
export function createProductionContext() {
  const app = initializeApp();
  return createContext({
    firestore: getFirestore(app),
    auth: getAuth(app),
    catalogProviders: createConfiguredCatalogProviders(),
    languageModel: createConfiguredLanguageModel(),
    receiptVerifier: refusingReceiptVerifier,
    pushSender: unavailablePushSender,
    secrets: { catalog: CATALOG_SECRETS, languageModel: LANGUAGE_MODEL_SECRETS },
  });
}
