import fc from 'fast-check';

import { m4aOf } from '../../../mobile-app/utils/audio/index.js';
import { sourceOfBytes } from '../../../mobile-app/utils/bytes.js';
import { range } from '../../../mobile-app/utils/collections.js';
import { mediaTypeOf } from '../../../mobile-app/utils/mediaTypes.js';
import { adtsOf } from '../../support/adts.js';

const anyFrames = fc.array(fc.uint8Array({ minLength: 1, maxLength: 300, size: 'max' }), { minLength: 2 });

async function soundIn(m4a) {
  const file = Buffer.from(await m4a.read(0, m4a.size));
  return file.subarray(file.readUInt32BE(file.indexOf('stco') + 12));
}

test('a recording cut off anywhere in its last frame keeps all the others', () =>
  fc.assert(
    fc.asyncProperty(anyFrames, fc.nat(), async (frames, cut) => {
      const m4a = await m4aOf(sourceOfBytes(adtsOf(frames).slice(0, -1 - (cut % (frames.at(-1).length + 7)))));
      expect(await soundIn(m4a)).toEqual(Buffer.concat(frames.slice(0, -1)));
      expect(m4a.durationSec).toBeCloseTo(((frames.length - 1) * 1024) / 44100, 6);
    }),
  ));

test('any piece of the file reads the same as that part of the whole', () =>
  fc.assert(
    fc.asyncProperty(anyFrames, fc.nat(3000), fc.nat(3000), async (frames, offset, length) => {
      const m4a = await m4aOf(sourceOfBytes(adtsOf(frames)));
      expect(await m4a.read(offset, length)).toEqual((await m4a.read(0, m4a.size)).slice(offset, offset + length));
    }),
  ));

test('a long recording is scanned in pieces without losing a frame', async () => {
  const frames = range(4000).map((index) => Buffer.alloc(150 + (index % 71), index));
  const m4a = await m4aOf(sourceOfBytes(adtsOf(frames)));
  expect((await soundIn(m4a)).equals(Buffer.concat(frames))).toBe(true);
  expect(await mediaTypeOf(m4a)).toBe('audio/mp4');
});

test.each([0, 3, 4096])('%i bytes of nothing hold no sound', async (size) => {
  expect(await m4aOf(sourceOfBytes(new Uint8Array(size)))).toBeNull();
});
