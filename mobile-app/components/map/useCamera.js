import isEqual from 'fast-deep-equal';
import { useState } from 'react';

/**
 * Stays `fitted` to the pins until it is moved, and again after `moveTo(null)`.
 * It also goes back when new pins all lie out of view, as after a search for somewhere else.
 */
export function useCamera(fitted, clusters, size) {
  const [moved, setMoved] = useState(null);
  const [seen, setSeen] = useState({ clusters, fitted });
  if (seen.clusters !== clusters) {
    setSeen({ clusters, fitted });
    const hasNewPins = clusters.spotCount > 0 && !isEqual(fitted, seen.fitted);
    const wasEmpty = seen.clusters.spotCount === 0;
    if (moved && hasNewPins && (wasEmpty || clusters.inView(moved, size).length === 0)) setMoved(null);
  }
  return { camera: moved ?? fitted, moveTo: setMoved };
}
