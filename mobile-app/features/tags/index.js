export { TagChips } from './components/TagChips.jsx';
export { TagField } from './components/TagField.jsx';
export { TagSheet } from './components/TagSheet.jsx';
export { useTags } from './hooks/useTags.js';
