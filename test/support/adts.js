/** A mono 44.1 kHz AAC frame of silence. */
export const SILENT_FRAME = [0x00, 0xc8, 0x00, 0x80, 0x23, 0x80];

/** What a phone's recorder writes: each of these frames under an ADTS header. */
export const adtsOf = (frames) =>
  Uint8Array.from(
    frames.flatMap((frame) => {
      const length = frame.length + 7;
      return [0xff, 0xf1, 0x50, 0x40 | (length >> 11), length >> 3, (length << 5) | 0x1f, 0xfc, ...frame];
    }),
  );
