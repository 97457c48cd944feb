import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';

import { textToBytes } from '../../utils/bytes.js';
import { AppError, stopIfCancelled } from '../../utils/errors.js';
import { createSealer, KEY_BYTES } from '../vault/index.js';

const MAGIC = textToBytes('MORROWLEAF');
const BACKUP_FORMAT = 1;
const SALT_BYTES = 16;
const VERIFIER_BYTES = 16;
const CHECKSUM_BYTES = 4;
const SALT_AT = MAGIC.length + 4;
const VERIFIER_AT = SALT_AT + SALT_BYTES;
const CHECKSUM_AT = VERIFIER_AT + VERIFIER_BYTES;

export const HEADER_BYTES = CHECKSUM_AT + CHECKSUM_BYTES;
const SHORTEST_PASSPHRASE = 8;

/** One of OWASP's settings for scrypt. It takes 32 MiB. */
const COST = { logN: 15, r: 8, p: 3 };
const HIGHEST_COST = { logN: 17, r: 8, p: 10 };
const PAINT_EVERY_MS = 100;

/** @typedef {{ header: Uint8Array, sealer: object }} BackupKey */

export const damaged = (cause) => new AppError('backup.errors.damaged', {}, { cause });

export const isLongEnough = (passphrase) => [...passphrase.normalize('NFC')].length >= SHORTEST_PASSPHRASE;

export const sameBytes = (first, second) => bytesToHex(first) === bytesToHex(second);

const checksumOf = (header) => sha256(header.subarray(0, CHECKSUM_AT)).subarray(0, CHECKSUM_BYTES);

async function stretch(cipher, passphrase, { salt, cost: { logN, r, p }, signal, onProgress }) {
  const stretched = await scryptAsync(textToBytes(passphrase.normalize('NFKC')), salt, {
    N: 2 ** logN,
    r,
    p,
    dkLen: KEY_BYTES + VERIFIER_BYTES,
    asyncTick: PAINT_EVERY_MS,
    onProgress(fraction) {
      stopIfCancelled(signal);
      onProgress?.(fraction);
    },
  });
  return { sealer: await createSealer(cipher, stretched.slice(0, KEY_BYTES)), verifier: stretched.slice(KEY_BYTES) };
}

/** @returns {Promise<BackupKey>} For one new backup. */
export async function createBackupKey(cipher, passphrase, { cost = COST, ...job } = {}) {
  if (!isLongEnough(passphrase)) throw new AppError('backup.errors.tooShort');
  const salt = cipher.randomBytes(SALT_BYTES);
  const { sealer, verifier } = await stretch(cipher, passphrase, { salt, cost, ...job });
  const start = concatBytes(MAGIC, Uint8Array.of(BACKUP_FORMAT, cost.logN, cost.r, cost.p), salt, verifier);
  return { header: concatBytes(start, checksumOf(start)), sealer };
}

/** Says, before any passphrase is asked for, whether this release can open the file. */
export async function readHeader(source) {
  const header = await source.read(0, HEADER_BYTES);
  if (!sameBytes(header.subarray(0, MAGIC.length), MAGIC)) throw new AppError('backup.errors.notABackup');
  const [format, logN, r, p] = header.subarray(MAGIC.length, SALT_AT);
  if (format > BACKUP_FORMAT) throw new AppError('backup.errors.newer');

  // The checksum keeps a damaged salt from passing for a wrong passphrase.
  const cost = { logN, r, p };
  const isBearable = Object.entries(cost).every(([name, value]) => value >= 1 && value <= HIGHEST_COST[name]);
  if (!isBearable || !sameBytes(header.subarray(CHECKSUM_AT), checksumOf(header))) throw damaged();
  return { header, cost };
}

/** @returns {Promise<BackupKey>} */
export async function unlockBackup(cipher, source, passphrase, job) {
  const { header, cost } = await readHeader(source);
  const { sealer, verifier } = await stretch(cipher, passphrase, {
    salt: header.slice(SALT_AT, VERIFIER_AT),
    cost,
    ...job,
  });
  if (!sameBytes(verifier, header.subarray(VERIFIER_AT, CHECKSUM_AT)))
    throw new AppError('backup.errors.wrongPassphrase');
  return { header, sealer };
}
