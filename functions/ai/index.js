import { aiRequestSchema } from "@backrow/domain/ai";
import { defineCallable } from "../common/callable.js";
import { askAi } from "./askAi.js";

export function createAiFunctions(context) {
  return {
    askAi: defineCallable(context, {
      schema: aiRequestSchema,
      handler: askAi,
      secrets: [...context.secrets.languageModel, ...context.secrets.catalog],
      memory: "1GiB",
      timeoutSeconds: 60,
    }),
  };
}
