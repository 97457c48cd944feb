import { useEffect, useRef } from 'react';

import { canvasDensity } from '../model/layout.js';

// Safari frees a canvas's memory at once only when it is emptied.
const release = (canvas) => Object.assign(canvas, { width: 0, height: 0 });

const percent = (part, whole) => `${(100 * part) / whole}%`;

/** A canvas that lies over an area of a page, and its pixels for each of the page's. */
function canvasFor({ pageWidth, pageHeight, left, top, width, height, zoom }) {
  const density = canvasDensity({ width, height }, window.devicePixelRatio * zoom);
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(width * density);
  canvas.height = Math.ceil(height * density);
  Object.assign(canvas.style, {
    left: percent(left, pageWidth),
    top: percent(top, pageHeight),
    width: percent(canvas.width / density, pageWidth),
    height: percent(canvas.height / density, pageHeight),
  });
  return { canvas, density };
}

async function paint({ canvas, density }, page, { rotation, pageWidth, left, top }, signal) {
  if (signal.aborted) return;
  const scale = (density * pageWidth) / page.getViewport({ scale: 1, rotation }).width;
  const viewport = page.getViewport({ scale, rotation, offsetX: -left * density, offsetY: -top * density });
  const rendering = page.render({ canvas, viewport });
  signal.addEventListener('abort', () => rendering.cancel());
  await rendering.promise;
}

/** How far an element lies from a third of the way down the screen, where people read. */
function distanceOf(element) {
  const { top, bottom } = element.getBoundingClientRect();
  const line = window.innerHeight / 3;
  return Math.max(0, top - line, line - bottom);
}

/**
 * Draws an area of a page. A page has one for the whole of it, and when zoomed another for just the
 * part on screen, so it is sharp at any zoom in bounded memory. The old picture stays until the new is whole.
 */
export function PageBitmap({ source, page, rotation, pageWidth, pageHeight, left, top, width, height, zoom, onDone }) {
  const holder = useRef(null);

  useEffect(() => {
    const frame = holder.current;
    const area = { rotation, pageWidth, pageHeight, left, top, width, height, zoom };
    const stopping = new AbortController();
    async function draw() {
      const surface = canvasFor(area);
      // Of a damaged page, what could be drawn is still shown.
      await source
        .getPage(page)
        .then((opened) => paint(surface, opened, area, stopping.signal))
        .catch(() => {});
      if (stopping.signal.aborted) return release(surface.canvas);
      [...frame.children].forEach(release);
      frame.replaceChildren(surface.canvas);
      return onDone?.();
    }
    const withdraw = source.queueDrawing({ draw, distance: () => distanceOf(frame) });
    return () => {
      withdraw();
      stopping.abort();
    };
  }, [source, page, rotation, pageWidth, pageHeight, left, top, width, height, zoom, onDone]);

  useEffect(() => {
    const frame = holder.current;
    return () => [...frame.children].forEach(release);
  }, []);

  return <div ref={holder} className="pdf-layer" />;
}
