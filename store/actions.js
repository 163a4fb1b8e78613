import { createAction } from "@reduxjs/toolkit";

/** A user's local data is loaded. Payload: `{ userId, clientId, documents, mutations }`. */
export const sessionStarted = createAction("session/started");

/** Nobody is signed in. Resets every slice that holds user data. */
export const sessionEnded = createAction("session/ended");

/** The server answered a batch. Payload: `{ mutationIds, refusals, usage, taste }`. */
export const batchAcknowledged = createAction("outbox/batchAcknowledged");

/** The library in SQLite changed. Payload: the ids of the changed collections. */
export const libraryChanged = createAction("library/changed");
