// The boxes of an MP4 file with one AAC track, as ISO/IEC 14496-12 and -14 lay them out.
import { concatBytes } from '@noble/hashes/utils.js';

import { textToBytes } from '../bytes.js';

export const SAMPLES_PER_FRAME = 1024;

function words(values) {
  const view = new DataView(new ArrayBuffer(values.length * 4));
  values.forEach((value, index) => view.setUint32(index * 4, value));
  return new Uint8Array(view.buffer);
}

function box(type, ...parts) {
  const content = concatBytes(...parts);
  return concatBytes(words([content.length + 8]), textToBytes(type), content);
}

const ONE = 0x10000;
const FULL_VOLUME = 0x1000000;
const IDENTITY = [ONE, 0, 0, 0, ONE, 0, 0, 0, 0x40000000];
const NO_LANGUAGE = 0x55c40000;
const zeros = (count) => Array(count).fill(0);
const descriptor = (tag, bytes) => [tag, bytes.length, ...bytes];

function soundDescription({ objectType, rateIndex, sampleRate, channels }) {
  const aacSetup = descriptor(5, [(objectType << 3) | (rateIndex >> 1), ((rateIndex & 1) << 7) | (channels << 3)]);
  const decoder = descriptor(4, [0x40, 0x15, ...zeros(11), ...aacSetup]);
  const stream = descriptor(3, [0, 1, 0, ...decoder, ...descriptor(6, [2])]);
  return box(
    'mp4a',
    words([0, 1, 0, 0, channels * ONE + 16, 0, sampleRate * ONE]),
    box('esds', words([0]), Uint8Array.from(stream)),
  );
}

const sampleTable = (format, sizes, soundStart) =>
  box(
    'stbl',
    box('stsd', words([0, 1]), soundDescription(format)),
    box('stts', words([0, 1, sizes.length, SAMPLES_PER_FRAME])),
    box('stsc', words([0, 1, 1, sizes.length, 1])),
    box('stsz', words([0, 0, sizes.length]), words(sizes)),
    box('stco', words([0, 1, soundStart])),
  );

function movie(format, sizes, soundStart) {
  const duration = sizes.length * SAMPLES_PER_FRAME;
  const timing = [0, 0, 0, format.sampleRate, duration];
  const selfContained = box('dinf', box('dref', words([0, 1]), box('url ', words([1]))));
  return box(
    'moov',
    box('mvhd', words([...timing, ONE, FULL_VOLUME, 0, 0, ...IDENTITY, ...zeros(6), 2])),
    box(
      'trak',
      box('tkhd', words([3, 0, 0, 1, 0, duration, 0, 0, 0, FULL_VOLUME, ...IDENTITY, 0, 0])),
      box(
        'mdia',
        box('mdhd', words([...timing, NO_LANGUAGE])),
        box('hdlr', words([0, 0]), textToBytes('soun'), new Uint8Array(13)),
        box('minf', box('smhd', words([0, 0])), selfContained, sampleTable(format, sizes, soundStart)),
      ),
    ),
  );
}

/** All of an M4A file that comes before its frames, which have these `sizes` and `soundBytes` in all. */
export function m4aHeader(format, sizes, soundBytes) {
  const headerFor = (soundStart) =>
    concatBytes(
      box('ftyp', textToBytes('M4A \0\0\0\0M4A mp42isom')),
      movie(format, sizes, soundStart),
      words([soundBytes + 8]),
      textToBytes('mdat'),
    );
  return headerFor(headerFor(0).length);
}
