import { randomUUID } from "node:crypto";
import { mapValues } from "es-toolkit";
import { inMemoryPersistence, signInWithEmailAndPassword, updateCurrentUser } from "firebase/auth";
import { createFakeServices } from "../../dev/fakes/createFakeServices.js";
import { createDatabase } from "../../services/database/createDatabase.js";
import { closeFirebase, openFirebase } from "./clients.js";
import { createTestNetwork } from "./network.js";
import { openSqlConnection } from "./sqlConnection.js";

function createMemoryStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async (key) => items.delete(key),
  };
}

/** Returns a handle whose calls never settle after close(), as in a process that was killed. */
function createConnectionHandle(connection) {
  let isClosed = false;
  const pendingCalls = new Set();
  const methods = mapValues(connection, (method) => (...args) => {
    if (isClosed) return new Promise(() => {});
    const call = method(...args).finally(() => pendingCalls.delete(call));
    pendingCalls.add(call);
    return call;
  });
  async function close() {
    // The next process shares the connection, so no transaction may remain open.
    while (pendingCalls.size > 0) {
      await Promise.allSettled(pendingCalls);
    }
    isClosed = true;
  }
  return { ...methods, close };
}

/**
 * Returns what outlives the app's process: a network, an SQLite file, preferences and the Auth
 * session. `openServices()` returns the services of a new process and `closeServices()` ends it.
 * Without createPersistence, which only React Native has, the session is copied in memory.
 */
export async function createTestPhone({ user, createPersistence, serviceOverrides }) {
  const appName = randomUUID();
  const network = await createTestNetwork();
  const connection = await openSqlConnection();
  const preferences = createMemoryStorage();
  const persistence = createPersistence?.(preferences) ?? inMemoryPersistence;
  const fakeServices = createFakeServices();
  let firebase;
  let connectionHandle;

  async function openServices() {
    const previousAuth = firebase?.auth;
    firebase = openFirebase({
      appName,
      persistence,
      ports: network.ports,
      checkIsOnline: network.checkIsOnline,
    });
    if (!previousAuth && user) {
      await signInWithEmailAndPassword(firebase.auth, user.email, user.password);
    } else if (previousAuth && !createPersistence) {
      await updateCurrentUser(firebase.auth, previousAuth.currentUser);
    }
    const handle = createConnectionHandle(connection);
    connectionHandle = handle;
    return {
      firebase,
      database: createDatabase(async () => handle),
      connectivity: network.connectivity,
      preferences,
      createId: randomUUID,
      ...fakeServices,
      ...serviceOverrides,
    };
  }

  async function closeServices() {
    await connectionHandle.close();
    network.closeConnections();
    await closeFirebase(firebase);
  }

  return { network, openServices, closeServices };
}
