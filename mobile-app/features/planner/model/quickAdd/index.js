export { parseQuickAdd } from './parseQuickAdd.js';
