import { fromBase64, toBase64 } from '../../utils/bytes.js';
import { AppError } from '../../utils/errors.js';
import { mediaType } from './mediaStore.js';
import { createRowCodec } from './rowCodec.js';
import { createSealer, KEY_BYTES } from './sealer.js';
import { createState } from './state.js';
import { BUILT_SUMMARIES } from './summaries.js';
import { summaryRulesOf } from './summaryRules.js';
import { openTables } from './tables.js';
import { assembleVault } from './vault.js';

export const DATA_KEY = 'dataKey';
const PHONE_ID = 'phoneId';
const ROWS_TO_TRY = 20;

/**
 * What the vault needs from the device, and the record types that it holds.
 * @typedef {{ database, chunks, cipher, keyStore, clock, recordTypes: object[] }} VaultPlatform
 */

const hasRecords = async (tables) => (await tables.all('SELECT 1 FROM records LIMIT 1')).length > 0;

async function keyedParts({ cipher, recordTypes, clock, chunks }, tables, dataKey) {
  const sealer = await createSealer(cipher, dataKey);
  const state = createState({ tables, sealer });
  return { tables, sealer, state, dataKey, cipher, clock, chunks, recordTypes: [mediaType, ...recordTypes] };
}

/** One damaged row must not pass for a wrong key, so records are tried after the phone's id. */
async function keyFits(parts) {
  if (await parts.state.read(PHONE_ID)) return true;
  const rows = await parts.tables.all(`SELECT id, type, updatedAt, deleted, head FROM records LIMIT ${ROWS_TO_TRY}`);
  const results = await Promise.allSettled(rows.map(createRowCodec(parts).open));
  return results.some(({ status }) => status === 'fulfilled');
}

async function unlockParts(platform, tables) {
  const storedKey = await platform.keyStore.get(DATA_KEY);
  const parts = storedKey && (await keyedParts(platform, tables, fromBase64(storedKey)));
  return parts && (await keyFits(parts)) ? parts : null;
}

async function newParts(platform) {
  const { cipher, database } = platform;
  const parts = await keyedParts(platform, await openTables(database), cipher.randomBytes(KEY_BYTES));
  return { ...parts, phoneId: cipher.randomId() };
}

/** Stores a new key, and gives the statements that empty the tables for it. */
async function changeKey({ keyStore }, { dataKey, state, phoneId }) {
  const key = toBase64(dataKey);
  await keyStore.set(DATA_KEY, key);
  if ((await keyStore.get(DATA_KEY)) !== key) throw new Error('The key store did not keep the new key');
  return [
    ...['records', 'summaries', 'state'].map((table) => [`DELETE FROM ${table}`, []]),
    ...(await state.statements(PHONE_ID, phoneId)),
  ];
}

/**
 * Says what is on this phone, without opening anyone's content. A key store's exception passes
 * through: it means "try again", never "the key is gone".
 * @param {VaultPlatform} platform
 * @returns {Promise<'new' | 'ready' | 'keyLost'>}
 */
export async function inspectVault(platform) {
  const tables = await openTables(platform.database);
  if (await unlockParts(platform, tables)) return 'ready';
  return (await hasRecords(tables)) ? 'keyLost' : 'new';
}

/** Makes the device key and an empty vault. It refuses while any record exists. */
export async function createVault(platform) {
  const parts = await newParts(platform);
  const { tables, state, recordTypes } = parts;
  if (await hasRecords(tables)) throw new Error('A new key would make the existing records unreadable');

  const summaryNames = recordTypes.flatMap(summaryRulesOf).map(({ name }) => name);
  await tables.commit([
    ...(await changeKey(platform, parts)),
    ...(await state.statements(BUILT_SUMMARIES, summaryNames)),
  ]);
  return assembleVault(parts);
}

/**
 * A vault to import one backup into, on a phone that has none or has lost its key. Its own key is
 * only in memory, and whatever is on the phone stays, until the commit that ends the import.
 */
export async function draftVault(platform) {
  const parts = await newParts(platform);
  async function takeOver() {
    if (await unlockParts(platform, parts.tables)) throw new AppError('backup.errors.keyIsBack');
    return changeKey(platform, parts);
  }
  return assembleVault({ ...parts, takeOver });
}

/** @param {VaultPlatform} platform */
export async function openVault(platform) {
  const parts = await unlockParts(platform, await openTables(platform.database));
  if (!parts) throw new Error('The key store holds no key to this vault');
  let phoneId = await parts.state.read(PHONE_ID);
  if (!phoneId) {
    phoneId = platform.cipher.randomId();
    await parts.state.write(PHONE_ID, phoneId);
  }
  return assembleVault({ ...parts, phoneId });
}
