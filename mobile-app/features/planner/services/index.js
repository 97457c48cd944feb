export { createItem } from './itemEdits.js';
export { loadDoneOn, loadListed, loadOccurrences, loadOpenItems } from './itemReads.js';
export { wakingHoursSetting } from './settings.js';
