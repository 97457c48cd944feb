import { sumBy } from '../../../utils/collections.js';
import { daysBetween, lastDayOf, monthOf } from '../../../utils/dates/index.js';
import { totalDue } from './bills.js';

/** Today included. */
export const daysLeftInMonth = (today) => daysBetween(today, lastDayOf(monthOf(today))) + 1;

/** (Balance − unpaid bills to the month's end − goal contributions still owed) ÷ days left, rounded down. */
export function safeToSpend({ catalogue, currency, balanceMinor, schedule, goals }, today) {
  const unpaid = schedule.unpaidThrough(lastDayOf(monthOf(today)));
  const billsMinor = totalDue(unpaid.filter(({ bill }) => !bill.isIncome && catalogue.isSpendable(bill)));
  const goalsMinor = sumBy(goals, (goal) => (goal.currency === currency ? goal.owedMinor : 0));
  const freeMinor = balanceMinor - billsMinor - goalsMinor;
  const daysLeft = daysLeftInMonth(today);
  return {
    balanceMinor,
    billsMinor,
    goalsMinor,
    freeMinor,
    daysLeft,
    dailyMinor: Math.max(0, Math.floor(freeMinor / daysLeft)),
    shortfallMinor: Math.max(0, -freeMinor),
  };
}
