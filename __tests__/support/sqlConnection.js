import initSqlJs from "sql.js";

/** Returns an in-memory SQLite connection with the async methods of expo-sqlite. */
export async function openSqlConnection() {
  const { Database } = await initSqlJs();
  const database = new Database();

  function readRows(sql, params) {
    const statement = database.prepare(sql, params);
    const rows = [];
    try {
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
    } finally {
      statement.free();
    }
    return rows;
  }

  return {
    execAsync: async (sql) => database.exec(sql),
    getAllAsync: async (sql, params) => readRows(sql, params),
    getFirstAsync: async (sql, params) => readRows(sql, params)[0] ?? null,

    async runAsync(sql, params) {
      database.run(sql, params);
      return readRows("SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId")[0];
    },

    async withTransactionAsync(task) {
      database.run("BEGIN");
      try {
        await task();
        database.run("COMMIT");
      } catch (error) {
        database.run("ROLLBACK");
        throw error;
      }
    },
  };
}
