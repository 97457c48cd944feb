export { entriesOfJournal, readDayOneEntry } from './dayOneEntry.js';
export { bodyOf } from './dayOneText.js';
export { createPathMaker, markdownFileOf } from './markdownFile.js';
