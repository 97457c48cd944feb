import { importBackup, openBackup, writeBackup } from '../../mobile-app/services/backup/index.js';
import { sourceOfBytes } from '../../mobile-app/utils/bytes.js';
import { createMemoryFile } from './nodePlatform.js';

export const PASSPHRASE = 'juniper by the weir';

/** So that a test can open hundreds of backups. */
const CHEAP = { logN: 4, r: 1, p: 1 };

/** @returns {Promise<{ bytes: Uint8Array }>} With what `writeBackup` reports. */
export async function backUp(phone, { passphrase = PASSPHRASE, ...options } = {}) {
  const file = createMemoryFile();
  return { ...(await writeBackup(phone, file, passphrase, { cost: CHEAP, ...options })), bytes: file.bytes };
}

export const lookInto = (phone, { bytes }, passphrase = PASSPHRASE) =>
  openBackup(phone, sourceOfBytes(bytes), passphrase);

export const restore = async (phone, backup, options) =>
  importBackup(phone.vault, await lookInto(phone, backup), options);
