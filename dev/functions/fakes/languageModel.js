import { once } from "es-toolkit";
import {
  createConfiguredLanguageModel,
  getMissingLanguageModelSettings,
} from "../../../functions/ai/settings.js";
import { loadDevCatalog } from "../../seed/loadCatalog.js";
import { createKeywordRecommender } from "./keywordRecommender.js";

/** Returns the real client when its settings are present, and the keyword recommender otherwise. */
export function createDevLanguageModel() {
  if (getMissingLanguageModelSettings().length === 0) {
    return createConfiguredLanguageModel();
  }
  return createKeywordRecommender(once(() => loadDevCatalog().titles));
}
