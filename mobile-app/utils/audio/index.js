import { findFrames } from './adts.js';
import { m4aHeader, SAMPLES_PER_FRAME } from './m4aHeader.js';

/** The index of the last of these rising numbers that is at most `value`, or 0. */
function indexAt(numbers, value) {
  let [low, high] = [0, numbers.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (numbers[middle] <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

/**
 * Presents an ADTS recording, whole or cut short, as an M4A file, without decoding or copying it.
 * ADTS survives a crash, but states no length, and Android's player cannot seek in it.
 * @param {import('../bytes.js').ByteSource} adts
 * @returns {Promise<import('../bytes.js').ByteSource & { mimeType, durationSec } | null>} Null if it holds no sound.
 */
export async function m4aOf(adts) {
  const { format, starts, sizes } = await findFrames(adts);
  if (!format?.sampleRate) return null;

  let soundBytes = 0;
  const packedStarts = sizes.map((frameSize) => (soundBytes += frameSize) - frameSize);
  const header = m4aHeader(format, sizes, soundBytes);
  const size = header.length + soundBytes;

  async function readSound(from, into) {
    const [first, last] = [indexAt(packedStarts, from), indexAt(packedStarts, from + into.length - 1)];
    const raw = await adts.read(starts[first], starts[last] + sizes[last] - starts[first]);
    for (let frame = first; frame <= last; frame += 1) {
      const at = packedStarts[frame] - from;
      const start = starts[frame] - starts[first];
      into.set(
        raw.subarray(start + Math.max(0, -at), start + Math.min(sizes[frame], into.length - at)),
        Math.max(0, at),
      );
    }
  }

  async function read(offset, length) {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
    const fromHeader = header.subarray(offset, offset + bytes.length);
    bytes.set(fromHeader);
    if (fromHeader.length < bytes.length)
      await readSound(Math.max(0, offset - header.length), bytes.subarray(fromHeader.length));
    return bytes;
  }

  return { size, read, mimeType: 'audio/mp4', durationSec: (sizes.length * SAMPLES_PER_FRAME) / format.sampleRate };
}
