import { useEffect, useState } from 'react';

import { readLinks } from '../engine/destinations.js';
import { createLineReader } from '../engine/lineReader.js';
import { openDocument } from '../engine/openDocument.js';
import { startParser } from '../engine/parser.js';
import { createDrawingQueue } from './drawingQueue.js';

const ignore = () => {};

function sourceOf(document, ports) {
  const readEmbedded = createLineReader(document);
  const getPage = async (page) => document.getPage(page + 1);
  return {
    getPage,
    queueDrawing: createDrawingQueue(document),
    readLinks: (page) => readLinks(document, page).catch(() => []),
    async readLines(page) {
      const parts = await Promise.allSettled([readEmbedded(page), ports.readRecognised(page)]);
      return parts.flatMap(({ value }) => value ?? []);
    },
    // A moment later, since pdf.js keeps a page's pictures for as long as a render of it is open.
    release: (page) => void setTimeout(() => getPage(page).then((opened) => opened.cleanup(), ignore)),
  };
}

/** What pages are drawn and read from, once the file is open. Whatever goes wrong goes to `ports.onFail`. */
export function useDocument({ id, size, password }, ports) {
  const [source, setSource] = useState(null);

  useEffect(() => {
    const parser = startParser();
    const opening = openDocument({ id, size, password }, ports, parser);
    opening
      .then(({ document, failure }) => {
        setSource(sourceOf(document, ports));
        return failure;
      })
      .catch(({ name, message }) => ports.onFail({ name, message }));
    return () => void opening.then(({ close }) => close(), ignore).then(parser.stop);
  }, [id, size, password, ports]);

  return source;
}
