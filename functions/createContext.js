import { createCatalog } from "./catalog/createCatalog.js";

/**
 * Returns the first argument of every handler. dependencies holds firestore, auth,
 * catalogProviders, languageModel, receiptVerifier and pushSender, and may override the defaults.
 */
export function createContext(dependencies) {
  const context = {
    getNow: Date.now,
    secrets: { catalog: [], languageModel: [] },
    ...dependencies,
  };
  return { catalog: createCatalog(context), ...context };
}
