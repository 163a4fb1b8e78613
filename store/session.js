import { endAuthSession, subscribeToUserId } from "../services/account";
import { claimLocalData, clearLocalData, readCachedValue } from "../services/cache";
import { serializeError } from "../services/errors";
import { readOutbox } from "../services/library/outbox";
import { accountLoadFailed } from "./accountSlice";
import { sessionEnded, sessionStarted } from "./actions";
import { api } from "./api";
import { unregisterPushToken } from "./push";
import { startSync } from "./startSync";

async function loadLocalSession({ database, createId }, userId) {
  const clientId = await claimLocalData(database, { userId, newClientId: createId() });
  const documents = (await readCachedValue(database, "account")) ?? {};
  return { userId, clientId, documents, mutations: await readOutbox(database) };
}

/** Starts and ends a session as the signed-in user changes. Returns a stop function. */
export function startSessions() {
  return (dispatch, getState, services) => {
    let sessionCount = 0;
    let stopSync = null;

    function stopSession() {
      sessionCount += 1;
      if (stopSync) {
        stopSync();
        stopSync = null;
        dispatch(sessionEnded());
        dispatch(api.util.resetApiState());
      }
    }

    async function startSession(userId) {
      const sessionIndex = sessionCount;
      const session = await loadLocalSession(services, userId);
      if (sessionIndex === sessionCount) {
        dispatch(sessionStarted(session));
        stopSync = dispatch(startSync());
      }
    }

    const unsubscribe = subscribeToUserId(services.firebase, (userId) => {
      stopSession();
      if (userId === null) {
        dispatch(sessionEnded());
      } else {
        startSession(userId).catch((error) => dispatch(accountLoadFailed(serializeError(error))));
      }
    });
    return () => {
      unsubscribe();
      stopSession();
    };
  };
}

/**
 * Signs out and deletes the user's local data. A session that the server ends keeps its outbox
 * until another user signs in.
 */
export function signOutUser() {
  return async (dispatch, getState, { firebase, database }) => {
    await dispatch(unregisterPushToken());
    await endAuthSession(firebase);
    await clearLocalData(database);
  };
}
