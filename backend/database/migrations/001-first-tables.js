import { DataTypes } from 'sequelize';

const { BIGINT, BLOB, BOOLEAN, DATE, INTEGER, TEXT, UUID } = DataTypes;

const required = (type, more) => ({ type, allowNull: false, ...more });
const key = (type) => required(type, { primaryKey: true });
const owner = (more) => required(UUID, { references: { model: 'accounts', key: 'id' }, onDelete: 'CASCADE', ...more });

export async function up({ context: { queryInterface, transaction } }) {
  const createTable = (name, columns) => queryInterface.createTable(name, columns, { transaction });

  await createTable('accounts', {
    id: key(UUID),
    email: required(TEXT, { unique: true }),
    proof_hash: TEXT,
    last_stamp: required(BIGINT),
    used_bytes: required(BIGINT),
  });

  await createTable('sessions', {
    id: key(UUID),
    account_id: owner(),
    token_hash: required(TEXT, { unique: true }),
    has_key: required(BOOLEAN),
    label: required(TEXT),
    last_seen_at: required(DATE),
  });
  await queryInterface.addIndex('sessions', ['account_id'], { transaction });

  await createTable('records', {
    account_id: owner({ primaryKey: true }),
    id: key(TEXT),
    type: required(TEXT),
    updated_at: required(BIGINT),
    deleted: required(BOOLEAN),
    stamp: required(BIGINT),
    size: required(INTEGER),
    ciphertext: required(TEXT),
  });
  await queryInterface.addIndex('records', ['account_id', 'stamp'], { unique: true, transaction });

  await createTable('stamps', { account_id: owner({ primaryKey: true }), stamp: key(BIGINT) });

  await createTable('chunks', {
    account_id: owner({ primaryKey: true }),
    file_id: key(TEXT),
    index: key(INTEGER),
    size: required(INTEGER),
    bytes: required(BLOB),
  });

  await createTable('codes', {
    address_hash: key(TEXT),
    code_hash: required(TEXT),
    tries: required(INTEGER),
    expires_at: required(DATE),
  });

  await createTable('send_counts', { key_hash: key(TEXT), count: required(INTEGER), expires_at: required(DATE) });

  // Ciphertext does not compress, so PostgreSQL need not try.
  await queryInterface.sequelize.query(
    'ALTER TABLE records ALTER ciphertext SET STORAGE EXTERNAL; ALTER TABLE chunks ALTER bytes SET STORAGE EXTERNAL',
    { transaction },
  );
}
