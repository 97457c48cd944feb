// These run on the UI thread, as a finger moves.

const MOST_ZOOM = 5;

const FLICK_SECONDS = 0.15;

/** The size of a photo that just fits the screen. */
function fittedSize(aspect, frame) {
  'worklet';
  const width = Math.min(frame.width, frame.height * aspect);
  return { width, height: width / aspect };
}

/** The nearest view in which no edge of the photo has come away from the screen's. */
export function withinBounds({ scale, x, y }, aspect, frame) {
  'worklet';
  const { width, height } = fittedSize(aspect, frame);
  const spareX = Math.max(0, (width * scale - frame.width) / 2);
  const spareY = Math.max(0, (height * scale - frame.height) / 2);
  return { scale, x: Math.min(Math.max(x, -spareX), spareX), y: Math.min(Math.max(y, -spareY), spareY) };
}

/** The view at a new scale, with what lies under `point` staying there. */
export function zoomedAt(view, wantedScale, point, frame) {
  'worklet';
  const scale = Math.min(Math.max(wantedScale, 1), MOST_ZOOM);
  const fromMiddleX = point.x - frame.width / 2;
  const fromMiddleY = point.y - frame.height / 2;
  return {
    scale,
    x: fromMiddleX - ((fromMiddleX - view.x) * scale) / view.scale,
    y: fromMiddleY - ((fromMiddleY - view.y) * scale) / view.scale,
  };
}

/** -1, 0 or 1: which way a drag went, if it went, or was flicked, a quarter of `length`. */
export function swipeDirection(distance, velocity, length) {
  'worklet';
  const reach = distance + velocity * FLICK_SECONDS;
  return Math.abs(reach) > length / 4 ? Math.sign(reach) : 0;
}
