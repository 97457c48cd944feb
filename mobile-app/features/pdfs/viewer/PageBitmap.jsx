import { useEffect, useRef } from 'react';

import { canvasDensity } from '../model/layout.js';

// Safari frees a canvas's memory at once only when it is emptied.
const release = (canvas) => Object.assign(canvas, { width: 0, height: 0 });

const percent = (part, whole) => `${(100 * part) / whole}%`;

/**
 * Draws an area of a page. A page has one for the whole of it, and when zoomed another for just the
 * part on screen, so it is sharp at any zoom in bounded memory. The old picture stays until the new is whole.
 */
export function PageBitmap({ page, rotation, pageWidth, pageHeight, left, top, width, height, zoom, onDone }) {
  const holder = useRef(null);

  useEffect(() => {
    const frame = holder.current;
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

    const scale = (density * pageWidth) / page.getViewport({ scale: 1, rotation }).width;
    const viewport = page.getViewport({ scale, rotation, offsetX: -left * density, offsetY: -top * density });
    const rendering = page.render({ canvas, viewport });
    let isWanted = true;
    // Of a damaged page, what could be drawn is still shown.
    rendering.promise
      .catch(() => {})
      .then(() => {
        if (!isWanted) return release(canvas);
        [...frame.children].forEach(release);
        frame.replaceChildren(canvas);
        return onDone?.();
      });
    return () => {
      isWanted = false;
      rendering.cancel();
    };
  }, [page, rotation, pageWidth, pageHeight, left, top, width, height, zoom, onDone]);

  useEffect(() => {
    const frame = holder.current;
    return () => [...frame.children].forEach(release);
  }, []);

  return <div ref={holder} className="pdf-layer" />;
}
