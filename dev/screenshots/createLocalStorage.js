import { deleteApp, initializeApp } from "firebase/app";
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from "firebase/auth";
import { FIREBASE_CONFIG, getPorts } from "../emulators/project.js";

const THEME_ITEM = { name: "themeName", value: "system" };

/** Returns the item in which Firebase Auth persists user's session. */
async function createSessionItem({ email, password }) {
  const app = initializeApp(FIREBASE_CONFIG);
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://127.0.0.1:${getPorts().auth}`, { disableWarnings: true });
  const { user } = await signInWithEmailAndPassword(auth, email, password);
  const name = `firebase:authUser:${FIREBASE_CONFIG.apiKey}:${app.name}`;
  const value = JSON.stringify(user);
  await deleteApp(app);
  return { name, value };
}

/** Returns the localStorage items of a phone on which user, if any, is signed in. */
export async function createLocalStorage(user) {
  return user ? [THEME_ITEM, await createSessionItem(user)] : [THEME_ITEM];
}
