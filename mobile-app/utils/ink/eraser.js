import { pointPairs } from './pens.js';

const ERASER_RADIUS = 8;

function distanceToSegment([x, y], [fromX, fromY], [toX, toY]) {
  const [alongX, alongY] = [toX - fromX, toY - fromY];
  const share = ((x - fromX) * alongX + (y - fromY) * alongY) / (alongX ** 2 + alongY ** 2 || 1);
  const nearest = Math.min(Math.max(share, 0), 1);
  return Math.hypot(x - fromX - nearest * alongX, y - fromY - nearest * alongY);
}

const sideOf = ([x, y], from, to) => (to[0] - from[0]) * (y - from[1]) - (to[1] - from[1]) * (x - from[0]);
const straddles = (segment, line) => sideOf(segment[0], ...line) * sideOf(segment[1], ...line) < 0;

const meet = (first, second, reach) =>
  (straddles(first, second) && straddles(second, first)) ||
  first.some((end) => distanceToSegment(end, ...second) <= reach) ||
  second.some((end) => distanceToSegment(end, ...first) <= reach);

/** The strokes left once the eraser has moved between two `[x, y]` points: the same list if it met none. */
export function eraseAlong(strokes, from, to, radius = ERASER_RADIUS) {
  const kept = strokes.filter(
    (stroke) =>
      !pointPairs(stroke).some((point, index, points) =>
        meet([points[index - 1] ?? point, point], [from, to], radius + stroke.width / 2),
      ),
  );
  return kept.length === strokes.length ? strokes : kept;
}
