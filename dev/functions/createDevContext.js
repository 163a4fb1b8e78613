import http from "node:http";
import { getApps, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { createContext } from "../../functions/createContext.js";
import { PROJECT_ID } from "../emulators/project.js";
import "../emulators/retryClosedTransactions.js";
import { createDevCatalogProviders } from "./fakes/catalogProviders.js";
import { createDevLanguageModel } from "./fakes/languageModel.js";
import { createFakePushSender } from "./fakes/pushSender.js";
import { createFakeReceiptVerifier } from "./fakes/receiptVerifier.js";

/** Returns a handler context on the emulators, with a stand-in for every vendor. */
export function createDevContext(overrides) {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error("FIRESTORE_EMULATOR_HOST is not set. Use an npm script, such as npm test.");
  }
  // A busy process can miss that the Auth emulator closed an idle socket, so none is reused.
  const httpAgent = new http.Agent({ keepAlive: false });
  const app = getApps()[0] ?? initializeApp({ projectId: PROJECT_ID, httpAgent });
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
