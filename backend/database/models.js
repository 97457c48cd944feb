import { DataTypes } from 'sequelize';

const { BIGINT, BLOB, BOOLEAN, DATE, INTEGER, NOW, TEXT, UUID, UUIDV4 } = DataTypes;

const key = (type, defaultValue) => ({ type, defaultValue, primaryKey: true });
const startingAt = (defaultValue, type) => ({ type, defaultValue });

/** Constraints and indexes are in the migrations. */
export function defineModels(sequelize) {
  const Account = sequelize.define('account', {
    id: key(UUID, UUIDV4),
    email: TEXT,
    proofHash: TEXT,
    lastStamp: startingAt(0, BIGINT),
    usedBytes: startingAt(0, BIGINT),
  });

  const Session = sequelize.define('session', {
    id: key(UUID, UUIDV4),
    tokenHash: TEXT,
    hasKey: startingAt(false, BOOLEAN),
    // The phone's name, which it has encrypted.
    label: startingAt('', TEXT),
    lastSeenAt: startingAt(NOW, DATE),
  });
  Session.belongsTo(Account);

  const Record = sequelize.define('record', {
    accountId: key(UUID),
    id: key(TEXT),
    type: TEXT,
    updatedAt: BIGINT,
    deleted: BOOLEAN,
    stamp: BIGINT,
    size: INTEGER,
    ciphertext: TEXT,
  });

  // The last stamp of each recent write: the history by which a restore is noticed.
  const Stamp = sequelize.define('stamp', { accountId: key(UUID), stamp: key(BIGINT) });

  const Chunk = sequelize.define('chunk', {
    accountId: key(UUID),
    fileId: key(TEXT),
    index: key(INTEGER),
    size: INTEGER,
    bytes: BLOB,
  });

  const Code = sequelize.define('code', { addressHash: key(TEXT), codeHash: TEXT, tries: INTEGER, expiresAt: DATE });
  const SendCount = sequelize.define('sendCount', { keyHash: key(TEXT), count: INTEGER, expiresAt: DATE });

  return { Account, Session, Record, Stamp, Chunk, Code, SendCount };
}
