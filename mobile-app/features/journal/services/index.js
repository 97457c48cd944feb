export { createDraft, loadAttachments, openEntry } from './draft.js';
export {
  loadEntriesBetween,
  loadMonth,
  loadNeighbours,
  loadOnThisDay,
  loadUsualPlaceIds,
  loadWrittenDays,
  saveEntry,
} from './entries.js';
export {
  entrySnippet,
  findRows,
  findTaggedEntries,
  loadCalendarMonth,
  loadEntryList,
  loadFilterChoices,
  searchEntries,
  soughtIn,
  warmFinding,
} from './finding.js';
export { journalReminders, reminderOnSetting, reminderTimeSetting } from './reminder.js';
export { loadShared, retagEntries, starEntries } from './together.js';
