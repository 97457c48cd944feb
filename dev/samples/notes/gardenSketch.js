import { range } from '../../../mobile-app/utils/collections.js';
import { strokeOf } from '../../../mobile-app/utils/ink/index.js';

const TURN = 2 * Math.PI;

/** A stroke through `at(0)` to `at(1)`, with the wobble of a hand. */
function drawn(tool, color, size, at, steps = 24) {
  const points = range(steps + 1).flatMap((step) => {
    const [x, y] = at(step / steps);
    return [x + Math.sin(y / 17 + step / 3), y + Math.cos(x / 23 + step / 4)];
  });
  return strokeOf({ tool, [tool]: { color, size } }, points);
}

const straight = (fromX, fromY, toX, toY) => (share) => [fromX + (toX - fromX) * share, fromY + (toY - fromY) * share];

const round =
  (x, y, radius, lobes = 0) =>
  (share) => {
    const reach = radius * (1 + (lobes ? 0.16 * Math.abs(Math.sin((share * TURN * lobes) / 2)) : 0));
    return [x + reach * Math.cos(share * TURN * 1.02), y + reach * Math.sin(share * TURN * 1.02)];
  };

const path = (share) => [178 + 34 * Math.sin(share * 5.2) + 70 * share, 222 - 128 * share];

/** The plan of a back garden: a fence, a tree, a path to a terrace, beds and a pond. */
export const gardenSketch = () => [
  drawn('highlighter', 'green', 'broad', round(84, 88, 20)),
  drawn('highlighter', 'amber', 'broad', path),
  drawn('highlighter', 'violet', 'broad', straight(52, 192, 132, 196)),
  drawn('highlighter', 'blue', 'broad', round(284, 178, 10)),
  ...[
    [24, 30, 338, 28],
    [336, 24, 338, 230],
    [340, 228, 204, 230],
    [154, 230, 22, 228],
    [26, 234, 27, 26],
  ].map((ends) => drawn('pen', 'ink', 'medium', straight(...ends))),
  ...[46, 60, 74].map((y) => drawn('pen', 'orange', 'fine', straight(186, y, 318, y), 12)),
  drawn('pen', 'teal', 'medium', round(84, 88, 36, 9), 72),
  drawn('pen', 'teal', 'fine', round(84, 88, 3), 8),
  ...[54, 80, 106, 132].map((x) => drawn('pen', 'violet', 'fine', round(x, 194, 9, 5), 30)),
  ...[0.12, 0.32, 0.52, 0.72, 0.92].map((share) => drawn('pen', 'ink', 'fine', round(...path(share), 8), 14)),
  drawn('pen', 'blue', 'medium', round(284, 178, 27)),
];
