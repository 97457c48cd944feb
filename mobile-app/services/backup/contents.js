import { concatBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { bytesToText, textToBytes } from '../../utils/bytes.js';
import { revisionSchema } from '../vault/index.js';
import { LARGEST_FRAME, readUint32, uint32 } from './frames.js';
import { damaged } from './header.js';

// What each kind of frame holds once it is opened.

const loadZip = async () => (await import('jszip')).default;

const readingAs = (read) => (plain) =>
  read(plain).catch((cause) => {
    throw damaged(cause);
  });

/** Stops as soon as an entry inflates to more than any frame may hold. */
const inflate = (entry) =>
  new Promise((resolve, reject) => {
    const pieces = [];
    let size = 0;
    const stream = entry.internalStream('uint8array');
    stream.on('data', (piece) => {
      size += piece.length;
      if (size <= LARGEST_FRAME) return pieces.push(piece);
      stream.pause();
      return reject(new RangeError('The entry is too large'));
    });
    stream
      .on('error', reject)
      .on('end', () => resolve(concatBytes(...pieces)))
      .resume();
  });

const zippedJson = (name, schema) => ({
  async pack(value) {
    const archive = new (await loadZip())().file(name, textToBytes(JSON.stringify(value)));
    return archive.generateAsync({ type: 'uint8array', compression: 'DEFLATE', compressionOptions: { level: 1 } });
  },
  unpack: readingAs(async (plain) => {
    const archive = await (await loadZip()).loadAsync(plain);
    return schema.parse(JSON.parse(bytesToText(await inflate(archive.file(name)))));
  }),
});

export const recordsFrame = zippedJson('records.json', z.array(revisionSchema));

export const manifestFrame = zippedJson(
  'manifest.json',
  z.object({
    createdAt: revisionSchema.shape.updatedAt,
    counts: z.record(z.string(), z.int()),
    revisions: z.int(),
    recordBytes: z.number(),
    chunks: z.int(),
  }),
);

const chunkList = z.array(z.tuple([z.string(), z.int().nonnegative(), z.int().positive()]));

/** `{ id, index, sealed }` chunks after a list of them. A zip would add nothing but a checksum, which is slow in JavaScript. */
export const mediaFrame = {
  pack(chunks) {
    const list = textToBytes(JSON.stringify(chunks.map(({ id, index, sealed }) => [id, index, sealed.length])));
    return concatBytes(uint32(list.length), list, ...chunks.map(({ sealed }) => sealed));
  },
  unpack: readingAs(async (plain) => {
    let offset = 0;
    const take = (length) => plain.subarray(offset, (offset += length));
    const list = chunkList.parse(JSON.parse(bytesToText(take(readUint32(take(4))))));
    return list.map(([id, index, length]) => ({ id, index, sealed: take(length) }));
  }),
};
