import { bytesToHex } from '@noble/hashes/utils.js';

import { AppError, stopIfCancelled } from '../../utils/errors.js';
import { pause } from '../../utils/pause.js';
import { damaged, HEADER_BYTES } from './header.js';

/** The kinds of frame, in the order that they come. The manifest is the last frame. */
export const RECORDS = 1;
export const MEDIA = 2;
export const MANIFEST = 3;

const PREFIX_BYTES = 5;
const SMALLEST_FRAME = 32;
export const LARGEST_FRAME = 64 * 1024 * 1024;

export const readUint32 = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint32(0);

export const uint32 = (value) => Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);

const contextOf = ({ header }, index, kind) => [bytesToHex(header), index, kind];

/** Writes the header, and gives a function that adds one sealed frame after it. */
export async function startFrames(file, key) {
  const append = (bytes) =>
    file.append(bytes).catch((cause) => {
      throw new AppError('common.errors.notSaved', {}, { cause });
    });
  let index = 0;
  await append(key.header);

  return async function writeFrame(kind, plain) {
    const sealed = await key.sealer.seal(plain, contextOf(key, index, kind));
    index += 1;
    await append(Uint8Array.of(...uint32(sealed.length), kind));
    await append(sealed);
    await pause();
  };
}

/**
 * Walks the whole file, and opens the frames of the wanted kinds one at a time.
 * It throws unless the file ends exactly where its manifest does.
 * @returns {AsyncIterable<{ kind: number, plain: Uint8Array, fraction: number }>}
 */
export async function* readFrames(source, key, wantedKinds, signal) {
  const { size } = source;
  for (let offset = HEADER_BYTES, index = 0, kind; kind !== MANIFEST; index += 1) {
    stopIfCancelled(signal);
    const prefix = await source.read(offset, PREFIX_BYTES);
    if (prefix.length < PREFIX_BYTES) throw damaged();
    const length = readUint32(prefix);
    kind = prefix[PREFIX_BYTES - 1];
    offset += PREFIX_BYTES + length;

    const endsInPlace = kind === MANIFEST ? offset === size : offset < size && [RECORDS, MEDIA].includes(kind);
    if (length < SMALLEST_FRAME || length > LARGEST_FRAME || !endsInPlace) throw damaged();
    if (!wantedKinds.includes(kind)) continue;

    const sealed = await source.read(offset - length, length);
    const plain = await key.sealer.open(sealed, contextOf(key, index, kind)).catch((cause) => {
      throw damaged(cause);
    });
    yield { kind, plain, fraction: offset / size };
    await pause();
  }
}
