import { isEqual, uniq } from "es-toolkit";
import { writeInBatches } from "../../common/documents.js";
import { readByIds } from "../readByIds.js";
import {
  WEB_CHANNEL_SOURCE_NAME,
  getDocumentId,
  mapWebChannelAvailability,
  mergeAvailability,
} from "./availabilityDocuments.js";

function writeAvailability(firestore, documents) {
  return writeInBatches(firestore, documents, (batch, document) =>
    batch.set(firestore.doc(`availability/${getDocumentId(document)}`), document),
  );
}

/** Adds the web channels of saved titles to what the operator's file says about them. */
export async function saveWebChannelAvailability(firestore, titles) {
  const documents = titles.filter((title) => title.webChannel).map(mapWebChannelAvailability);
  const stored = await readByIds(
    firestore.collection("availability"),
    documents.map(getDocumentId),
  );
  const fileDocuments = [...stored.values()].filter(
    ({ sourceNames }) => !isEqual(sourceNames, [WEB_CHANNEL_SOURCE_NAME]),
  );
  await writeAvailability(firestore, mergeAvailability([...fileDocuments, ...documents]));
}

async function replaceCountryAvailability(firestore, country, fileDocuments) {
  const [channelTitles, stored] = await Promise.all([
    firestore.collection("titles").where("webChannel.country", "==", country).get(),
    firestore.collection("availability").where("country", "==", country).select().get(),
  ]);
  const documents = mergeAvailability([
    ...fileDocuments,
    ...channelTitles.docs.map((snapshot) => mapWebChannelAvailability(snapshot.data())),
  ]);
  await writeAvailability(firestore, documents);

  const currentIds = new Set(documents.map(getDocumentId));
  const obsoleteSnapshots = stored.docs.filter(({ id }) => !currentIds.has(id));
  await writeInBatches(firestore, obsoleteSnapshots, (batch, { ref }) => batch.delete(ref));
}

/** Replaces the file data of each country that documents name. Other countries are unchanged. */
export async function replaceAvailability(firestore, documents) {
  for (const country of uniq(documents.map((document) => document.country))) {
    const countryDocuments = documents.filter((document) => document.country === country);
    await replaceCountryAvailability(firestore, country, countryDocuments);
  }
}
