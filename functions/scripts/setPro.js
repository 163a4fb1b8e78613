import { parseArgs } from "node:util";
import { parseInput } from "@backrow/domain/errors";
import { addDays } from "date-fns/addDays";
import { z } from "zod";
import { setEntitlement } from "../billing/setEntitlement.js";
import { createProductionContext } from "../createProductionContext.js";

const USAGE = `Usage:
  node functions/scripts/setPro.js grant USERNAME [--days COUNT]
  node functions/scripts/setPro.js revoke USERNAME`;

const argumentsSchema = z.object({
  action: z.enum(["grant", "revoke"]),
  username: z.string(),
  days: z.coerce.number().int().min(1).max(36_500).optional(),
});

async function runCommand() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { days: { type: "string" } },
  });
  const { action, username, days } = parseInput(argumentsSchema, {
    action: positionals[0],
    username: positionals[1],
    days: values.days,
  });
  const isPro = action === "grant";
  const expiryDate = isPro && days ? addDays(Date.now(), days) : null;
  await setEntitlement(createProductionContext(), {
    username,
    isPro,
    proExpiresAt: expiryDate?.getTime() ?? null,
  });
  console.log(`${username}: isPro=${isPro}, proExpiresAt=${expiryDate?.toISOString() ?? null}`);
}

try {
  await runCommand();
} catch (error) {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exitCode = 1;
}
