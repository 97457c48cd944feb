import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { textToBytes } from './bytes.js';

/**
 * A UUID (version 8) that every phone derives alike from the same parts.
 * Ids are stored and synced in the clear, so no part may be something that a person wrote.
 */
export function derivedId(...parts) {
  const bytes = sha256(textToBytes(JSON.stringify(parts))).slice(0, 16);
  bytes[6] = (bytes[6] & 0x0f) | 0x80;
  bytes[8] = (bytes[8] & 0x3f) | 0x80;
  return bytesToHex(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
