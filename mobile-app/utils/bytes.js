const encoder = new TextEncoder();
const decoder = new TextDecoder();

export { fromByteArray as toBase64, toByteArray as fromBase64 } from 'base64-js';

export const textToBytes = (text) => encoder.encode(text);
export const bytesToText = (bytes) => decoder.decode(bytes);

/**
 * Anything that can be read piece by piece: a picked file, a stored photo, bytes in memory.
 * @typedef {object} ByteSource
 * @property {number} size
 * @property {(offset: number, length: number) => Promise<Uint8Array>} read Shorter only at the end.
 */

/** @returns {ByteSource} */
export const sourceOfBytes = (bytes) => ({
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});
