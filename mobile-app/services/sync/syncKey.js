import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';

const SECRET_BYTES = 16;
const CHECK_BYTES = 4;
const KEY_LENGTH = 32;
const GROUPS = /.{1,4}/g;

const spell = (secret) => base32crockford.encode(concatBytes(secret, sha256(secret).subarray(0, CHECK_BYTES)));

/** 128 random bits and a checksum, as 32 letters and digits with no I, L, O or U among them. */
export const createSyncKey = (cipher) => spell(cipher.randomBytes(SECRET_BYTES));

export const secretOf = (syncKey) => base32crockford.decode(syncKey).subarray(0, SECRET_BYTES);

export const groupsOf = (syncKey) => syncKey.match(GROUPS);

/**
 * A key as a person typed it. Case, width, spaces, dashes and look-alike letters do not matter.
 * @returns {{ syncKey: string } | { problem: 'short' | 'long' | 'typo' }}
 */
export function readSyncKey(text) {
  const typed = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  if (typed.length !== KEY_LENGTH) return { problem: typed.length < KEY_LENGTH ? 'short' : 'long' };
  return /^[0-9A-TV-Z]+$/.test(typed) && spell(secretOf(typed)) === typed ? { syncKey: typed } : { problem: 'typo' };
}
