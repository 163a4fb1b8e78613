import { readFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { AppError } from "@backrow/domain/errors";
import { createInstance } from "i18next";
import { previewImport } from "../import/previewImport.js";
import { loadDevCatalog } from "../seed/loadCatalog.js";

const USAGE = "Usage: npm run -s import:preview -- FILE [--time-zone ZONE] [--answer ID=VALUE]...";
const TRANSLATIONS_URL = new URL("../../translations/en/import.json", import.meta.url);

async function getUserMessage({ code, details }) {
  const translation = JSON.parse(await readFile(TRANSLATIONS_URL, "utf8"));
  const t = await createInstance().init({ lng: "en", resources: { en: { translation } } });
  return t(`errors.${code}`, details);
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    "time-zone": { type: "string", default: "UTC" },
    answer: { type: "string", multiple: true, default: [] },
  },
});

async function printPreview(filePath) {
  try {
    const preview = await previewImport(loadDevCatalog().titles, {
      fileName: path.basename(filePath),
      // npm runs a script in the repository root, and sets INIT_CWD to the caller's directory.
      bytes: await readFile(path.resolve(process.env.INIT_CWD ?? "", filePath)),
      answers: Object.fromEntries(values.answer.map((answer) => answer.split(/=(.*)/))),
      timeZone: values["time-zone"],
      now: Date.now(),
    });
    console.log(JSON.stringify(preview, null, 2));
  } catch (error) {
    if (error instanceof AppError) {
      reportFailure(await getUserMessage(error));
    } else if (error.syscall) {
      reportFailure(error.message);
    } else {
      throw error;
    }
  }
}

if (positionals.length === 1) {
  await printPreview(positionals[0]);
} else {
  reportFailure(USAGE);
}
