import fc from 'fast-check';
import rrulePackage from 'rrule';

import { createTranslator } from '../../../mobile-app/i18n/index.js';
import { addDays } from '../../../mobile-app/utils/dates/index.js';
import { createFormats } from '../../../mobile-app/utils/formats.js';
import {
  describeRule,
  nextOccurrences,
  occurrencesBetween,
  readRule,
  ruleAsOf,
  ruleMovedTo,
  ruleRewoundTo,
  ruleSchema,
  writeRule,
} from '../../../mobile-app/utils/repeats/index.js';

const PATTERNS = [
  'FREQ=DAILY',
  'FREQ=WEEKLY',
  'FREQ=WEEKLY;BYDAY=TU,TH',
  'FREQ=WEEKLY;BYDAY=SU,WE;WKST=SU',
  'FREQ=MONTHLY',
  'FREQ=MONTHLY;BYDAY=-1FR',
  'FREQ=MONTHLY;BYDAY=2WE,4WE',
  'FREQ=MONTHLY;BYMONTHDAY=1,15',
  'FREQ=MONTHLY;BYMONTHDAY=-1',
  'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=1',
  'FREQ=YEARLY',
  'FREQ=YEARLY;BYMONTH=11;BYDAY=4TH',
];
const anyRule = fc
  .tuple(fc.constantFrom(...PATTERNS), fc.integer({ min: 1, max: 5 }), fc.constantFrom('', ';COUNT=9', ';COUNT=40'))
  .map(([pattern, interval, ending]) => `${pattern};INTERVAL=${interval}${ending}`);
const anyDay = fc.nat(1500).map((offset) => addDays('2023-01-01', offset));

