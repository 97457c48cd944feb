import { figures, ORDINAL } from './numbers.js';
import { itself, oneOf, phrase, words } from './phrases.js';

export const WEEKDAY_NAME = words({
  'sunday|sun': 0,
  'monday|mon': 1,
  'tuesday|tues|tue|teusday': 2,
  'wednesday|weds|wed|wensday|wednsday|wendsday': 3,
  'thursday|thurs|thur|thu|thrusday': 4,
  'friday|fri|firday': 5,
  'saturday|sat|saterday': 6,
});

/** With the full stop of an abbreviation. */
export const WEEKDAY = phrase`${WEEKDAY_NAME}(?:(?<!day)\.)?`.means(itself);

export const MONTH = words({
  'january|jan': 1,
  'february|febuary|feb': 2,
  'march|mar': 3,
  'april|apr': 4,
  may: 5,
  'june|jun': 6,
  'july|jul': 7,
  'august|aug': 8,
  'september|sept|sep': 9,
  'october|oct': 10,
  'november|nov': 11,
  'december|dec': 12,
});

export const YEAR = figures('20[2-9]\\d');

const REST_OF_A_TIME = String.raw`[:.]\d|(?:(?:-| to )[\d:]+)? ?[ap]\.?m\b| o'?clock`;

export const DAY_OF_MONTH = oneOf(ORDINAL, phrase`${figures('\\d\\d?')}(?!\d|${REST_OF_A_TIME})`.means(itself));

/** Which of a month's weekdays: "second", or -1 for "last". */
export const NTH = words({
  'first|1st': 1,
  'second|2nd': 2,
  'third|3rd': 3,
  'fourth|4th': 4,
  'fifth|5th': 5,
  last: -1,
});

/** @typedef {{ unit: 'day' | 'week' | 'month' | 'year', size: number }} Period */
export const period = (unit, size = 1) => ({ unit, size });

export const times = (count, { unit, size }) => period(unit, size * count);

export const PERIOD = words({
  'day|days': period('day'),
  'week|weeks|wk|wks': period('week'),
  'fortnight|fortnights': period('week', 2),
  'month|months|mo|mos|mth|mths': period('month'),
  'quarter|quarters': period('month', 3),
  'year|years|yr|yrs': period('year'),
});

export const DAY_PART = words({
  'morning|mornings|morn': 'morning',
  'lunchtime|lunch time': 'lunchtime',
  'afternoon|afternoons|arvo': 'afternoon',
  'evening|evenings': 'evening',
  'night|nights|nite': 'night',
});

/** What joins the two ends of a range. */
export const THROUGH = " ?[-—] ?|~| (?:to|till|'?til|until|through|thru) ";
