import { clamp } from '../../../utils/collections.js';

const COLUMNS = 6;

// For two to five photos. Each tile is [column, row, columns, rows] on a grid of squares.
const PATTERNS = {
  2: [
    [0, 0, 3, 4],
    [3, 0, 3, 4],
  ],
  3: [
    [0, 0, 4, 4],
    [4, 0, 2, 2],
    [4, 2, 2, 2],
  ],
  4: [
    [0, 0, 4, 2],
    [4, 0, 2, 2],
    [0, 2, 2, 2],
    [2, 2, 4, 2],
  ],
  5: [
    [0, 0, 3, 2],
    [3, 0, 3, 2],
    [0, 2, 2, 2],
    [2, 2, 2, 2],
    [4, 2, 2, 2],
  ],
};
const MOST_TILES = 5;

/**
 * Lays an entry's photos out in one block that leaves room to write beneath it.
 * @returns {{ height: number, hidden: number, tiles: { photo, frame: { left, top, width, height } }[] }}
 */
export function mosaicOf(photos, width, gap) {
  const step = (width + gap) / COLUMNS;
  const pattern = PATTERNS[Math.min(photos.length, MOST_TILES)] ?? [
    [0, 0, COLUMNS, clamp(COLUMNS / photos[0].aspect, 2, 5)],
  ];
  const tiles = pattern.map(([column, row, columns, rows], index) => ({
    photo: photos[index],
    frame: { left: column * step, top: row * step, width: columns * step - gap, height: rows * step - gap },
  }));
  const { top, height } = tiles.at(-1).frame;
  return { tiles, height: top + height, hidden: photos.length - tiles.length };
}
