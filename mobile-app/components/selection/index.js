export { SelectableRow } from './SelectableRow.jsx';
export { SelectionActions } from './SelectionActions.jsx';
export { SelectionMark } from './SelectionMark.jsx';
export { useSelection } from './useSelection.js';
