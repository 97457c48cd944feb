export { createItem } from './itemEdits.js';
export { loadDoneOn, loadOccurrences, loadOpenItems } from './itemReads.js';
export { wakingHoursSetting } from './settings.js';
