import { daySchema, makeDay } from '../../../utils/dates/index.js';
import { regionOf } from '../../../utils/money/index.js';

// How each month starts in English, German, French, Spanish, Portuguese and Malay.
const MONTHS = [
  'jan|ene',
  'feb|fev',
  'mar|mrz|mac',
  'apr|avr|abr',
  'may|mai|mei',
  'jun|juin',
  'jul|juil',
  'aug|aou|ago|ogo',
  'sep|set',
  'oct|okt|out',
  'nov',
  'dec|dez|dic|dis',
];
const MONTH = `((?:${MONTHS.join('|')})[a-z]{0,7})`;
const YEAR = "'?(20\\d\\d|\\d\\d(?![:.]?\\d))";
const GAP = '(?: de |[ ,./-]{0,3})';
const MONTH_FIRST_REGIONS = ['US', 'PH', 'PR', 'CA'];

const monthNamed = (word) => MONTHS.findIndex((starts) => new RegExp(`^(${starts})`).test(word)) + 1;
const eitherOrder = (first, second, year, monthFirst) => {
  const readings = [
    [year, second, first],
    [year, first, second],
  ];
  return monthFirst ? readings.reverse() : readings;
};

// Each form gives its readings as [year, month, day], likeliest first. Bare digits are trusted least.
const FORMS = [
  {
    pattern: /(?<!\d)(20\d\d) ?[./年-] ?(\d\d?) ?[./月-] ?(\d\d?)(?!\d)/g,
    read: ([year, month, day]) => [[year, month, day]],
  },
  {
    pattern: /(?<!\d[./]?)(\d\d?) ?([./-]) ?(\d\d?) ?\2 ?(20\d\d|\d\d(?![./]?\d))/g,
    read: ([first, mark, second, year], monthFirst) => eitherOrder(first, second, year, monthFirst && mark !== '.'),
  },
  {
    pattern: new RegExp(`(?<![\\d:])(\\d\\d?)(?:st|nd|rd|th|er)?${GAP}${MONTH}${GAP}${YEAR}(?!,? 20\\d\\d)`, 'g'),
    read: ([day, month, year]) => [[year, monthNamed(month), day]],
  },
  {
    pattern: new RegExp(`\\b${MONTH}${GAP}(\\d\\d?)(?!\\d)(?:st|nd|rd|th)?${GAP}${YEAR}`, 'g'),
    read: ([month, day, year]) => [[year, monthNamed(month), day]],
  },
  { pattern: /(?<![\w-])(20[1-3]\d)(\d\d)(\d\d)(?!\w)/g, read: (parts) => [parts], doubt: 4 },
  {
    pattern: /(?<![\w-])(\d\d) ?(\d\d) ?(20[1-3]\d)(?!\w)/g,
    read: (parts, monthFirst) => eitherOrder(...parts, monthFirst),
    doubt: 4,
  },
];

const toDay = ([year, month, day]) => makeDay(2000 + (Number(year) % 100), Number(month), Number(day));

export const writesMonthFirst = (locale) => MONTH_FIRST_REGIONS.includes(regionOf(locale));

/** Each `{ day, doubt }` in some folded text from a receipt or a statement. */
export const daysPrintedIn = (text, monthFirst) =>
  FORMS.flatMap(({ pattern, read, doubt = 0 }) =>
    [...text.matchAll(pattern)].map(([, ...parts]) => ({
      day: read(parts, monthFirst)
        .map(toDay)
        .find((day) => daySchema.safeParse(day).success),
      doubt,
    })),
  ).filter(({ day }) => day);
