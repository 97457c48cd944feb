import { fromBase64, toBase64 } from '../../utils/bytes.js';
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

const hasRows = async (tables, table) => (await tables.all(`SELECT 1 FROM ${table} LIMIT 1`)).length > 0;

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

/**
 * Says what is on this phone, without opening anyone's content. A key store's exception passes
 * through: it means "try again", never "the key is gone".
 * @param {VaultPlatform} platform
 * @returns {Promise<'new' | 'ready' | 'keyLost'>}
 */
export async function inspectVault(platform) {
  const tables = await openTables(platform.database);
  if (await unlockParts(platform, tables)) return 'ready';
  return (await hasRows(tables, 'records')) ? 'keyLost' : 'new';
}

/** Makes the device key and an empty vault. It refuses while any record exists. */
export async function createVault(platform) {
  const tables = await openTables(platform.database);
  if (await hasRows(tables, 'records')) throw new Error('A new key would make the existing records unreadable');

  const dataKey = platform.cipher.randomBytes(KEY_BYTES);
  await platform.keyStore.set(DATA_KEY, toBase64(dataKey));
  const { state, recordTypes } = await keyedParts(platform, tables, dataKey);
  const summaryNames = recordTypes.flatMap(summaryRulesOf).map(({ name }) => name);
  await tables.commit([
    ['DELETE FROM state', []],
    ['DELETE FROM summaries', []],
    ...(await state.statements(PHONE_ID, platform.cipher.randomId())),
    ...(await state.statements(BUILT_SUMMARIES, summaryNames)),
  ]);
  // Opening reads the key back, so nothing is ever written under a key that was not kept.
  return openVault(platform);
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
