export { PlaceField } from './components/PlaceField.jsx';
export { PlaceSheet } from './components/PlaceSheet.jsx';
export { usePlaces } from './hooks/usePlaces.js';
export { isPinned } from './model/index.js';
