export { loadEntriesBetween, loadNeighbours, loadOnThisDay, loadWrittenDays, saveEntry } from './entries.js';
export { entrySnippet, findRows, loadCalendarMonth, loadEntryList, searchEntries } from './finding.js';
export { journalReminders, reminderOnSetting, reminderTimeSetting } from './reminder.js';
