import { Mutex } from "es-toolkit";
import { MIGRATIONS } from "./migrations";

async function migrateSchema(connection) {
  const { user_version: storedVersion } = await connection.getFirstAsync("PRAGMA user_version");
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}

/** Returns the app's database over an expo-sqlite connection, which is opened on first use. */
export function createDatabase(openConnection) {
  const mutex = new Mutex();
  const listeners = new Set();
  let migratedConnection = null;

  async function openMigratedConnection() {
    const connection = await openConnection();
    await connection.execAsync("PRAGMA journal_mode = WAL");
    await migrateSchema(connection);
    return connection;
  }

  // withTransactionAsync includes any statement issued while it is open, so access is serialized.
  async function runExclusively(operation) {
    await mutex.acquire();
    try {
      migratedConnection ??= await openMigratedConnection();
      return await operation(migratedConnection);
    } finally {
      mutex.release();
    }
  }

  return {
    readRows(sql, parameters = []) {
      return runExclusively((connection) => connection.getAllAsync(sql, parameters));
    },

    /**
     * Runs `operation(connection, changedCollections)` in a transaction and returns its result. The
     * operation adds the library collections that it changes to that Set.
     */
    async write(operation) {
      const changedCollections = new Set();
      let result;
      await runExclusively((connection) =>
        connection.withTransactionAsync(async () => {
          result = await operation(connection, changedCollections);
        }),
      );
      if (changedCollections.size > 0) {
        listeners.forEach((listener) => listener([...changedCollections]));
      }
      return result;
    },

    /** Calls `listener(collectionIds)` after each committed change to the library. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
