/** Returns the JSON value stored under key for the signed-in user, or undefined. */
export async function readCachedValue(database, key) {
  const [row] = await database.readRows("SELECT value FROM cache WHERE key = ?", [key]);
  return row && JSON.parse(row.value);
}

export function writeCachedValue(database, key, value) {
  return database.write((connection) =>
    connection.runAsync("REPLACE INTO cache (key, value) VALUES (?, ?)", [
      key,
      JSON.stringify(value),
    ]),
  );
}

export function clearLocalData(database) {
  return database.write((connection) =>
    connection.execAsync(
      "DELETE FROM pending_writes; DELETE FROM outbox; DELETE FROM documents; DELETE FROM cache",
    ),
  );
}

/** Returns the `{ userId, clientId }` to which the local data belongs, or undefined. */
export function readLocalOwner(database) {
  return readCachedValue(database, "owner");
}

/** Deletes local data that is not that of userId and lastClientId. Returns the outbox's clientId. */
export async function claimLocalData(database, { userId, lastClientId, newClientId }) {
  const owner = await readLocalOwner(database);
  if (owner?.userId === userId && owner.clientId === lastClientId) {
    return owner.clientId;
  }
  await clearLocalData(database);
  await writeCachedValue(database, "owner", { userId, clientId: newClientId });
  return newClientId;
}
