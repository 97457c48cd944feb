import { z } from 'zod';

import { dayParts, weekdayOf } from '../dates/index.js';

/**
 * An RRULE in parts.
 * @typedef {object} Rule
 * @property {'day' | 'week' | 'month' | 'year'} unit
 * @property {number} interval
 * @property {{ weekday: number, nth?: number }[]} weekdays 0 is Sunday.
 * @property {number[]} monthDays
 * @property {number[]} months 1 to 12.
 * @property {number[]} positions Which of a period's matching days to keep.
 * @property {number} weekStart
 * @property {string | null} until A day, which is included, or a wall-clock moment.
 * @property {number | null} count
 */

/** As an `nth`, a day of the month or a position: the last one. */
export const LAST = -1;

const FREQUENCIES = { day: 'DAILY', week: 'WEEKLY', month: 'MONTHLY', year: 'YEARLY' };
const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const MONDAY = 1;

export const UNITS = Object.keys(FREQUENCIES);

/** @type {Rule} */
export const BLANK_RULE = {
  unit: 'day',
  interval: 1,
  weekdays: [],
  monthDays: [],
  months: [],
  positions: [],
  weekStart: MONDAY,
  until: null,
  count: null,
};

const listOf = (pattern) => `${pattern}(,${pattern})*`;
const WEEKDAY = `(${WEEKDAY_CODES.join('|')})`;
const UP_TO_31 = '[+-]?([1-9]|[12]\\d|3[01])';
const PART = new RegExp(
  `^(${[
    `FREQ=(${Object.values(FREQUENCIES).join('|')})`,
    '(INTERVAL|COUNT)=[1-9]\\d{0,4}',
    `BYDAY=${listOf(`([+-]?[1-5])?${WEEKDAY}`)}`,
    `(BYMONTHDAY|BYSETPOS)=${listOf(UP_TO_31)}`,
    `BYMONTH=${listOf('([1-9]|1[0-2])')}`,
    `WKST=${WEEKDAY}`,
    'UNTIL=\\d{8}(T\\d{6}Z?)?',
  ].join('|')})$`,
);

export const ruleSchema = z
  .string()
  .refine((text) => text.includes('FREQ=') && text.split(';').every((part) => PART.test(part)));

const numbersIn = (text) => text?.split(',').map(Number) ?? [];

const readWeekday = (code) => ({
  weekday: WEEKDAY_CODES.indexOf(code.slice(-2)),
  ...(code.length > 2 && { nth: Number(code.slice(0, -2)) }),
});

const readUntil = (text) => text.replace(/^(\d{4})(\d\d)(\d\d)/, '$1-$2-$3').replace(/T(\d\d)(\d\d).*/, 'T$1:$2');

const writeUntil = (until) => until.replace(/[-:]/g, '').replace(/T\d+/, '$&00Z');

/** @returns {Rule} */
export function readRule(rrule) {
  const parts = Object.fromEntries(rrule.split(';').map((part) => part.split('=')));
  return {
    unit: UNITS.find((unit) => FREQUENCIES[unit] === parts.FREQ),
    interval: Number(parts.INTERVAL ?? 1),
    weekdays: parts.BYDAY?.split(',').map(readWeekday) ?? [],
    monthDays: numbersIn(parts.BYMONTHDAY),
    months: numbersIn(parts.BYMONTH),
    positions: numbersIn(parts.BYSETPOS),
    weekStart: parts.WKST ? WEEKDAY_CODES.indexOf(parts.WKST) : MONDAY,
    until: parts.UNTIL ? readUntil(parts.UNTIL) : null,
    count: parts.COUNT ? Number(parts.COUNT) : null,
  };
}

/** @param {Rule} rule */
export const writeRule = (rule) =>
  Object.entries({
    FREQ: FREQUENCIES[rule.unit],
    INTERVAL: rule.interval > 1 && rule.interval,
    BYMONTH: rule.months.join(),
    BYDAY: rule.weekdays.map(({ weekday, nth = '' }) => `${nth}${WEEKDAY_CODES[weekday]}`).join(),
    BYMONTHDAY: rule.monthDays.join(),
    BYSETPOS: rule.positions.join(),
    WKST: rule.unit === 'week' && rule.interval > 1 && rule.weekStart !== MONDAY && WEEKDAY_CODES[rule.weekStart],
    UNTIL: rule.until && writeUntil(rule.until),
    COUNT: rule.count,
  })
    .filter(([, value]) => value)
    .map((part) => part.join('='))
    .join(';');

/** A day's place in its month, such as the second Tuesday. A fifth one is the last. */
export function nthWeekdayOf(day) {
  const nth = Math.ceil(dayParts(day).dayOfMonth / 7);
  return { weekday: weekdayOf(day), nth: nth === 5 ? LAST : nth };
}

/** The same rule, with what it takes from its first day spelled out. */
export function spelledOut(rule, day) {
  if (rule.unit === 'day' || rule.weekdays.length > 0 || rule.monthDays.length > 0) return rule;
  if (rule.unit === 'week') return { ...rule, weekdays: [{ weekday: weekdayOf(day) }] };
  const { month, dayOfMonth } = dayParts(day);
  const needsMonth = rule.unit === 'year' && rule.months.length === 0;
  return { ...rule, monthDays: [dayOfMonth], months: needsMonth ? [month] : rule.months };
}
