import { fromBase64 } from '../../../utils/bytes.js';
import { range } from '../../../utils/collections.js';

/** The most of a file that crosses the bridge in one message. */
export const PIECE_BYTES = 768 * 1024;

export const offsetsIn = (size) => range(Math.ceil(size / PIECE_BYTES)).map((index) => index * PIECE_BYTES);

export async function readWhole({ id, size }, { readRange }, onProgress) {
  const bytes = new Uint8Array(size);
  for (const offset of offsetsIn(size)) {
    bytes.set(fromBase64(await readRange(id, offset, PIECE_BYTES)), offset);
    await onProgress?.(offset / size);
  }
  return bytes;
}
