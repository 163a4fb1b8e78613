import { getMutationPaths, planMutation } from "@backrow/domain/mutations/plan";
import { MAX_SYNC_BATCH_SIZE, UNDO_WINDOW_MS } from "@backrow/domain/mutations/schema";
import { getCollectionId } from "@backrow/domain/paths";
import { takeWhile } from "es-toolkit";
import { serializeDocuments, storeServerDocuments } from "./documents";

function parseOutboxRow({ mutation, sequence }) {
  return { ...JSON.parse(mutation), sequence };
}

async function refreshPendingData(connection, changedCollections, paths) {
  await connection.runAsync(
    `UPDATE documents SET pending_data = (
       SELECT data FROM pending_writes WHERE path = documents.path
       ORDER BY outbox_position DESC LIMIT 1
     ) WHERE path IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(paths)],
  );
  paths.forEach((path) => changedCollections.add(getCollectionId(path)));
}

/** Deletes the outbox rows that match condition, which rolls back their writes. Returns their ids. */
async function deleteMutations(connection, changedCollections, { condition, parameters }) {
  const rows = await connection.getAllAsync(
    `SELECT id, position FROM outbox WHERE ${condition}`,
    parameters,
  );
  const positions = [JSON.stringify(rows.map((row) => row.position))];
  const matchingWrites = "pending_writes WHERE outbox_position IN (SELECT value FROM json_each(?))";
  const writes = await connection.getAllAsync(`SELECT path FROM ${matchingWrites}`, positions);
  await connection.runAsync(`DELETE FROM ${matchingWrites}`, positions);
  await connection.runAsync(`DELETE FROM outbox WHERE ${condition}`, parameters);
  await refreshPendingData(
    connection,
    changedCollections,
    writes.map((write) => write.path),
  );
  return rows.map((row) => row.id);
}

export async function readOutbox(database) {
  const rows = await database.readRows("SELECT mutation, sequence FROM outbox ORDER BY position");
  return rows.map(parseOutboxRow);
}

/** Queues mutation and applies its writes locally, or throws the AppError that refuses it. */
export function insertMutation(database, userId, mutation) {
  return database.write(async (connection, changedCollections) => {
    const rows = await connection.getAllAsync(
      "SELECT path, data FROM documents WHERE path IN (SELECT value FROM json_each(?))",
      [JSON.stringify(getMutationPaths(mutation, userId))],
    );
    const documents = new Map(rows.map(({ path, data }) => [path, JSON.parse(data)]));
    const writes = planMutation({ userId, documents }, mutation);
    const serializedWrites = serializeDocuments(
      Object.entries(writes).map(([path, data]) => ({ path, data })),
    );

    await connection.runAsync("INSERT INTO outbox (id, mutation) VALUES (?, ?)", [
      mutation.id,
      JSON.stringify(mutation),
    ]);
    await connection.runAsync(
      `INSERT INTO pending_writes (outbox_position, path, data)
       SELECT (SELECT max(position) FROM outbox), value ->> 'path', value -> 'data' FROM json_each(?)`,
      [serializedWrites],
    );
    await connection.runAsync(
      `INSERT INTO documents (path, collection, search_name)
         SELECT value ->> 'path', value ->> 'collection', value ->> 'searchName'
         FROM json_each(?) WHERE true
       ON CONFLICT (path) DO UPDATE SET search_name = coalesce(excluded.search_name, search_name)`,
      [serializedWrites],
    );
    await refreshPendingData(connection, changedCollections, Object.keys(writes));
  });
}

/** Deletes a mutation that was never sent. Returns false when it is too late. */
export async function deleteUnsentMutation(database, mutationId) {
  const deletedIds = await database.write((connection, changedCollections) =>
    deleteMutations(connection, changedCollections, {
      condition: "id = ? AND sequence IS NULL",
      parameters: [mutationId],
    }),
  );
  return deletedIds.length > 0;
}

/** Returns the milliseconds for which mutation must stay unsent. A clock set back releases it. */
function getHoldDuration({ isUndoable, sequence, createdAt }, now) {
  const isHeld = isUndoable && sequence === null && createdAt <= now;
  return isHeld ? Math.max(0, createdAt + UNDO_WINDOW_MS - now) : 0;
}

/**
 * Returns the mutations that can be sent now, numbered from lastSequence + 1, and in holdMs the time
 * until the next one can. Mutations that were sent before are returned again, alone.
 */
export function takeBatch(database, lastSequence) {
  return database.write(async (connection) => {
    const rows = await connection.getAllAsync(
      "SELECT mutation, sequence FROM outbox ORDER BY position LIMIT ?",
      [MAX_SYNC_BATCH_SIZE + 1],
    );
    const queue = rows.map(parseOutboxRow);
    const now = Date.now();
    let mutations = queue.filter(({ sequence }) => sequence !== null);

    if (mutations.length === 0 && lastSequence !== null) {
      mutations = takeWhile(queue, (mutation) => getHoldDuration(mutation, now) === 0)
        .slice(0, MAX_SYNC_BATCH_SIZE)
        .map((mutation, index) => ({ ...mutation, sequence: lastSequence + index + 1 }));
      await connection.runAsync(
        "UPDATE outbox SET sequence = ? + batch.key + 1 FROM json_each(?) AS batch WHERE outbox.id = batch.value",
        [lastSequence, JSON.stringify(mutations.map(({ id }) => id))],
      );
    }
    const nextMutation = queue[mutations.length];
    return {
      mutations,
      hasMore: Boolean(nextMutation),
      holdMs: nextMutation ? getHoldDuration(nextMutation, now) : 0,
    };
  });
}

/** Marks the sent mutations as unsent, so that takeBatch numbers them again. */
export function clearSequences(database) {
  return database.write((connection) =>
    connection.runAsync("UPDATE outbox SET sequence = NULL WHERE sequence IS NOT NULL", []),
  );
}

/** Replaces acknowledged mutations by the server's documents in one step, so nothing flickers. */
export function acknowledgeBatch(database, { lastSequence, documents, version }) {
  return database.write(async (connection, changedCollections) => {
    const versionedDocuments = documents.map((document) => ({ ...document, version }));
    await storeServerDocuments(connection, changedCollections, versionedDocuments);
    return deleteMutations(connection, changedCollections, {
      condition: "sequence <= ?",
      parameters: [lastSequence],
    });
  });
}
