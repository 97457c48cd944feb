import { DATA_KEY } from './lifecycle.js';
import { openTables } from './tables.js';

/** The same database until `cutOff()`. Work that an erased vault still had under way then writes nothing. */
export function withCutOff(database) {
  let isCutOff = false;
  const guarded =
    (method) =>
    async (...parameters) => {
      if (isCutOff) throw new Error('This vault was erased');
      return database[method](...parameters);
    };
  return {
    database: { ...database, exec: guarded('exec'), run: guarded('run'), all: guarded('all') },
    async cutOff() {
      isCutOff = true;
      // There is usually no transaction to end.
      await database.exec('ROLLBACK').catch(() => {});
    },
  };
}

/** Records go before the key, so that an interruption never looks like a lost key. */
export async function eraseVault({ database, keyStore, chunks }) {
  const tables = await openTables(database);
  const names = await tables.all("SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'");
  await tables.commit(names.map(({ name }) => [`DELETE FROM ${name}`, []]));
  await keyStore.remove(DATA_KEY);
  for (const fileId of await chunks.fileIds()) await chunks.remove(fileId);
  // It only gives space back, and needs some itself. With the key gone, nothing in the file can be read.
  await database.exec('VACUUM').catch(() => {});
}
