import { parseInput } from "@backrow/domain/errors";
import { z } from "zod";
import { createProductionContext } from "../createProductionContext.js";
import { readReports } from "../social/reports.js";

const USAGE = "Usage: node functions/scripts/listReports.js [COUNT]";

const argumentsSchema = z.object({ count: z.coerce.number().int().min(1).max(1000).default(50) });

try {
  const options = parseInput(argumentsSchema, { count: process.argv[2] });
  for (const report of await readReports(createProductionContext(), options)) {
    console.log(JSON.stringify({ ...report, createdAt: report.createdAt.toDate() }));
  }
} catch (error) {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exitCode = 1;
}
