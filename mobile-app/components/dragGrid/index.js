export { DragGrid } from './DragGrid.jsx';
