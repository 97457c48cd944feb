import pLimit from 'p-limit';

import { inBatches } from '../../utils/collections.js';
import { AppError } from '../../utils/errors.js';

export const FORMAT_VERSION = 1;

// Ciphertext is base64 TEXT because expo-sqlite's web build returns corrupt BLOBs.
const RECORD_COLUMNS = `
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL,
  bucket TEXT,
  updatedAt INTEGER NOT NULL,
  deleted INTEGER NOT NULL,
  pending INTEGER NOT NULL,
  fileDue INTEGER NOT NULL,
  stamp INTEGER NOT NULL DEFAULT 0,
  head TEXT NOT NULL,
  body TEXT
`;
const SCHEMA = `
  CREATE TABLE IF NOT EXISTS records (${RECORD_COLUMNS});
  CREATE INDEX IF NOT EXISTS recordsByBucket ON records (type, bucket);
  CREATE INDEX IF NOT EXISTS outbox ON records (pending) WHERE pending = 1;
  CREATE INDEX IF NOT EXISTS filesDue ON records (fileDue) WHERE fileDue = 1;
  CREATE TABLE IF NOT EXISTS staged (${RECORD_COLUMNS});
  CREATE TABLE IF NOT EXISTS summaries (id TEXT PRIMARY KEY, name TEXT NOT NULL, sealed TEXT NOT NULL);
  CREATE INDEX IF NOT EXISTS summariesByName ON summaries (name);
  CREATE TABLE IF NOT EXISTS state (id TEXT PRIMARY KEY, sealed TEXT NOT NULL);
  PRAGMA user_version = ${FORMAT_VERSION};
`;
const ROWS_PER_STATEMENT = 100;
const PAGE_ROWS = 500;
const PAGE_BYTES = 1024 * 1024;
const ROW_BYTES = 'octet_length(head) + ifnull(octet_length(body), 0)';

/** A record that may leave the phone is always waiting to, or has. This holds for unknown types too. */
export const TRAVELS = '(pending = 1 OR stamp > 0)';

/** Its parameter is the JSON of a list of ids, of any length. */
export const AMONG_IDS = 'id IN (SELECT value FROM json_each(?))';

const replacing = (columns) =>
  `ON CONFLICT (id) DO UPDATE SET ${columns.filter((name) => name !== 'id').map((name) => `${name} = excluded.${name}`)}`;

const STAGED_COLUMNS = ['id', 'type', 'bucket', 'updatedAt', 'deleted', 'pending', 'fileDue', 'head', 'body'];

export const MOVE_STAGED_ROWS = [
  [
    `INSERT INTO records (${STAGED_COLUMNS}) SELECT ${STAGED_COLUMNS} FROM staged WHERE true ${replacing(STAGED_COLUMNS)}`,
    [],
  ],
  ['DELETE FROM staged', []],
];

export const placeholders = (values) => `(${values.map(() => '?').join()})`;

/** Statements that insert rows, or replace the given columns of those that exist. */
export function upserts(table, rows) {
  return inBatches(rows, ROWS_PER_STATEMENT).map((batch) => {
    const columns = Object.keys(batch[0]);
    return [
      `INSERT INTO ${table} (${columns}) VALUES ${batch.map(() => placeholders(columns))} ${replacing(columns)}`,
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
  const all = (sql, params = []) => inTurn(() => database.all(sql, params));

  return {
    all,

    count: async (condition) => (await all(`SELECT count(*) AS count FROM records WHERE ${condition}`))[0].count,

    /** @returns {Promise<{ count: number, bytes: number }>} */
    measure: async (condition) =>
      (await all(`SELECT count(*) AS count, total(${ROW_BYTES}) AS bytes FROM records WHERE ${condition}`))[0],

    /** The records that meet a condition, oldest first, in pages of at most 1 MiB or else one record. */
    async *pages(condition) {
      const from = `FROM records WHERE (${condition}) AND rowid > ?`;
      for (let after = 0; ;) {
        const sizes = await all(`SELECT rowid, ${ROW_BYTES} AS bytes ${from} ORDER BY rowid LIMIT ${PAGE_ROWS}`, [
          after,
        ]);
        if (sizes.length === 0) return;
        let total = 0;
        const last = sizes.filter(({ bytes }) => (total += bytes) <= PAGE_BYTES).at(-1) ?? sizes[0];
        yield await all(`SELECT * ${from} AND rowid <= ? ORDER BY rowid LIMIT ${PAGE_ROWS}`, [after, last.rowid]);
        after = last.rowid;
      }
    },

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
