import { z } from "zod";
import { defineCallable } from "../common/callable.js";
import { deleteAccountData } from "./deleteAccountData.js";

export function createDeletionFunctions(context) {
  return {
    deleteAccountData: defineCallable(context, {
      schema: z.object({}),
      handler: deleteAccountData,
      requiresAccount: false,
      memory: "512MiB",
      timeoutSeconds: 540,
    }),
  };
}
