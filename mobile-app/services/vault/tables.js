import pLimit from 'p-limit';

import { inBatches } from '../../utils/collections.js';
import { AppError } from '../../utils/errors.js';

export const FORMAT_VERSION = 1;

// Ciphertext is base64 TEXT because expo-sqlite's web build returns corrupt BLOBs.
const SCHEMA = `
  CREATE TABLE IF NOT EXISTS records (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    bucket TEXT,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    pending INTEGER NOT NULL,
    stamp INTEGER NOT NULL DEFAULT 0,
    head TEXT NOT NULL,
    body TEXT
  );
  CREATE INDEX IF NOT EXISTS recordsByBucket ON records (type, bucket);
  CREATE INDEX IF NOT EXISTS outbox ON records (id) WHERE pending = 1;
  CREATE TABLE IF NOT EXISTS summaries (id TEXT PRIMARY KEY, name TEXT NOT NULL, sealed TEXT NOT NULL);
  CREATE INDEX IF NOT EXISTS summariesByName ON summaries (name);
  CREATE TABLE IF NOT EXISTS state (id TEXT PRIMARY KEY, sealed TEXT NOT NULL);
  PRAGMA user_version = ${FORMAT_VERSION};
`;
const ROWS_PER_STATEMENT = 100;

export const placeholders = (values) => `(${values.map(() => '?').join()})`;

/** Statements that insert rows, or replace the given columns of those that exist. */
export function upserts(table, rows) {
  return inBatches(rows, ROWS_PER_STATEMENT).map((batch) => {
    const columns = Object.keys(batch[0]);
    const changes = columns.filter((name) => name !== 'id').map((name) => `${name} = excluded.${name}`);
    return [
      `INSERT INTO ${table} (${columns}) VALUES ${batch.map(() => placeholders(columns))}
       ON CONFLICT (id) DO UPDATE SET ${changes}`,
      batch.flatMap((row) => columns.map((name) => row[name])),
    ];
  });
}

/** The vault's SQL. One queue serves reads and writes, so no read sees half a transaction. */
export async function openTables(database) {
  const [{ user_version: version }] = await database.all('PRAGMA user_version', []);
  if (version > FORMAT_VERSION) throw new AppError('common.errors.newerVault');
  if (version < FORMAT_VERSION) await database.exec(SCHEMA);
  const inTurn = pLimit(1);

  return {
    all: (sql, params = []) => inTurn(() => database.all(sql, params)),

    /** Runs every `[sql, params]` or none. */
    commit: (statements) =>
      inTurn(async () => {
        try {
          await database.exec('BEGIN IMMEDIATE');
          for (const [sql, params] of statements) await database.run(sql, params);
          await database.exec('COMMIT');
        } catch (cause) {
          // On a full disk SQLite has already rolled back, and refuses to again.
          await database.exec('ROLLBACK').catch(() => {});
          throw new AppError('common.errors.notSaved', {}, { cause });
        }
      }),
  };
}
