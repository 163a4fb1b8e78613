import { posix } from "node:path";
import { AppError } from "@backrow/domain/errors";
import { MAX_IMPORT_BYTE_COUNT } from "@backrow/domain/imports";
import JSZip from "jszip";
import { ARCHIVES } from "./formats.js";

const ZIP_SIGNATURES = ["504b0304", "504b0506"];
/** Letterboxd reuses its file names in these directories, for data that is not history. */
const SECONDARY_DIRECTORY_PATTERN = /(^|\/)(deleted|orphaned|likes|lists)\//i;

export function isArchive(bytes) {
  return ZIP_SIGNATURES.includes(bytes.toString("hex", 0, 4));
}

function createDamagedError(error) {
  return new AppError("import-damaged-zip", `The ZIP file cannot be read: ${error.message}`);
}

/** Counts bytes as they inflate, because the size that a ZIP declares can be false. */
function inflateEntry(entry, maxByteCount) {
  return new Promise((resolve, reject) => {
    const buffers = [];
    let byteCount = 0;
    const stream = entry.internalStream("nodebuffer");
    stream.on("data", (buffer) => {
      byteCount += buffer.length;
      if (byteCount <= maxByteCount) {
        buffers.push(buffer);
        return;
      }
      stream.pause();
      reject(new AppError("import-zip-too-large", `${entry.name} exceeds ${maxByteCount} bytes`));
    });
    stream.on("error", (error) => reject(createDamagedError(error)));
    stream.on("end", () => resolve(Buffer.concat(buffers)));
    stream.resume();
  });
}

function selectEntries(csvEntries) {
  if (csvEntries.length === 1) {
    return { archiveId: null, entries: csvEntries };
  }
  const primaryEntries = csvEntries.filter(({ name }) => !SECONDARY_DIRECTORY_PATTERN.test(name));
  for (const { id, fileNames } of ARCHIVES) {
    const entries = fileNames
      .map((fileName) =>
        primaryEntries.find(({ name }) => posix.basename(name).toLowerCase() === fileName),
      )
      .filter(Boolean);
    if (entries.length > 0) {
      return { archiveId: id, entries };
    }
  }
  throw new AppError("import-unknown-zip", `None of ${csvEntries.length} CSV entries is known`);
}

/** Returns `{ archiveId, files, ignoredFileNames }`, where each file is `{ fileName, bytes }`. */
export async function readArchive(bytes) {
  const zip = await JSZip.loadAsync(bytes).catch((error) => {
    throw createDamagedError(error);
  });
  // Excel, OpenDocument and Numbers workbooks are ZIP files too.
  if (zip.file(/^(xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/).length > 0) {
    throw new AppError("import-workbook", "The file is a spreadsheet workbook");
  }

  const csvEntries = zip.file(/^(?!__MACOSX\/).*\.csv$/i);
  const { archiveId, entries } = selectEntries(csvEntries);
  const files = [];
  let remainingByteCount = MAX_IMPORT_BYTE_COUNT;
  for (const entry of entries) {
    const entryBytes = await inflateEntry(entry, remainingByteCount);
    remainingByteCount -= entryBytes.length;
    files.push({ fileName: posix.basename(entry.name), bytes: entryBytes });
  }
  const ignoredEntries = csvEntries.filter((entry) => !entries.includes(entry));
  return { archiveId, files, ignoredFileNames: ignoredEntries.map(({ name }) => name) };
}
