import { sortBy } from '../collections.js';
import { dayOf, makeDay } from '../dates/index.js';
import { LAST, readRule, spelledOut } from './ruleText.js';

const A_LEAP_YEAR = 2024;
const WORKING_WEEK = '1,2,3,4,5';

const weekdaysOf = (rule) =>
  sortBy(new Set(rule.weekdays.map(({ weekday }) => weekday)), (weekday) => (weekday + 6) % 7);

function listed(words, t) {
  if (words.length < 2) return words.join('');
  return t('repeats.words.list', { others: words.slice(0, -1).join(', '), last: words.at(-1) });
}

function positionWords(position, t) {
  if (position === LAST) return t('repeats.words.last');
  const count = Math.abs(position);
  const nth = count <= 5 ? t(`repeats.words.nth.${count}`) : t('repeats.words.date', { count, ordinal: true });
  return position > 0 ? nth : t('repeats.words.fromEnd', { nth });
}

/** The names are in the sentence's language, where the phone's would give "on the last Freitag". */
function weekdayWords(rule, { t }) {
  const weekdays = weekdaysOf(rule);
  const names = weekdays.map((weekday) =>
    t(`repeats.words.weekdays.${weekdays.length > 2 ? 'short' : 'long'}.${weekday}`),
  );
  const positions = [...new Set([...rule.positions, ...rule.weekdays.map(({ nth }) => nth).filter(Boolean)])];
  if (positions.length === 0) return listed(names, t);
  const nths = positions.map((position) => positionWords(position, t));
  const day = weekdays.join() === WORKING_WEEK ? t('repeats.words.weekday') : listed(names, t);
  return t('repeats.words.nthDay', { nth: listed(nths, t), day });
}

function dateWords(rule, { t }) {
  // "The last of the 28th to the 31st" is how RRULE itself says "the 31st".
  const dates = rule.positions.includes(LAST) ? rule.monthDays.slice(-1) : rule.monthDays;
  const words = dates.map((date) =>
    date > 0
      ? t('repeats.words.theDate', { date: t('repeats.words.date', { count: date, ordinal: true }) })
      : t('repeats.words.nthDay', { nth: positionWords(date, t), day: t('repeats.words.day') }),
  );
  return listed(words, t);
}

function dayWords(rule, wording) {
  const { t, formats } = wording;
  const { months, monthDays, weekdays } = rule;
  if (months.length === 1 && monthDays.length === 1 && monthDays[0] > 0) {
    return formats.day(makeDay(A_LEAP_YEAR, months[0], monthDays[0]), 'short');
  }
  const days = weekdays.length > 0 ? weekdayWords(rule, wording) : dateWords(rule, wording);
  if (!days || months.length === 0) return days;
  const names = months.map((month) => t(`repeats.words.months.${month}`));
  return t('repeats.words.inMonths', { days, months: listed(names, t) });
}

function patternWords(rule, wording) {
  const { t } = wording;
  if (rule.unit === 'week' && rule.interval === 1 && weekdaysOf(rule).join() === WORKING_WEEK) {
    return t('repeats.words.everyWeekday');
  }
  const every = t(`repeats.every.${rule.unit}`, { count: rule.interval });
  const days = dayWords(rule, wording);
  return days ? t('repeats.words.onDays', { every, days }) : every;
}

/** Such as "Every 2 weeks on Tuesday and Thursday, 8 times". Without `start`, only what the rule itself names. */
export function describeRule(rrule, start, { t, formats }) {
  const rule = readRule(rrule);
  const pattern = patternWords(start ? spelledOut(rule, dayOf(start)) : rule, { t, formats });
  if (rule.until) return t('repeats.words.until', { pattern, day: formats.day(dayOf(rule.until), 'shortWithYear') });
  return rule.count ? t('repeats.words.counted', { pattern, count: rule.count }) : pattern;
}
