import { sortBy } from '../../../../../utils/collections.js';
import { addDays, dayParts, weekdayOf } from '../../../../../utils/dates/index.js';
import { BLANK_RULE } from '../../../../../utils/repeats/index.js';
import { addPeriod, laterOf } from '../terms/dayMath.js';

// How many of the second unit make one of the first, where that is exact.
const FITS = { 'week day': 7, 'year month': 12 };

/** "Weekly", with "on Friday" elsewhere in the sentence, is every Friday. */
function pinnedTo(cycle, { pins, date } = {}) {
  if (cycle.weekdays || cycle.monthDays) return cycle;
  if (cycle.unit === 'week' && pins === 'weekday') return { ...cycle, weekdays: [weekdayOf(date)] };
  if (cycle.unit === 'month' && pins === 'dayOfMonth') return { ...cycle, monthDays: [dayParts(date).dayOfMonth] };
  return cycle;
}

/** A Cycle as a Rule that never ends. */
export function ruleOf(cycle, day) {
  const {
    unit,
    size,
    weekdays = [],
    nths = [undefined],
    monthDays = [],
    months = [],
    positions = [],
  } = pinnedTo(cycle, day);
  const fromMonday = sortBy(weekdays, (weekday) => (weekday + 6) % 7);
  const placed = nths.flatMap((nth) => fromMonday.map((weekday) => ({ weekday, nth })));
  return { ...BLANK_RULE, unit, interval: size, weekdays: placed, monthDays, months, positions };
}

/** How many times a rule falls in "6 weeks", or undefined where that depends on the calendar. */
function timesIn(stretch, { unit, interval, positions, weekdays, monthDays }) {
  const perCycle = positions.length || weekdays.length || monthDays.length || 1;
  // "Every weekday for 10 days" counts the weekdays.
  if (stretch.unit === 'day' && perCycle >= 5) return stretch.size;
  const fit = stretch.unit === unit ? 1 : FITS[`${stretch.unit} ${unit}`];
  return fit && Math.ceil((stretch.size * fit) / interval) * perCycle;
}

export function endedBy(rule, { count, stretch, until }, firstDay) {
  const total = count ?? (stretch && timesIn(stretch, rule));
  if (total) return { ...rule, count: total };
  const lastDay = until ? until(firstDay, rule) : addDays(addPeriod(firstDay, stretch), -1);
  return { ...rule, until: laterOf(firstDay, lastDay) };
}
