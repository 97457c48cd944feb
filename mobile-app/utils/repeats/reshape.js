// A rule means something only with its first day. These keep that meaning when the day changes.
import { addDays, dayParts, firstDayOf, monthOf, weekdayOf } from '../dates/index.js';
import { patternDays } from './occurrences.js';
import { LAST, nthWeekdayOf, readRule, spelledOut, writeRule } from './ruleText.js';

const isByMonth = (rule) => rule.unit === 'month' || rule.unit === 'year';

/** On 28 February, a rule that began on the 31st has to remember it. */
const keepingDate = (rule, firstDay, day) =>
  isByMonth(rule) && dayParts(day).dayOfMonth !== dayParts(firstDay).dayOfMonth ? spelledOut(rule, firstDay) : rule;

/** The rule that gives the rest of the series when it starts at the occurrence on `day`. */
export function ruleAsOf(rrule, firstDay, day) {
  if (day === firstDay) return rrule;
  const rule = readRule(rrule);
  const count = rule.count && rule.count - patternDays(rule, firstDay, { from: firstDay, to: addDays(day, -1) }).length;
  return writeRule({ ...keepingDate(rule, firstDay, day), count });
}

/** The opposite: the series that starts on `day`, reaching back to about `earliest`. */
export function ruleRewoundTo(rrule, day, earliest) {
  const rule = readRule(rrule);
  // The second Tuesday is a different date each month, so the whole of that first month counts.
  const from = isByMonth(rule) ? firstDayOf(monthOf(earliest)) : earliest;
  const earlier = patternDays(rule, day, { from, to: addDays(day, -1) });
  const firstDay = earlier[0] ?? day;
  const count = rule.count && rule.count + earlier.length;
  return { rrule: writeRule({ ...keepingDate(rule, day, firstDay), count }), firstDay };
}

export const ruleEndingBefore = (rrule, day) => writeRule({ ...readRule(rrule), count: null, until: addDays(day, -1) });

function followingDay(rule, day) {
  if (rule.weekdays.length + rule.monthDays.length !== 1 || rule.positions.length > 0) return rule;
  const { month, dayOfMonth } = dayParts(day);
  const months = rule.months.length === 1 ? [month] : rule.months;
  if (rule.monthDays.length > 0) return { ...rule, months, monthDays: [dayOfMonth] };
  const [{ nth }] = rule.weekdays;
  if (!nth) return { ...rule, months, weekdays: [{ weekday: weekdayOf(day) }] };
  const staysLast = nth === LAST && monthOf(addDays(day, 7)) !== monthOf(day);
  return { ...rule, months, weekdays: [{ ...nthWeekdayOf(day), ...(staysLast && { nth }) }] };
}

/** "Every Tuesday" becomes "every Wednesday" when its Tuesday is moved to a Wednesday. */
export function ruleMovedTo(rrule, fromDay, toDay) {
  const rule = readRule(rrule);
  const fits = (day) => patternDays(rule, day, { from: day, to: day }).length > 0;
  return fits(fromDay) && !fits(toDay) ? writeRule(followingDay(rule, toDay)) : rrule;
}
