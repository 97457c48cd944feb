import { addDays, dayOf, wallClock } from '../../../utils/dates/index.js';
import { loadBillSchedule } from './bills.js';

const REMINDER_TIME = '09:00';
const DAYS_AHEAD = 366;

const wantsReminder = (bill) => bill.reminderDays !== null;

/** A reminder for each unpaid due date. The system keeps its text unencrypted, so it holds no amount. */
export async function billReminders({ vault, now, t, showTitles }) {
  if (!(await vault.list('bill')).some(wantsReminder)) return [];
  const dues = (await loadBillSchedule(vault)).unpaidThrough(addDays(dayOf(now), DAYS_AHEAD));
  return dues
    .filter(({ bill }) => wantsReminder(bill))
    .map(({ key, bill, day }) => ({
      key: `bill ${key}`,
      at: wallClock(addDays(day, -bill.reminderDays), REMINDER_TIME),
      title: showTitles ? bill.name : t('spending.bills.reminderTitle'),
      body: t('spending.bills.outgoing.dueIn', { count: bill.reminderDays }),
      open: { screen: 'Bills', params: { day } },
    }));
}
