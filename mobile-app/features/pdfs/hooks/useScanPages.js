import { useState } from 'react';

import { useAction, useDevice, useJob, usePermission, useVault } from '../../../hooks/index.js';
import { LIMITS } from '../model/pages.js';
import { takeInPictures } from '../services/scanning.js';

/** The pages of a scan that is not saved yet. They are held in memory, never on disk. */
export function useScanPages() {
  const vault = useVault();
  const { scanner, imageTools } = useDevice();
  const camera = usePermission('camera');
  const act = useAction();
  const job = useJob();
  const [pages, setPages] = useState([]);

  async function capture(maxPages, onPage) {
    const { value: pictures } = await act(async () => (await camera.ensureOrExplain()) && scanner.scan({ maxPages }));
    if (!pictures?.length) return;
    await job.run((options) => takeInPictures({ vault, imageTools }, pictures, { ...options, maxPages, onPage }));
  }

  const insert = (page, index) =>
    setPages((all) => {
      const others = all.filter((each) => each !== page);
      return [...others.slice(0, index), page, ...others.slice(index)];
    });

  return {
    pages,
    job,
    hasRoom: pages.length < LIMITS.scannedPages,
    add: () => capture(LIMITS.scannedPages - pages.length, (page) => insert(page, Infinity)),
    retake: (old) => capture(1, (page) => setPages((all) => all.map((each) => (each === old ? page : each)))),
    move: insert,
    remove(page) {
      setPages((all) => all.filter((each) => each !== page));
      return { undo: () => insert(page, pages.indexOf(page)) };
    },
  };
}
