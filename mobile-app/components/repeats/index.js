export { RepeatBuilder } from './RepeatBuilder.jsx';
export { RepeatField } from './RepeatField.jsx';
export { useRepeatWords } from './useRepeatWords.js';
