import { defineSetting, readSetting } from '../../../services/settings/index.js';
import { addDays, dayOf, eachDay, wallClock } from '../../../utils/dates/index.js';
import { questionOf } from '../model/index.js';
import { loadWrittenDays } from './entries.js';

// Each day is scheduled by itself, so that a written one can be skipped. iOS keeps 64 for the whole app.
const DAYS_AHEAD = 14;

/** Each phone has its own switch, as it has its own permission. */
export const reminderOnSetting = defineSetting('journalReminderOn', false, { local: true });
export const reminderTimeSetting = defineSetting('reminderTime', '20:30');

/** The daily reminders. They ask a question of ours, and never quote the journal. */
export async function journalReminders({ vault, now, t }) {
  if (!(await readSetting(vault, reminderOnSetting))) return [];
  const time = await readSetting(vault, reminderTimeSetting);
  const today = dayOf(now);
  const written = (await loadWrittenDays(vault)).map(({ day }) => day).filter((day) => day >= today);
  return eachDay(today, addDays(today, DAYS_AHEAD))
    .filter((day) => !written.includes(day))
    .map((day) => ({
      key: `journal/${day}`,
      at: wallClock(day, time),
      title: t('journal.reminder.title'),
      body: questionOf(day, t),
      open: { screen: 'EntryEditor', params: {} },
    }));
}
