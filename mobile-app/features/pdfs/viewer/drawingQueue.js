import pLimit from 'p-limit';

import { sortBy } from '../../../utils/collections.js';

const DRAWINGS_PER_CLEANUP = 40;

/**
 * Draws a document's pages one at a time, nearest first, so that the one being looked at waits for no other.
 * @returns {(drawing: { distance: () => number, draw: () => Promise }) => () => void} Adds a drawing,
 *   and gives the way to withdraw it.
 */
export function createDrawingQueue(document) {
  const inTurn = pLimit(1);
  const waiting = new Set();
  let drawn = 0;

  async function drawNearest() {
    const [nearest] = sortBy([...waiting], ({ distance }) => distance());
    if (!nearest) return;
    waiting.delete(nearest);
    await nearest.draw();
    drawn += 1;
    // pdf.js keeps every font and shared picture until it is told. It refuses while a page is being read.
    if (drawn % DRAWINGS_PER_CLEANUP === 0) await document.cleanup().catch(() => {});
  }

  return function add(drawing) {
    waiting.add(drawing);
    inTurn(drawNearest);
    return () => void waiting.delete(drawing);
  };
}
