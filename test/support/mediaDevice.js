import { sourceOfBytes } from '../../mobile-app/utils/bytes.js';
import { mediaTypeOf } from '../../mobile-app/utils/mediaTypes.js';
import { createTestVault } from './testVault.js';

export const jpegOf = (content) => Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), Buffer.from(content)]);

export const soundOf = (content) => Buffer.from(`\0\0\0\0ftypM4A ${content}`);

/** The real vault, with files and image tools in memory. `plaintext` holds every file not yet released. */
export async function createMediaDevice(overrides) {
  const plaintext = new Set();
  const shared = [];

  function plainFile(name, content = '', mimeType = null) {
    const parts = [Buffer.from(content)];
    const file = {
      name,
      mimeType,
      size: parts[0].length,
      bytes: () => (parts[0] = parts.length > 1 ? Buffer.concat(parts.splice(0)) : parts[0]),
      read: async (offset, length) => new Uint8Array(await sourceOfBytes(file.bytes()).read(offset, length)),
      append: async (bytes) => void (parts.push(Buffer.from(bytes)), (file.size += bytes.length)),
      release: async () => void plaintext.delete(file),
    };
    plaintext.add(file);
    return file;
  }

  const files = {
    create: async (name, mimeType) => plainFile(name, '', mimeType),
    share: async (file) => void shared.push(file.bytes()),
  };
  const imageTools = {
    async upright(file, side) {
      if (!(await mediaTypeOf(file))?.startsWith('image/')) throw new Error('Not a picture');
      return Object.assign(plainFile('upright.jpg', jpegOf(`pixels ${side}`), 'image/jpeg'), {
        width: side,
        height: side / 2,
      });
    },
  };
  return { ...(await createTestVault(overrides)), files, imageTools, plainFile, plaintext, shared };
}

/** Makes an object's method fail as on a full disk after so many calls, until the returned function is called. */
export function fillDisk(target, method, callsLeft = 0) {
  const working = target[method];
  let left = callsLeft;
  target[method] = (...parameters) =>
    (left -= 1) < 0 ? Promise.reject(new Error('disk is full')) : working(...parameters);
  return () => void (target[method] = working);
}
