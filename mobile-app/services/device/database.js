import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const FILE = 'vault.db';

let opening = null;

function connection() {
  opening ??= openDatabaseAsync(FILE).catch((error) => {
    opening = null;
    throw error;
  });
  return opening;
}

/**
 * One SQLite connection.
 * @typedef {object} Database
 * @property {(sql: string) => Promise} exec
 * @property {(sql: string, params: any[]) => Promise} run
 * @property {(sql: string, params: any[]) => Promise<object[]>} all
 * @property {() => Promise} remove Deletes the file. The next statement begins an empty one.
 */
export const database = {
  exec: async (sql) => (await connection()).execAsync(sql),
  run: async (sql, params) => (await connection()).runAsync(sql, params),
  all: async (sql, params) => (await connection()).getAllAsync(sql, params),
  async remove() {
    const opened = await connection();
    try {
      await opened.closeAsync();
      await deleteDatabaseAsync(FILE);
    } finally {
      opening = null;
    }
  },
};
