import { searchTitlesSchema } from "@backrow/domain/search";
import { titleIdSchema } from "@backrow/domain/titles";
import { info } from "firebase-functions/logger";
import { onSchedule } from "firebase-functions/v2/scheduler";
import { z } from "zod";
import { defineCallable } from "../common/callable.js";
import { loadShowCast } from "./loadShowCast.js";
import { searchTitles } from "./search/searchTitles.js";
import { SYNC_TIMEOUT_SECONDS, syncCatalog } from "./sync/syncCatalog.js";

export function createCatalogFunctions(context) {
  const secrets = context.secrets.catalog;
  return {
    searchTitles: defineCallable(context, {
      schema: searchTitlesSchema,
      handler: searchTitles,
      memory: "1GiB",
      secrets,
    }),
    loadShowCast: defineCallable(context, {
      schema: z.object({ titleId: titleIdSchema }),
      handler: loadShowCast,
    }),
    syncCatalog: onSchedule(
      {
        schedule: "every day 03:00",
        timeZone: "Etc/UTC",
        timeoutSeconds: SYNC_TIMEOUT_SECONDS,
        memory: "1GiB",
        secrets,
      },
      async () => info("Catalog sync finished", await syncCatalog(context)),
    ),
  };
}
