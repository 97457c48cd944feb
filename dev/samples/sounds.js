import { waveformOf } from '../../mobile-app/features/memos/model/index.js';
import { textToBytes } from '../../mobile-app/utils/bytes.js';
import { range } from '../../mobile-app/utils/collections.js';
import { createRandom } from './random.js';

const RATE = 8000;
const NOTES_PER_SECOND = 4;
const PENTATONIC_HZ = [262, 294, 330, 392, 440, 523];
const HEADER_BYTES = 44;

/** A WAV file of 8-bit mono samples, still silent. */
function emptyWave(sampleCount) {
  const bytes = new Uint8Array(HEADER_BYTES + sampleCount);
  bytes.set(textToBytes('RIFF....WAVEfmt ....................data'));
  const words = { 4: bytes.length - 8, 16: 16, 20: 0x10001, 24: RATE, 28: RATE, 32: 0x80001, 40: sampleCount };
  for (const [offset, word] of Object.entries(words)) new DataView(bytes.buffer).setUint32(Number(offset), word, true);
  return bytes;
}

/** A little tune on chimes, as a WAV file's `bytes` and the `levels` of its notes. */
export function composeTune(seconds) {
  const random = createRandom(seconds);
  const noteLength = RATE / NOTES_PER_SECOND;
  const levels = range(Math.round(seconds * NOTES_PER_SECOND)).map(
    (note) => 0.1 + 0.9 * random.fraction() * Math.abs(Math.sin(note / 7)),
  );
  const chimes = PENTATONIC_HZ.map((pitch) =>
    range(noteLength).map((at) => Math.sin((2 * Math.PI * pitch * at) / RATE) * (1 - at / noteLength)),
  );
  const bytes = emptyWave(levels.length * noteLength);
  levels.forEach((level, note) =>
    bytes.set(
      random.pick(chimes).map((sample) => 128 + 80 * level * sample),
      HEADER_BYTES + note * noteLength,
    ),
  );
  return { bytes, levels };
}

/** Stores a tune, and returns it as one of an entry's `memos`. */
export async function sampleMemo(vault, { durationSec, ...fields }) {
  const { bytes, levels } = composeTune(durationSec);
  const media = await vault.save('media', await vault.media.store(bytes, { kind: 'audio', mimeType: 'audio/wav' }));
  return { mediaId: media.id, durationSec, waveform: waveformOf(levels), ...fields };
}
