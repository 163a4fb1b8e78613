import { syncRequestSchema } from "@backrow/domain/mutations/schema";
import { defineCallable } from "../common/callable.js";
import { syncMutations } from "./syncMutations.js";

export function createLibraryFunctions(context) {
  return {
    syncMutations: defineCallable(context, { schema: syncRequestSchema, handler: syncMutations }),
  };
}
