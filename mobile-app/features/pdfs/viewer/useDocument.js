import { useEffect, useState } from 'react';

import { createLineReader } from '../engine/lineReader.js';
import { openDocument } from '../engine/openDocument.js';

/** `{ document, readLines(page) }` once the file is open. Whatever goes wrong goes to `ports.onFail`. */
export function useDocument({ id, size, password }, ports) {
  const [source, setSource] = useState(null);

  useEffect(() => {
    const opening = openDocument({ id, size, password }, ports);
    opening
      .then(({ document, failure }) => {
        const readEmbedded = createLineReader(document);
        async function readLines(page) {
          const parts = await Promise.allSettled([readEmbedded(page), ports.readRecognised(page)]);
          return parts.flatMap(({ value }) => value ?? []);
        }
        setSource({ document, readLines });
        return failure;
      })
      .catch(({ name, message }) => ports.onFail({ name, message }));
    return () => void opening.then(({ close }) => close()).catch(() => {});
  }, [id, size, password, ports]);

  return source;
}
