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

/** Deletes the local data of any other user, and returns the clientId of this user's outbox. */
export async function claimLocalData(database, { userId, newClientId }) {
  const owner = await readCachedValue(database, "owner");
  if (owner?.userId === userId) {
    return owner.clientId;
  }
  await clearLocalData(database);
  await writeCachedValue(database, "owner", { userId, clientId: newClientId });
  return newClientId;
}
