import JSZip from "jszip";
import { previewImport } from "../../dev/import/previewImport.js";
import { loadDevCatalog } from "../../dev/seed/loadCatalog.js";
import { parseImportFile } from "../../functions/import/parser/parseImportFile.js";

const { titles: SAMPLE_TITLES } = loadDevCatalog({ directory: null });

/** content is a Buffer, or the lines of a text file. */
export function getFileBytes(content) {
  return Array.isArray(content) ? Buffer.from(content.join("\n")) : content;
}

function createFile(content, options) {
  const now = Date.UTC(2026, 0, 15);
  return { fileName: "export.csv", bytes: getFileBytes(content), timeZone: "UTC", now, ...options };
}

export function parseFile(content, options) {
  return parseImportFile(createFile(content, options));
}

export async function parseFirstRow(content, options) {
  return (await parseFile(content, options)).rows[0];
}

/** Returns what `npm run import:preview` prints for content, on 2026-01-15. */
export function previewFile(content, options) {
  return previewImport(SAMPLE_TITLES, createFile(content, options));
}

export function createZip(contentsByPath) {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(contentsByPath)) {
    zip.file(path, getFileBytes(content), { date: new Date(2024, 0, 1) });
  }
  return zip.generateAsync({ type: "nodebuffer", compression: "DEFLATE" });
}

/** Returns a `files` service whose picker always returns content. */
export function createFakeFiles(content = []) {
  const bytes = getFileBytes(content);
  const sharedFiles = [];
  return {
    sharedFiles,
    pickFile: async () => ({
      name: "history.csv",
      byteCount: bytes.length,
      readBase64: async () => bytes.toString("base64"),
      release: () => {},
    }),
    shareFile: async (file) => sharedFiles.push(file),
  };
}
