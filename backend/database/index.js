import pg from 'pg';
import { Sequelize } from 'sequelize';

import { migrate } from './migrate.js';
import { defineModels } from './models.js';

const POOL_SIZE = 10;

// Stamps are microseconds, which a JavaScript number holds exactly until the year 2255.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export const connect = (databaseUrl) =>
  new Sequelize(databaseUrl, {
    dialectModule: pg,
    logging: false,
    pool: { max: POOL_SIZE },
    define: { underscored: true, timestamps: false },
  });

/** Connects, brings the tables up to date, and gives `sequelize` with the models. */
export async function openDatabase(databaseUrl) {
  const sequelize = connect(databaseUrl);
  await migrate(sequelize).catch(async (error) => {
    await sequelize.close();
    throw error;
  });
  return { sequelize, ...defineModels(sequelize) };
}
