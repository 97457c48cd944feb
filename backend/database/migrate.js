import { Umzug } from 'umzug';

import * as firstTables from './migrations/001-first-tables.js';

const MIGRATIONS = [{ name: '001-first-tables', ...firstTables }];
const MIGRATION_LOCK = 20270108;

/** Runs what is due in one transaction, under a lock: of several processes, one migrates and the others wait. */
export const migrate = (sequelize) =>
  sequelize.transaction(async (transaction) => {
    const query = async (sql, bind) => (await sequelize.query(sql, { bind, transaction }))[0];
    await query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
    await query('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');

    // Umzug's own Sequelize storage would write outside this transaction.
    const storage = {
      executed: async () => (await query('SELECT name FROM migrations')).map(({ name }) => name),
      logMigration: ({ name }) => query('INSERT INTO migrations VALUES ($1)', [name]),
      unlogMigration: ({ name }) => query('DELETE FROM migrations WHERE name = $1', [name]),
    };
    const context = { queryInterface: sequelize.getQueryInterface(), transaction };
    await new Umzug({ migrations: MIGRATIONS, context, storage, logger: undefined }).up();
  });
