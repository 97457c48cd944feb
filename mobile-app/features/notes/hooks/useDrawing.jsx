import { useState } from 'react';

import { DrawingSheet } from '../components/editor/DrawingSheet.jsx';

const docOfInk = (strokes) => ({ type: 'doc', content: [{ type: 'ink', attrs: { strokes } }, { type: 'paragraph' }] });

/**
 * `open()` begins a drawing, and `open({ position, strokes })` goes on with one. Every stroke goes
 * straight into the note, so it is saved like typing. A drawing left empty is taken out again.
 */
export function useDrawing(editor) {
  const [drawing, setDrawing] = useState(null);

  function open({ position, strokes = [] } = {}) {
    let place = position;
    let isEmpty = strokes.length === 0;
    setDrawing({
      strokes,
      async onChange(next) {
        isEmpty = next.length === 0;
        if (place === undefined) place = editor.current.run('insertBlocks', docOfInk(next));
        else editor.current?.run('setInk', { position: await place, strokes: next });
      },
      async onClose() {
        setDrawing(null);
        if (isEmpty && place !== undefined) editor.current?.run('removeInk', await place);
      },
    });
  }

  return { open, sheet: <DrawingSheet open={drawing !== null} {...drawing} /> };
}
