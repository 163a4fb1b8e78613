import { createDevContext } from "../../dev/functions/createDevContext.js";
import { getDocument, readDocument } from "../../functions/common/documents.js";
import { addCleanup } from "./cleanup.js";

export { createDevContext as createTestContext };

export const adminContext = createDevContext();

export const { firestore: adminFirestore, auth: adminAuth } = adminContext;

addCleanup(() => adminFirestore.terminate());

/** Returns the document at path with its id, or null. Rules do not apply. */
export function readAdminDocument(path) {
  return readDocument(adminFirestore, path);
}

/** Returns the documents of the collection at path whose fields equal those of filter. */
export async function readAdminCollection(path, filter = {}) {
  let query = adminFirestore.collection(path);
  for (const [field, value] of Object.entries(filter)) {
    query = query.where(field, "==", value);
  }
  return (await query.get()).docs.map(getDocument);
}

/** Runs a callable's handler in this process as user. The input is not validated. */
export async function callHandler(handler, { context = adminContext, user, input = {}, token }) {
  return handler(context, {
    userId: user.uid,
    user: await readAdminDocument(`users/${user.uid}`),
    token: { uid: user.uid, auth_time: Math.floor(context.getNow() / 1000), ...token },
    input,
  });
}
