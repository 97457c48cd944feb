// The list is flat, so that it can recycle its rows: headings, captions and rows are all entries.
import { groupBy } from '../../../utils/collections.js';
import { addDays, eachDay } from '../../../utils/dates/index.js';
import { periodOf } from './agenda.js';
import { dayOfItem } from './schedule.js';

const HOLIDAYS_AHEAD = 60;

const itemRow = (item) => ({ type: 'item', key: item.key, day: dayOfItem(item), item });

const holidayRows = (days, holidaysOn) =>
  days.flatMap((day) => holidaysOn(day).map((name) => ({ type: 'holiday', key: `${day}/${name}`, day, name })));

const card = (rows, withDay) =>
  rows.map((row, index) => ({ ...row, withDay, first: index === 0, last: index === rows.length - 1 }));

const section = (name, items, entries) =>
  entries.length > 0 ? [{ type: 'heading', key: name, section: name, items }, ...entries] : [];

/** A heading over one card of items, each of which names its day. */
export const itemSection = (name, items) => section(name, items, card(items.map(itemRow), true));

function upcomingEntries(items, today, holidaysOn) {
  const holidays = holidayRows(eachDay(addDays(today, 1), addDays(today, HOLIDAYS_AHEAD)), holidaysOn);
  const byDay = groupBy([...holidays, ...items.map(itemRow)], ({ day }) => day);
  return [...groupBy([...byDay.keys()].sort(), (day) => periodOf(day, today))].flatMap(([period, days]) => {
    const isMonth = period !== days[0];
    const rows = days.flatMap((day) => byDay.get(day));
    return [{ type: 'period', key: period, period, isMonth }, ...card(rows, isMonth)];
  });
}

/** `isWhole` is for the planner itself, where Today stands even when it is empty. */
export function agendaEntries(agenda, { today, holidaysOn, isWhole }) {
  const holidays = isWhole ? holidaysOn : () => [];
  const todays = [...holidayRows([today], holidays), ...agenda.today.map(itemRow)];
  if (isWhole && agenda.today.length === 0)
    todays.push({ type: 'clearDay', key: 'clearDay', isBehind: agenda.overdue.length > 0 });
  return [
    ...itemSection('overdue', agenda.overdue),
    ...section('today', agenda.today, card(todays, false)),
    ...section('upcoming', agenda.upcoming, upcomingEntries(agenda.upcoming, today, holidays)),
    ...itemSection('undated', agenda.undated),
  ];
}
