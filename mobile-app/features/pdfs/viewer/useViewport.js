import { useEffect, useRef, useState } from 'react';

import { watchPinches } from './gestures.js';
import { useAnswer } from './useAnswer.js';
import { createViewport } from './viewport.js';

/** A scroller's `viewport` and its latest state, once it has pages. It opens where the PDF was left. */
export function useViewport(scroller, ports, sheetsRevision) {
  const [state, setState] = useState({});
  const made = useRef(null);
  const sheets = useAnswer(ports.readSheets, sheetsRevision);
  const firstPlace = useAnswer(ports.readPlace);

  useEffect(() => {
    const onChange = (next) => setState({ ...next, viewport });
    const viewport = createViewport(scroller.current, { onChange, onPlace: ports.onPlace });
    const stopWatching = watchPinches(scroller.current, { onMove: viewport.preview, onEnd: viewport.zoomBy });
    made.current = viewport;
    return () => {
      stopWatching();
      viewport.stop();
    };
  }, [ports, scroller]);

  useEffect(() => {
    if (sheets && firstPlace !== undefined) made.current.show(sheets, firstPlace);
  }, [sheets, firstPlace]);

  return state;
}
