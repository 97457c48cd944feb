import { useEffect, useState } from 'react';

import { useVault } from '../../../hooks/index.js';
import { pictureCachesOf } from '../services/pictureCache.js';

// Sync brings a photo some time after its entry.
const RETRY_MS = 5000;

/**
 * A stored picture's `uri` once it is decrypted, or `isMissing`.
 * @param {string | object | null} media An id, or what `vault.media.store` returned.
 * @param {'small' | 'large'} size
 */
export function usePicture(media, size) {
  const cache = pictureCachesOf(useVault())[size];
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    if (!media) return undefined;
    const controller = new AbortController();
    let timer;
    async function load() {
      const uri = await cache.load(media, controller.signal).catch(() => undefined);
      if (controller.signal.aborted) return;
      setOutcome({ media, uri, isMissing: !uri });
      if (!uri) timer = setTimeout(load, RETRY_MS);
    }
    load();
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [cache, media]);

  return media && outcome?.media === media ? outcome : { uri: media ? cache.peek(media) : undefined, isMissing: false };
}
