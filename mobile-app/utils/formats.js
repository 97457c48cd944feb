import { addDays, dayOf, daysBetween, firstDayOf, timeOf } from './dates/index.js';

const DAY_STYLES = {
  short: { month: 'short', day: 'numeric' },
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  mediumWithYear: { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' },
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  longWithYear: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
};
const MONTH_STYLES = {
  narrow: { month: 'narrow' },
  short: { month: 'short' },
  shortWithYear: { month: 'short', year: 'numeric' },
  long: { month: 'long' },
  longWithYear: { month: 'long', year: 'numeric' },
};
const NEAR_DAYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };
const SIZE_UNITS = [
  [1e9, 'common.units.gigabytes'],
  [1e6, 'common.units.megabytes'],
  [1e3, 'common.units.kilobytes'],
];
const A_SUNDAY = '2023-01-01';

/**
 * Days, times and figures as this person's phone writes them.
 * @param {import('../services/device/locale.js').Locale} locale
 */
export function createFormats(locale, t) {
  // Building an Intl formatter costs far more than using one.
  const formatters = new Map();
  const formatter = (key, create) => formatters.get(key) ?? formatters.set(key, create()).get(key);
  const dateText = (key, options, moment) =>
    formatter(
      key,
      () => new Intl.DateTimeFormat(locale.tag, { ...options, calendar: 'gregory', timeZone: 'UTC' }),
    ).format(new Date(`${moment}:00Z`));

  const timeStyle = locale.uses24Hours
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };

  const formats = {
    day: (day, style = 'medium') => dateText(`day ${style}`, DAY_STYLES[style], `${day}T12:00`),

    /** "Today", "Tomorrow", "Yesterday", or the date, with its year when that is not this one. */
    relativeDay(day, today) {
      const near = NEAR_DAYS[daysBetween(today, day)];
      if (near) return t(near);
      return formats.day(day, day.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'shortWithYear');
    },

    month: (month, style = 'longWithYear') =>
      dateText(`month ${style}`, MONTH_STYLES[style], `${firstDayOf(month)}T12:00`),

    /** @param {'narrow' | 'short' | 'long'} style */
    weekday: (weekday, style = 'long') =>
      dateText(`weekday ${style}`, { weekday: style }, `${addDays(A_SUNDAY, weekday)}T12:00`),

    time: (time) => dateText('time', timeStyle, `${A_SUNDAY}T${time}`),

    relativeMoment: (moment, today) =>
      t('common.dayAtTime', { day: formats.relativeDay(dayOf(moment), today), time: formats.time(timeOf(moment)) }),

    /** "45 min", "13 h" or "1 h 30 min". */
    duration(totalMinutes) {
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) return t('common.units.minutes', { minutes });
      return t(minutes === 0 ? 'common.units.hours' : 'common.units.hoursAndMinutes', { hours, minutes });
    },

    number: (value, maximumFractionDigits = 0) =>
      formatter(
        `number ${maximumFractionDigits}`,
        () => new Intl.NumberFormat(locale.tag, { maximumFractionDigits }),
      ).format(value),

    percent: (fraction) =>
      formatter('percent', () => new Intl.NumberFormat(locale.tag, { style: 'percent' })).format(fraction),

    fileSize(bytes) {
      const [unitSize, key] = SIZE_UNITS.find(([size]) => bytes >= size) ?? SIZE_UNITS.at(-1);
      const size = bytes / unitSize;
      return t(key, { size: formats.number(size, size < 10 ? 1 : 0) });
    },

    temperature: (celsius) =>
      locale.temperatureUnit === 'fahrenheit'
        ? t('common.units.fahrenheit', { degrees: Math.round(celsius * 1.8 + 32) })
        : t('common.units.celsius', { degrees: Math.round(celsius) }),
  };
  return formats;
}
