import { randomUUID } from "node:crypto";
import { deleteApp } from "firebase/app";
import { inMemoryPersistence } from "firebase/auth";
import { setLogLevel, terminate } from "firebase/firestore";
import { httpsCallable } from "firebase/functions";
import { connectEmulators } from "../../dev/emulators/connectEmulators.js";
import { FIREBASE_CONFIG, getPorts } from "../../dev/emulators/project.js";
import { createFirebase } from "../../services/firebase.js";
import { addCleanup } from "./cleanup.js";
import { onlineChecksByFirestore } from "./streamRecovery.js";

// Firestore logs a warning for every denied write, which its caller already receives as an error.
setLogLevel("error");

export function openFirebase({
  appName = randomUUID(),
  persistence = inMemoryPersistence,
  ports = getPorts(),
  checkIsOnline = () => true,
} = {}) {
  const firebase = createFirebase(FIREBASE_CONFIG, { appName, persistence });
  connectEmulators(firebase, "127.0.0.1", ports);
  onlineChecksByFirestore.set(firebase.firestore, checkIsOnline);
  return firebase;
}

export async function closeFirebase({ app, firestore }) {
  onlineChecksByFirestore.delete(firestore);
  await terminate(firestore);
  await deleteApp(app);
}

/**
 * Returns a signed-out client of the emulators. Its `call(name, input)` resolves to a callable's
 * result, or rejects with an error whose `code` is the AppError's.
 */
export function createTestClient() {
  const firebase = openFirebase();
  addCleanup(() => closeFirebase(firebase));

  async function call(name, input) {
    try {
      return (await httpsCallable(firebase.functions, `api-${name}`)(input)).data;
    } catch (error) {
      error.code = error.details?.code ?? error.code;
      throw error;
    }
  }

  return { ...firebase, call };
}
