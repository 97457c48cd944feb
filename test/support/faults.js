import { openVault } from '../../mobile-app/services/vault/index.js';
import { createDatabase, createMemoryChunks } from './nodePlatform.js';

export const FAULTS = ['a crash', 'a full disk'];

/**
 * Spoils a record's `head` or `body` on disk.
 * @returns {Promise<() => Promise>} Puts it right again.
 */
export async function damageRecord(database, id, column = 'head') {
  const [{ sealed }] = await database.all(`SELECT ${column} AS sealed FROM records WHERE id = ?`, [id]);
  const store = (value) => database.run(`UPDATE records SET ${column} = ? WHERE id = ?`, [value, id]);
  await store(`AAAAAAAA${sealed.slice(8)}`);
  return () => store(sealed);
}

/** A copy of a phone on which one write, counted from the start of `attempt`, goes wrong. */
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
    close: database.close,
    /** Gives what the work threw, or null. */
    attempt(work) {
      writes = 0;
      return work().then(
        () => null,
        (thrown) => thrown,
      );
    },
    /** The same phone, healthy again. */
    async recover() {
      // As SQLite does from its journal when it next opens the file.
      if (fault === 'a crash') await database.exec('ROLLBACK').catch(() => {});
      return { ...platform, chunks, database };
    },
  };
}

/**
 * Gives `run` a fresh breakable copy of the phone for each write that it attempts, failing that one.
 * @returns {Promise<number>} How many writes there were.
 */
export async function failEachWriteOf(platform, fault, run) {
  const databaseBytes = platform.database.fileBytes();
  for (let write = 0; ; write += 1) {
    const copy = breakableCopy(platform, databaseBytes, fault, write);
    await run(copy);
    copy.close();
    if (!copy.hasFailed()) return write;
  }
}

/**
 * The same for `work(vault)`. After each failure, `check` gets the vault that the work ran on and
 * one opened afresh from the disk.
 */
export const failEachWrite = (platform, fault, work, check) =>
  failEachWriteOf(platform, fault, async (copy) => {
    const vault = await openVault(copy.broken);
    const error = await copy.attempt(() => work(vault));
    if (!copy.hasFailed()) return;
    if (fault === 'a full disk') await check(vault, error);
    await check(await openVault(await copy.recover()), error, { isHealthy: true });
  });
