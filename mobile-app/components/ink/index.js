export { InkCanvas } from './InkCanvas.jsx';
export { InkPicture } from './Strokes.jsx';
export { PenTools } from './PenTools.jsx';
export { useUndoable } from './useUndoable.js';
