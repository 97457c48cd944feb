import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';

import { toBase64 } from '../../../utils/bytes.js';
import { stopIfCancelled } from '../../../utils/errors.js';

const MEGABYTE = 1e6;

/** Decrypted pictures as `data:` URIs. They live in memory only, and the least recently seen go first. */
export function createPictureCache(vault, { maxBytes, atOnce }) {
  const uris = new LRUCache({ maxSize: maxBytes, sizeCalculation: (uri) => uri.length });
  const inTurn = pLimit(atOnce);
  const idOf = (media) => media.id ?? media;
  const peek = (media) => uris.get(idOf(media));

  async function decrypt(media) {
    const source = await vault.media.open(media);
    const uri = `data:${source.mimeType};base64,${toBase64(await source.read(0, source.size))}`;
    uris.set(idOf(media), uri);
    return uri;
  }

  return {
    peek,
    /** A picture that scrolled away while it waited its turn is never decrypted. */
    load: (media, signal) =>
      inTurn(() => {
        stopIfCancelled(signal);
        return peek(media) ?? decrypt(media);
      }),
  };
}

const cachesByVault = new WeakMap();

/** Two caches, so that a few whole photos cannot push out a list's thumbnails. */
export function pictureCachesOf(vault) {
  if (!cachesByVault.has(vault)) {
    cachesByVault.set(vault, {
      small: createPictureCache(vault, { maxBytes: 16 * MEGABYTE, atOnce: 8 }),
      large: createPictureCache(vault, { maxBytes: 16 * MEGABYTE, atOnce: 1 }),
    });
  }
  return cachesByVault.get(vault);
}
