import { addListener, isAnyOf } from "@reduxjs/toolkit";
import { subscribeToAccount } from "../services/account";
import { writeCachedValue } from "../services/cache";
import { serializeError } from "../services/errors";
import { mirrorLists } from "../services/library/mirrors";
import { createOutboxSender } from "../services/library/outboxSender";
import { replicateLibrary } from "../services/library/replication";
import { accountApi } from "./accountApi";
import {
  accountDocumentsReceived,
  accountLoadFailed,
  accountLoadRetried,
  selectAccountDocuments,
  selectClientId,
  selectSessionStatus,
  selectUserId,
} from "./accountSlice";
import { batchAcknowledged, libraryChanged } from "./actions";
import { clockTicked } from "./clockSlice";
import { connectivityChanged, selectIsOnline } from "./connectivitySlice";
import {
  batchFailed,
  batchSent,
  mutationQueued,
  mutationRemoved,
  selectHasBacklog,
} from "./outboxSlice";

const LISTENER_RETRY_DELAY_MS = 10_000;

/** Copies the server's state to the store and SQLite. Firestore ends a failed listener, so restart. */
function startDownload(dispatch, getState, services) {
  const userId = selectUserId(getState());
  let stopFunctions = [];
  let retryTimer;

  function handleAccountDocuments(documents) {
    dispatch(clockTicked(Date.now()));
    dispatch(accountDocumentsReceived(documents));
  }

  function handleError(error) {
    dispatch(accountLoadFailed(serializeError(error)));
    if (error.code !== "offline" && stopFunctions.length > 0) {
      stopListeners();
      retryTimer = setTimeout(startListeners, LISTENER_RETRY_DELAY_MS);
    }
  }

  function startListeners() {
    stopFunctions = [
      subscribeToAccount(services.firebase, userId, handleAccountDocuments, handleError),
    ];
    // Each response already holds its batch's documents, and their echo would delay the next batch.
    if (!selectHasBacklog(getState())) {
      stopFunctions.push(
        mirrorLists(services, userId, handleError),
        replicateLibrary(services, userId, handleError),
      );
    }
  }

  function stopListeners() {
    clearTimeout(retryTimer);
    stopFunctions.forEach((stop) => stop());
    stopFunctions = [];
  }

  const removeRestartListener = dispatch(
    addListener({
      predicate: (action, state, previousState) =>
        accountLoadRetried.match(action) ||
        selectHasBacklog(state) !== selectHasBacklog(previousState),
      effect() {
        stopListeners();
        startListeners();
      },
    }),
  );
  startListeners();
  return () => {
    removeRestartListener();
    stopListeners();
  };
}

function startUpload(dispatch, getState, services) {
  const sender = createOutboxSender(services, {
    clientId: selectClientId(getState()),
    canSend: () => selectIsOnline(getState()) && selectSessionStatus(getState()) === "ready",
    onSend: (mutations) => dispatch(batchSent(mutations)),
    onAcknowledged: (result) => dispatch(batchAcknowledged(result)),
    onFailure: (failureCount) => dispatch(batchFailed(failureCount)),
  });
  const matcher = isAnyOf(
    mutationQueued,
    mutationRemoved,
    connectivityChanged,
    accountDocumentsReceived,
  );
  const removeListener = dispatch(addListener({ matcher, effect: sender.flush }));
  sender.flush();
  return () => {
    removeListener();
    sender.stop();
  };
}

/** Keeps the account documents in SQLite, from which the app starts offline. */
function startAccountCache(dispatch, getState, { database }) {
  return dispatch(
    addListener({
      matcher: isAnyOf(accountDocumentsReceived, batchAcknowledged),
      effect: () => writeCachedValue(database, "account", selectAccountDocuments(getState())),
    }),
  );
}

/** Reports the device's time zone once a session, so two phones cannot overwrite each other in a loop. */
function startTimeZoneReport(dispatch) {
  return dispatch(
    addListener({
      predicate: (action) => accountDocumentsReceived.match(action) && Boolean(action.payload.user),
      effect({ payload: { user } }, { unsubscribe }) {
        unsubscribe();
        const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
        if (timeZone !== user.timeZone) {
          dispatch(accountApi.endpoints.updateTimeZone.initiate(timeZone, { track: false }));
        }
      },
    }),
  );
}

/** Keeps the signed-in user's data in step with the server. Returns a stop function. */
export function startSync() {
  return (dispatch, getState, { database }) => {
    const stopFunctions = [
      database.subscribe((collectionIds) => dispatch(libraryChanged(collectionIds))),
      dispatch(startAccountCache),
      dispatch(startTimeZoneReport),
      dispatch(startDownload),
      dispatch(startUpload),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  };
}
