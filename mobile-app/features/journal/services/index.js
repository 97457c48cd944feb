export { createDraft, loadAttachments, openEntry } from './draft.js';
export { loadEntriesBetween, loadMonth, loadNeighbours, loadOnThisDay, loadWrittenDays, saveEntry } from './entries.js';
export { entrySnippet, findRows, loadCalendarMonth, loadEntryList, searchEntries, warmFinding } from './finding.js';
export { journalReminders, reminderOnSetting, reminderTimeSetting } from './reminder.js';
