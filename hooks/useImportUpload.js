import { useState } from "react";
import { uploadImportFile } from "../services/imports";
import { useServices } from "./useServices";

const IDLE = { fileName: null, isUploading: false, error: null };

/** Picks a file and uploads it. `onPreviewReady(jobId)` runs when the server has read it. */
export function useImportUpload(onPreviewReady) {
  const { firebase, files, createId } = useServices();
  const [upload, setUpload] = useState(IDLE);

  async function chooseFile() {
    try {
      const file = await files.pickFile();
      if (!file) {
        return;
      }
      setUpload({ fileName: file.name, isUploading: true, error: null });
      const jobId = createId();
      await uploadImportFile(firebase, { jobId, file });
      setUpload(IDLE);
      onPreviewReady(jobId);
    } catch (error) {
      setUpload(({ fileName }) => ({ fileName, isUploading: false, error }));
    }
  }

  return { ...upload, chooseFile };
}
