import BookOpen from 'lucide-react-native/icons/book-open';

import { JournalSettings } from './components/ReminderRows.jsx';
import { EntryEditorScreen } from './screens/EntryEditorScreen.jsx';
import { JournalMonthScreen } from './screens/JournalMonthScreen.jsx';
import { JournalScreen } from './screens/JournalScreen.jsx';
import { OnThisDayScreen } from './screens/OnThisDayScreen.jsx';
import { findTaggedEntries, journalReminders, searchEntries } from './services/index.js';

const named = { icon: BookOpen, labelKey: 'common.tabs.journal' };

export default {
  tab: {
    order: 20,
    name: 'Journal',
    ...named,
    getScreen: () => JournalScreen,
    create: { labelKey: 'journal.new', screen: 'EntryEditor' },
  },
  screens: {
    EntryEditor: () => EntryEditorScreen,
    JournalMonth: () => JournalMonthScreen,
    OnThisDay: () => OnThisDayScreen,
  },
  settings: [{ order: 60, getSection: () => JournalSettings }],
  reminders: [journalReminders],
  search: [{ order: 20, ...named, find: searchEntries, findTagged: findTaggedEntries }],
  trash: [{ type: 'entry', ...named, dayOf: ({ day }) => day, excerptOf: ({ preview }) => preview.excerpt }],
};
