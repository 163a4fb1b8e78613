import { createChatLanguageModel } from "./chatLanguageModel.js";

export const LANGUAGE_MODEL_SECRETS = ["LLM_API_KEY"];

const REQUIRED_SETTING_NAMES = ["LLM_BASE_URL", "LLM_MODEL", "LLM_API_KEY"];

export function getMissingLanguageModelSettings(environment = process.env) {
  return REQUIRED_SETTING_NAMES.filter((name) => !environment[name]);
}

/** Reads the settings on each call: a secret has no value while the functions are being deployed. */
export function createConfiguredLanguageModel(environment = process.env) {
  return {
    async recommendTitles(request) {
      const missingNames = getMissingLanguageModelSettings(environment);
      if (missingNames.length > 0) {
        throw new Error(`Missing language model settings: ${missingNames.join(", ")}`);
      }
      const languageModel = createChatLanguageModel({
        baseUrl: environment.LLM_BASE_URL,
        model: environment.LLM_MODEL,
        apiKey: environment.LLM_API_KEY,
        tokenLimitField: environment.LLM_TOKEN_LIMIT_FIELD,
      });
      return languageModel.recommendTitles(request);
    },
  };
}
