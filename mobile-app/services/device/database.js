import { openDatabaseAsync } from 'expo-sqlite';

let opening = null;

function connection() {
  opening ??= openDatabaseAsync('vault.db').catch((error) => {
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
 */
export const database = {
  exec: async (sql) => (await connection()).execAsync(sql),
  run: async (sql, params) => (await connection()).runAsync(sql, params),
  all: async (sql, params) => (await connection()).getAllAsync(sql, params),
};
