import { ReminderScheduler } from './components/ReminderScheduler.jsx';
import { RemindersSection } from './components/RemindersSection.jsx';
import { itemReminders } from './services/index.js';

export default {
  background: [ReminderScheduler],
  reminders: [itemReminders],
  settings: [{ order: 50, getSection: () => RemindersSection }],
};
