// Each type with its extension and the way that its first bytes begin.
const TYPES = [
  ['image/jpeg', 'jpg', /^\xff\xd8\xff/],
  ['image/png', 'png', /^\x89PNG/],
  ['image/gif', 'gif', /^GIF8/],
  ['image/webp', 'webp', /^RIFF.{4}WEBP/s],
  ['image/heic', 'heic', /^.{4}ftyp(hei.|hev.|m[is]f1)/s],
  ['image/avif', 'avif', /^.{4}ftypavi/s],
  ['audio/mp4', 'm4a', /^.{4}ftyp/s],
  ['audio/wav', 'wav', /^RIFF.{4}WAVE/s],
  ['audio/aac', 'aac', /^\xff[\xf0\xf1\xf8\xf9]/],
  ['audio/mpeg', 'mp3', /^(ID3|\xff[\xe2-\xff])/],
  ['audio/ogg', 'ogg', /^OggS/],
  ['audio/flac', 'flac', /^fLaC/],
  ['audio/x-caf', 'caf', /^caff/],
  ['audio/webm', 'webm', /^.E\xdf\xa3/s],
];
const SIGNATURE_BYTES = 12;

/**
 * What a picture or a sound really is, whatever its name says, or undefined.
 * @param {import('./bytes.js').ByteSource} source
 */
export async function mediaTypeOf(source) {
  const start = String.fromCharCode(...(await source.read(0, SIGNATURE_BYTES)));
  return TYPES.find(([, , signature]) => signature.test(start))?.[0];
}

export const extensionOf = (mimeType) => TYPES.find(([type]) => type === mimeType)?.[1] ?? 'dat';
