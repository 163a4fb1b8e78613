import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

const SHARE_OPTIONS = {
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  json: { mimeType: "application/json", UTI: "public.json" },
};

/** Returns `{ name, byteCount, readBase64(), release() }`, or null when the user cancels. */
async function pickFile() {
  // Android would copy a file of any size on the main thread, and its content URI is readable as is.
  const isCopy = Platform.OS !== "android";
  // Android's providers give CSV files many MIME types, so a type filter would hide some of them.
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: isCopy });
  if (canceled) {
    return null;
  }
  const file = new File(assets[0].uri);
  return {
    name: assets[0].name,
    byteCount: file.size,
    readBase64: () => file.base64(),
    release() {
      if (isCopy) file.delete();
    },
  };
}

/** The file stays in the cache, because the receiving app may read it after the sheet closes. */
async function shareFile({ fileName, extension, text }) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, SHARE_OPTIONS[extension]);
}

export const deviceFiles = { pickFile, shareFile };
