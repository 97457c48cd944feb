export { InkCanvas } from './InkCanvas.jsx';
export { InkPicture, Strokes } from './Strokes.jsx';
export { PenTools } from './PenTools.jsx';
export { useUndoable } from './useUndoable.js';
