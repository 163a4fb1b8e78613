import { syncRequestSchema } from "@backrow/domain/mutations/schema";
import { z } from "zod";
import { defineCallable } from "../common/callable.js";
import { getStreamableTitleIds } from "./getStreamableTitleIds.js";
import { syncMutations } from "./syncMutations.js";

export function createLibraryFunctions(context) {
  return {
    syncMutations: defineCallable(context, { schema: syncRequestSchema, handler: syncMutations }),
    getStreamableTitleIds: defineCallable(context, {
      schema: z.object({}),
      handler: getStreamableTitleIds,
      memory: "512MiB",
    }),
  };
}
