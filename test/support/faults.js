import { openVault } from '../../mobile-app/services/vault/index.js';
import { createDatabase, createMemoryChunks } from './nodePlatform.js';

export const FAULTS = ['a crash', 'a full disk'];

/** A copy of a phone on which one write, counted from `arm()`, goes wrong. */
function breakableCopy(platform, databaseBytes, fault, failingWrite) {
  const database = createDatabase(databaseBytes.slice());
  const chunks = createMemoryChunks();
  for (const [id, file] of platform.chunks.files) chunks.files.set(id, new Map(file));
  let writes = -Infinity;

  const hasFailed = () => writes > failingWrite;
  const fail = () => Promise.reject(new Error(fault));
  const counted =
    (write, onFailure = fail) =>
    (...given) =>
      (writes += 1) > failingWrite ? onFailure(...given) : write(...given);
  // A full disk still lets things be undone and removed. After a crash nothing runs.
  const unlessCrashed =
    (write) =>
    (...given) =>
      fault === 'a crash' && hasFailed() ? fail() : write(...given);

  const broken = {
    ...platform,
    database: {
      ...database,
      run: counted(database.run),
      exec: (sql) => (sql === 'ROLLBACK' ? unlessCrashed(database.exec) : counted(database.exec))(sql),
    },
    chunks: {
      ...chunks,
      write: counted(chunks.write, (id, index, bytes) =>
        chunks.write(id, index, bytes.subarray(0, bytes.length / 2)).then(fail),
      ),
      remove: unlessCrashed(chunks.remove),
    },
  };

  return {
    broken,
    hasFailed,
    arm: () => void (writes = 0),
    close: database.close,
    async reopen() {
      // As SQLite does from its journal when it next opens the file.
      if (fault === 'a crash') await database.exec('ROLLBACK').catch(() => {});
      return openVault({ ...platform, chunks, database });
    },
  };
}

/**
 * Runs `work(vault)` on a fresh copy of the phone for each of its writes, failing that one. After
 * each run, `check` gets the vault that the work ran on and one opened afresh from the disk.
 * @returns {Promise<number>} How many writes there were.
 */
export async function failEachWrite(platform, fault, work, check) {
  const databaseBytes = platform.database.fileBytes();
  for (let write = 0; ; write += 1) {
    const copy = breakableCopy(platform, databaseBytes, fault, write);
    const vault = await openVault(copy.broken);
    copy.arm();
    const error = await work(vault).then(
      () => null,
      (thrown) => thrown,
    );
    if (!copy.hasFailed()) return write;
    if (fault === 'a full disk') await check(vault, error);
    await check(await copy.reopen(), error, { isHealthy: true });
    copy.close();
  }
}
