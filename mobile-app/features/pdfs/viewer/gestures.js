const WHEEL_PIXELS_PER_E = 200;

/**
 * Two fingers pan and zoom, whichever tool is in hand. A trackpad's pinch comes as a wheel with Ctrl.
 * Listeners get `{ factor, from, to }`, in the element's own pixels.
 * @returns {() => void} Stops watching.
 */
export function watchPinches(element, { onMove, onEnd }) {
  let start = null;
  let pinch = null;

  function pointOf({ clientX, clientY }) {
    const { left, top } = element.getBoundingClientRect();
    return [clientX - left, clientY - top];
  }

  function handleTouch(event) {
    if (event.touches.length !== 2) {
      if (pinch) onEnd(pinch);
      [start, pinch] = [null, null];
      return;
    }
    // Once the WebView has begun to scroll, the touch is its own.
    if (!event.cancelable) return;
    event.preventDefault();
    const [[x1, y1], [x2, y2]] = Array.from(event.touches, pointOf);
    const grip = { middle: [(x1 + x2) / 2, (y1 + y2) / 2], spread: Math.hypot(x2 - x1, y2 - y1) || 1 };
    start ??= grip;
    pinch = { factor: grip.spread / start.spread, from: start.middle, to: grip.middle };
    onMove(pinch);
  }

  function handleWheel(event) {
    if (!event.ctrlKey) return;
    event.preventDefault();
    onEnd({ factor: Math.exp(-event.deltaY / WHEEL_PIXELS_PER_E), from: pointOf(event) });
  }

  const listening = new AbortController();
  const options = { passive: false, signal: listening.signal };
  for (const type of ['touchstart', 'touchmove', 'touchend', 'touchcancel']) {
    element.addEventListener(type, handleTouch, options);
  }
  element.addEventListener('wheel', handleWheel, options);
  return () => listening.abort();
}

/** Follows a finger until it lifts. A second one calls it off, since that is a pinch. */
export function followPointer({ pointerId }, { onMove, onEnd }) {
  const listening = new AbortController();
  const listen = (type, listener) => window.addEventListener(type, listener, { signal: listening.signal });
  function end(isCompleted) {
    listening.abort();
    onEnd(isCompleted);
  }
  listen('pointermove', (event) => event.pointerId === pointerId && onMove(event));
  listen('pointerup', (event) => event.pointerId === pointerId && end(true));
  listen('pointerdown', (event) => event.pointerId !== pointerId && end(false));
  listen('pointercancel', () => end(false));
}
