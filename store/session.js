import { addListener } from "@reduxjs/toolkit";
import { endAuthSession, subscribeToUserId } from "../services/account";
import { claimLocalData, clearLocalData, readCachedValue, readLocalOwner } from "../services/cache";
import { serializeError } from "../services/errors";
import { readOutbox } from "../services/library/outbox";
import { accountLoadFailed, accountLoadRetried } from "./accountSlice";
import { sessionEnded, sessionStarted } from "./actions";
import { api } from "./api";
import { unregisterPushToken } from "./push";
import { startSync } from "./startSync";

const CLIENT_ID_KEY = "clientId";
const AUTH_RESTORE_TIMEOUT_MS = 2000;

async function loadLocalSession({ database, preferences, createId }, userId) {
  // An iOS backup holds the database but not the preferences. A restored phone must not share the
  // old one's clientId, or the server would take the mutations of one for replays of the other's.
  const lastClientId = await preferences.getItem(CLIENT_ID_KEY);
  const clientId = await claimLocalData(database, {
    userId,
    lastClientId,
    newClientId: createId(),
  });
  await preferences.setItem(CLIENT_ID_KEY, clientId);
  const documents = (await readCachedValue(database, "account")) ?? {};
  return { userId, clientId, documents, mutations: await readOutbox(database) };
}

/** Starts and ends a session as the signed-in user changes. Returns a stop function. */
export function startSessions() {
  return (dispatch, getState, services) => {
    let sessionCount = 0;
    let stopSync = null;
    // Undefined until known, and null when signed out.
    let currentUserId;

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

    function handleError(error) {
      dispatch(accountLoadFailed(serializeError(error)));
    }

    function changeUser(userId) {
      if (userId === currentUserId) {
        return;
      }
      currentUserId = userId;
      stopSession();
      if (userId === null) {
        dispatch(sessionEnded());
      } else {
        startSession(userId).catch(handleError);
      }
    }

    async function resumeLocalOwner() {
      const owner = await readLocalOwner(services.database);
      if (owner && sessionCount === 0) {
        changeUser(owner.userId);
      }
    }

    // Once the local data has loaded, startSync handles a retry.
    function retryLocalLoad() {
      if (currentUserId && !stopSync) {
        stopSession();
        startSession(currentUserId).catch(handleError);
      }
    }

    const removeRetryListener = dispatch(
      addListener({ actionCreator: accountLoadRetried, effect: retryLocalLoad }),
    );
    // Auth reports a stored user only after a request, which takes up to 60 s on a weak connection.
    const restoreTimer = setTimeout(
      () => resumeLocalOwner().catch(handleError),
      AUTH_RESTORE_TIMEOUT_MS,
    );
    const unsubscribe = subscribeToUserId(services.firebase, (userId) => {
      clearTimeout(restoreTimer);
      changeUser(userId);
    });
    return () => {
      clearTimeout(restoreTimer);
      removeRetryListener();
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
