// A rule picks days, and each occurrence has the wall-clock time of the first. The days go through
// rrule as UTC midnights, so neither a clock change nor travel can move them.
import { LRUCache } from 'lru-cache';
import * as rruleModule from 'rrule';

import { range } from '../collections.js';
import {
  addDays,
  addMonths,
  dayOf,
  dayParts,
  daysBetween,
  firstDayOf,
  monthOf,
  monthsBetween,
  startOfWeek,
} from '../dates/index.js';
import { LAST, readRule, spelledOut } from './ruleText.js';

// Node sees only the default export of this CommonJS package, and Metro only its named ones.
const { RRule, Weekday } = Reflect.get(rruleModule, 'default') ?? rruleModule;

const FREQUENCIES = { day: RRule.DAILY, week: RRule.WEEKLY, month: RRule.MONTHLY, year: RRule.YEARLY };
const SHORTEST_MONTH = 28;

const lastDayByCount = new LRUCache({ max: 1000 });

const midnightOf = (day) => new Date(`${day}T00:00:00Z`);
const fromMonday = (weekday) => (weekday + 6) % 7;

/** RRULE skips a month that has no 31st. People expect its last day. */
function withShortMonths(rule) {
  const [dayOfMonth] = rule.monthDays;
  const isOneDate = rule.monthDays.length === 1 && rule.weekdays.length === 0 && rule.positions.length === 0;
  const isOneMonth = rule.unit === 'month' || (rule.unit === 'year' && rule.months.length === 1);
  if (!isOneDate || !isOneMonth || dayOfMonth <= SHORTEST_MONTH) return rule;
  return { ...rule, monthDays: range(dayOfMonth + 1).slice(SHORTEST_MONTH), positions: [LAST] };
}

/** Where the rule's last period before `day` begins. Starting rrule there spares it a walk through years. */
function periodBefore({ unit, interval, weekStart }, firstDay, day) {
  const roundDown = (distance, step) => Math.floor(distance / step) * step;
  if (unit === 'day' || unit === 'week') {
    const origin = unit === 'day' ? firstDay : startOfWeek(firstDay, weekStart);
    return addDays(origin, roundDown(daysBetween(origin, day), interval * (unit === 'day' ? 1 : 7)));
  }
  const origin = unit === 'month' ? monthOf(firstDay) : `${firstDay.slice(0, 4)}-01`;
  const months = roundDown(monthsBetween(origin, monthOf(day)), interval * (unit === 'month' ? 1 : 12));
  return firstDayOf(addMonths(origin, months));
}

/** Where rrule starts and how it steps. It sifts every day of a step, so a birthday goes as every twelfth month. */
function stepsFrom(start, { unit, interval, months }) {
  if (unit !== 'year' || months.length !== 1) return { freq: FREQUENCIES[unit], interval, dtstart: midnightOf(start) };
  return stepsFrom(firstDayOf(addMonths(monthOf(start), months[0] - 1)), { unit: 'month', interval: interval * 12 });
}

/** Most weeks need not ask rrule about a birthday at all. */
const missesMonths = (months, from, to) =>
  months.length > 0 &&
  monthsBetween(monthOf(from), monthOf(to)) <= 1 &&
  ![from, to].some((day) => months.includes(dayParts(day).month));

/** The days from `from` that fit the pattern which `firstDay` sets, whatever the rule's own start and end. */
export function patternDays(rule, firstDay, { from, to, limit = Infinity }) {
  const days = [];
  if (from > to || limit < 1) return days;
  const { unit, interval, weekStart, weekdays, monthDays, months, positions } = withShortMonths(
    spelledOut(rule, firstDay),
  );
  if (to && missesMonths(months, from, to)) return days;
  const options = {
    ...stepsFrom(periodBefore(rule, firstDay, from), { unit, interval, months }),
    wkst: fromMonday(weekStart),
    byweekday: weekdays.map(({ weekday, nth }) => new Weekday(fromMonday(weekday), nth)),
    bymonthday: monthDays,
    bymonth: months,
    bysetpos: positions,
  };
  new RRule(options, true).all((date) => {
    const day = dayOf(date.toISOString());
    if (day > to) return false;
    if (day >= from) days.push(day);
    return day !== to && days.length < limit;
  });
  return days;
}

/** The day after which a rule gives nothing more, or undefined if it never ends. */
export function lastDayOfRule(rrule, start, rule = readRule(rrule)) {
  if (rule.until) {
    const endsEarlierThatDay = rule.until.includes('T') && rule.until.slice(10) < start.slice(10);
    return addDays(dayOf(rule.until), endsEarlierThatDay ? -1 : 0);
  }
  if (!rule.count) return undefined;
  const from = dayOf(start);
  const key = `${from} ${rrule}`;
  if (!lastDayByCount.has(key)) lastDayByCount.set(key, patternDays(rule, from, { from, limit: rule.count }).at(-1));
  return lastDayByCount.get(key);
}

function occurrences(rrule, start, { from, to, limit }) {
  const rule = readRule(rrule);
  const firstDay = dayOf(start);
  const lastDay = lastDayOfRule(rrule, start, rule);
  const bounds = { from: from > firstDay ? from : firstDay, to: !to || lastDay < to ? lastDay : to, limit };
  return patternDays(rule, firstDay, bounds).map((day) => day + start.slice(10));
}

/**
 * A rule's first `count` occurrences, or its first on or after the day `from`.
 * `start` is a wall-clock moment or a day, and the occurrences are of the same kind.
 */
export const nextOccurrences = (rrule, start, count, from = start) =>
  occurrences(rrule, start, { from: dayOf(from), limit: count });

/** The occurrences on the days `from` to `to`, both included. */
export const occurrencesBetween = (rrule, start, from, to) =>
  occurrences(rrule, start, { from: dayOf(from), to: dayOf(to) });

export const fallsOn = (rrule, start, day) => occurrencesBetween(rrule, start, day, day).length > 0;
