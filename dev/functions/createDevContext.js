import { getApps, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { createContext } from "../../functions/createContext.js";
import { PROJECT_ID } from "../emulators/project.js";
import { createDevCatalogProviders } from "./fakes/catalogProviders.js";
import { createDevLanguageModel } from "./fakes/languageModel.js";
import { createFakePushSender } from "./fakes/pushSender.js";
import { createFakeReceiptVerifier } from "./fakes/receiptVerifier.js";

/** Returns a handler context on the emulators, with a stand-in for every vendor. */
export function createDevContext(overrides) {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error("FIRESTORE_EMULATOR_HOST is not set. Use an npm script, such as npm test.");
  }
  const app = getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });
  return createContext({
    firestore: getFirestore(app),
    auth: getAuth(app),
    catalogProviders: createDevCatalogProviders(),
    languageModel: createDevLanguageModel(),
    receiptVerifier: createFakeReceiptVerifier(),
    pushSender: createFakePushSender(),
    ...overrides,
  });
}
