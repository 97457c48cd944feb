const HEADER_BYTES = 7;
const CHECKSUM_BYTES = 2;
const WINDOW_BYTES = 256 * 1024;
const SAMPLE_RATES = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000];

function formatAt(bytes, at) {
  const rateIndex = (bytes[at + 2] >> 2) & 0x0f;
  return {
    objectType: (bytes[at + 2] >> 6) + 1,
    rateIndex,
    sampleRate: SAMPLE_RATES[rateIndex],
    channels: ((bytes[at + 2] & 1) << 2) | (bytes[at + 3] >> 6),
  };
}

/**
 * Finds the frames of an ADTS stream: AAC in which every frame has a header of its own, so that
 * a file cut off anywhere loses only its last frame.
 * @param {import('../bytes.js').ByteSource} source
 * @returns {Promise<{ format?: object, starts: number[], sizes: number[] }>} Frames without their headers.
 */
export async function findFrames(source) {
  const { size } = source;
  const found = { starts: [], sizes: [] };
  for (let offset = 0, at; offset + HEADER_BYTES <= size; offset += at) {
    const bytes = await source.read(offset, WINDOW_BYTES);
    for (at = 0; at + HEADER_BYTES <= bytes.length;) {
      const header = HEADER_BYTES + (bytes[at + 1] & 1 ? 0 : CHECKSUM_BYTES);
      const length = ((bytes[at + 3] & 3) << 11) | (bytes[at + 4] << 3) | (bytes[at + 5] >> 5);
      if (bytes[at] !== 0xff || (bytes[at + 1] & 0xf6) !== 0xf0 || length <= header) {
        at += 1;
        continue;
      }
      if (offset + at + length > size) return found;
      found.format ??= formatAt(bytes, at);
      found.starts.push(offset + at + header);
      found.sizes.push(length - header);
      at += length;
    }
  }
  return found;
}
