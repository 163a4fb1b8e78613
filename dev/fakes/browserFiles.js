import { getDocumentAsync } from "expo-document-picker";

async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: true });
  if (canceled) {
    return null;
  }
  const [{ name, size, uri, base64: dataUrl }] = assets;
  return {
    name,
    byteCount: size,
    readBase64: async () => dataUrl.split(",")[1] ?? "",
    release: () => URL.revokeObjectURL(uri),
  };
}

async function shareFile({ fileName, text }) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Stands in for services/files in the browser preview, where expo-file-system does not run. */
export const browserFiles = { pickFile, shareFile };
