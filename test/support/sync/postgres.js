import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { connect } from '../../../backend/database/index.js';

// Where Debian and Homebrew put the local server's socket.
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

function serverUrl() {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const socketFolder = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.5432`));
  return `postgres://${encodeURIComponent(userInfo().username)}@localhost/postgres${socketFolder ? `?host=${socketFolder}` : ''}`;
}

async function administer(sql) {
  const sequelize = connect(serverUrl());
  try {
    await sequelize.query(sql);
  } catch (cause) {
    throw new Error(
      `This needs a running PostgreSQL server, and a role that may create databases (${cause.message || cause.name}).\n` +
        'Start the local server and give your user such a role (on Debian: sudo -u postgres createuser --createdb "$USER"), ' +
        'or set DATABASE_URL to postgres://user:password@host/postgres.',
      { cause },
    );
  } finally {
    await sequelize.close();
  }
}

/** A new, empty database on the server of DATABASE_URL, or else on the local one as the current user. */
export async function createScratchDatabase() {
  const name = `morrowleaf_test_${randomBytes(6).toString('hex')}`;
  await administer(`CREATE DATABASE ${name}`);
  const url = serverUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
  const sequelize = connect(url);
  const query = async (sql) => (await sequelize.query(sql))[0];

  return {
    url,
    query,

    /** Runs `work` while nobody can write to the table. */
    whileLocked: (table, work) =>
      sequelize.transaction(async (transaction) => {
        await sequelize.query(`LOCK ${table} IN EXCLUSIVE MODE`, { transaction });
        return work();
      }),

    /** Every row of every table, as text. */
    async everything() {
      const tables = await query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
      const rows = await Promise.all(tables.map(({ tablename }) => query(`SELECT * FROM ${tablename}`)));
      return rows.flat().flatMap(Object.values).join('\n');
    },

    async drop() {
      await sequelize.close();
      await administer(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
