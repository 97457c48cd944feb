import { ReminderScheduler } from './components/ReminderScheduler.jsx';
import { ReminderSettings } from './components/ReminderSettings.jsx';
import { itemReminders } from './services/index.js';

export default {
  background: [ReminderScheduler],
  reminders: [itemReminders],
  settings: [{ order: 50, getSection: () => ReminderSettings }],
};
