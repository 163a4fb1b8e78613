import { getDocument, readDocument } from "../common/documents.js";

const TARGET_COLLECTION_IDS = {
  user: "profiles",
  review: "reviews",
  comment: "activity",
  list: "lists",
};

async function addTarget(firestore, report) {
  const targetPath = `${TARGET_COLLECTION_IDS[report.targetType]}/${report.targetId}`;
  const target = await readDocument(firestore, targetPath);
  const targetText = target && (target.text ?? target.name ?? target.displayName);
  return { ...report, targetPath, targetText };
}

/** Returns the newest reports, each with `targetPath` and `targetText`, which is null once deleted. */
export async function readReports({ firestore }, { count }) {
  const { docs } = await firestore
    .collection("reports")
    .orderBy("createdAt", "desc")
    .limit(count)
    .get();
  return Promise.all(docs.map((report) => addTarget(firestore, getDocument(report))));
}
