import { deckPoolRequestSchema } from "@backrow/domain/deckPool";
import { titleIdSchema } from "@backrow/domain/titles";
import { onSchedule } from "firebase-functions/v2/scheduler";
import { z } from "zod";
import { defineCallable } from "../common/callable.js";
import { getDeckPool } from "./getDeckPool.js";
import { getSimilarTitles } from "./getSimilarTitles.js";
import { updateNeighbors } from "./neighbors/update.js";

export function createDeckFunctions(context) {
  return {
    getDeckPool: defineCallable(context, {
      schema: deckPoolRequestSchema,
      handler: getDeckPool,
      memory: "1GiB",
    }),
    getSimilarTitles: defineCallable(context, {
      schema: z.object({ titleId: titleIdSchema }),
      handler: getSimilarTitles,
      memory: "512MiB",
    }),
    updateNeighbors: onSchedule(
      { schedule: "every day 04:00", memory: "1GiB", timeoutSeconds: 1800 },
      () => updateNeighbors(context),
    ),
  };
}