describe('occurrences', () => {
  test('the last Friday of each month', () => {
    expect(nextOccurrences('FREQ=MONTHLY;BYDAY=-1FR', '2027-03-10T09:00', 3)).toEqual([
      '2027-03-26T09:00',
      '2027-04-30T09:00',
      '2027-05-28T09:00',
    ]);
  });

  test.each(['FREQ=MONTHLY', 'FREQ=MONTHLY;BYMONTHDAY=31'])('%s from the 31st uses short months’ last day', (rule) => {
    expect(nextOccurrences(rule, '2027-01-31', 4)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
  });

  test('a leap day falls on the 28th in other years', () => {
    const days = nextOccurrences('FREQ=YEARLY', '2024-02-29', 5).map((day) => day.slice(5));
    expect(days).toEqual(['02-29', '02-28', '02-28', '02-28', '02-29']);
  });

  test('an end date includes the whole of that day, and an end moment does not', () => {
    expect(nextOccurrences('FREQ=DAILY;UNTIL=20270311', '2027-03-10T20:00', 9)).toHaveLength(2);
    expect(nextOccurrences('FREQ=DAILY;UNTIL=20270311T120000Z', '2027-03-10T20:00', 9)).toHaveLength(1);
    expect(nextOccurrences('FREQ=DAILY;UNTIL=20270301', '2027-03-10T20:00', 9)).toEqual([]);
  });

  test('starting near the range gives what rrule finds by walking from the first day', () => {
    const midnight = (day) => new Date(`${day}T00:00Z`);
    fc.assert(
      fc.property(anyRule, anyDay, fc.integer({ min: -40, max: 900 }), fc.nat(70), (rule, start, offset, length) => {
        fc.pre(Number(start.slice(8)) <= 28);
        const [from, to] = [addDays(start, offset), addDays(start, offset + length)];
        const walked = new rrulePackage.RRule({ ...rrulePackage.RRule.parseString(rule), dtstart: midnight(start) })
          .between(midnight(from), midnight(to), true)
          .map((date) => date.toISOString().slice(0, 10));
        expect(occurrencesBetween(rule, start, from, to)).toEqual(walked);
      }),
      { numRuns: 400 },
    );
  });
});

describe('reshaping', () => {
  test('a rule restarted at each occurrence in turn gives the same series', () => {
    fc.assert(
      fc.property(anyRule, anyDay, (original, start) => {
        const days = nextOccurrences(original, start, 12);
        let [rule, firstDay] = [original, start];
        days.forEach((day, index) => {
          [rule, firstDay] = [ruleAsOf(rule, firstDay, day), day];
          expect(nextOccurrences(rule, day, 12 - index)).toEqual(days.slice(index));
        });
      }),
    );
  });

  test('a rule that is rewound keeps every later occurrence', () => {
    fc.assert(
      fc.property(anyRule, anyDay, fc.nat(400), (rule, start, back) => {
        const days = nextOccurrences(rule, start, 12);
        const { rrule, firstDay } = ruleRewoundTo(rule, days[0], addDays(days[0], -back));
        expect(nextOccurrences(rrule, firstDay, 12, days[0])).toEqual(days);
      }),
    );
  });

  test.each([
    ['FREQ=WEEKLY;BYDAY=TU', '2027-03-09', '2027-03-10', 'FREQ=WEEKLY;BYDAY=WE'],
    ['FREQ=MONTHLY;BYDAY=-1FR', '2027-03-26', '2027-03-25', 'FREQ=MONTHLY;BYDAY=-1TH'],
    ['FREQ=MONTHLY;BYMONTHDAY=31', '2027-02-28', '2027-03-02', 'FREQ=MONTHLY;BYMONTHDAY=2'],
    ['FREQ=MONTHLY;BYDAY=-1FR', '2027-03-10', '2027-04-01', 'FREQ=MONTHLY;BYDAY=-1FR'],
    ['FREQ=WEEKLY;BYDAY=TU,TH', '2027-03-09', '2027-03-10', 'FREQ=WEEKLY;BYDAY=TU,TH'],
  ])('%s moved from %s to %s is %s', (rule, from, to, moved) => expect(ruleMovedTo(rule, from, to)).toBe(moved));
});

describe('text', () => {
  test('a rule that is read and written means the same', () => {
    fc.assert(
      fc.property(anyRule, anyDay, (rule, start) => {
        expect(nextOccurrences(ruleSchema.parse(writeRule(readRule(rule))), start, 10)).toEqual(
          nextOccurrences(rule, start, 10),
        );
      }),
    );
  });

  test.each(['', 'BYDAY=MO', 'FREQ=SECONDLY', 'FREQ=DAILY;INTERVAL=0', 'FREQ=MONTHLY;BYMONTHDAY=32'])(
    'refuses “%s”',
    (rule) => expect(ruleSchema.safeParse(rule).success).toBe(false),
  );

  test.each([
    ['FREQ=DAILY;INTERVAL=3', 'Every 3 days'],
    ['FREQ=WEEKLY', 'Every week on Monday'],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,TH;COUNT=8', 'Every 2 weeks on Tuesday and Thursday, 8 times'],
    ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday'],
    ['FREQ=MONTHLY;INTERVAL=3', 'Every 3 months on the 22nd'],
    ['FREQ=MONTHLY;BYDAY=-1FR', 'Every month on the last Friday'],
    ['FREQ=MONTHLY;BYDAY=2WE,4WE', 'Every month on the second and fourth Wednesday'],
    ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', 'Every month on the last weekday'],
    ['FREQ=MONTHLY;BYMONTHDAY=1,-1', 'Every month on the 1st and the last day'],
    ['FREQ=YEARLY;UNTIL=20301231', 'Every year on Mar 22, until Dec 31, 2030'],
    ['FREQ=YEARLY;BYMONTH=11;BYDAY=4TH', 'Every year on the fourth Thursday of November'],
  ])('%s reads “%s”', (rule, words) => {
    const { t } = createTranslator();
    expect(describeRule(rule, '2027-03-22', { t, formats: createFormats({ tag: 'en-US' }, t) })).toBe(words);
  });
});
