import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';

import { parseQuickAdd, recordTypes } from '../../../mobile-app/features/planner/model/index.js';
import { itemDraftOf } from '../../../mobile-app/features/planner/model/quickAdd/draft/itemDraftOf.js';
import { inTimeZone, TIME_ZONES } from '../../support/inTimeZone.js';

const casesIn = (name) =>
  readFileSync(new URL(`../../fixtures/quickAdd/${name}.jsonl`, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

const KNOWN_MISSES = {
  start: [],
  round1: [],
  round2: ['Wash every day dishes', 'Throw ball at Rex', 'Plan for next week on Friday', 'Ping Mo in 3d'],
  round3: ['Watch Any Given Sunday', 'Read Tomorrow, and Tomorrow, and Tomorrow', 'Add @media queries'],
  unseen: [],
};

const parse = ({ text, now, locale }) => parseQuickAdd(text, { now: new Date(now), locale });

it.each(Object.entries(KNOWN_MISSES))(
  'reads every field of the %s sentences, but for the known misses',
  (name, known) => {
    const misses = casesIn(name).filter((each) => !isDeepStrictEqual(parse(each), { ...parse(each), ...each.expect }));
    expect(misses.map(({ text }) => text)).toEqual(known);
  },
);

const parseIn = (timeZone, cases) =>
  inTimeZone(
    timeZone,
    'mobile-app/features/planner/model/quickAdd/index.js',
    (module, all) => all.map(({ text, now }) => module.parseQuickAdd(text, { now: new Date(now) })),
    cases,
  );

it.each(TIME_ZONES)('reads the same in %s', async (timeZone) => {
  const cases = casesIn('start');
  expect(await parseIn(timeZone, cases)).toMatchObject(cases.map((each) => each.expect));
});

it('counts real hours through a clock change, and keeps a named time on the clock', async () => {
  const cases = [
    { text: 'Feed the baby in 3 hours', now: '2027-03-14T00:30' },
    { text: 'Feed the baby in 3 hours', now: '2027-11-07T00:30' },
    { text: 'Run tomorrow at 9', now: '2027-03-13T23:30' },
  ];
  expect((await parseIn('America/New_York', cases)).map(({ time }) => time)).toEqual(['04:30', '02:30', '09:00']);
});

describe('whatever is typed', () => {
  const sentences = Object.keys(KNOWN_MISSES)
    .flatMap(casesIn)
    .map(({ text }) => text);
  const phrases = sentences.flatMap((text) =>
    parse({ text, now: '2027-03-10T09:30' }).spans.map(({ start, end }) => text.slice(start, end)),
  );
  const jumbleOf = (pieces) =>
    fc.array(fc.constantFrom(...new Set(pieces)), { maxLength: 7 }).map((all) => all.join(' '));
  const halfTyped = fc.tuple(fc.constantFrom(...sentences), fc.nat(60)).map(([text, length]) => text.slice(0, length));
  const anyText = fc.oneof(
    halfTyped,
    jumbleOf(phrases),
    jumbleOf(sentences.join(' ').split(' ')),
    fc.string({ unit: 'binary' }),
  );
  const anyNow = fc.date({ min: new Date('2026-01-01'), max: new Date('2033-01-01'), noInvalidDate: true });
  const { schema } = recordTypes.find(({ name }) => name === 'item');

  it('gives an item that can be stored, and highlights that never overlap', () => {
    fc.assert(
      fc.property(anyText, anyNow, fc.constantFrom('en-US', 'de-DE'), (text, now, locale) => {
        const understood = parseQuickAdd(text, { now, locale });
        schema.parse({ ...itemDraftOf(understood), title: 'Any' });
        const edges = [0, ...understood.spans.flatMap(({ start, end }) => [start, end]), text.length];
        expect(edges).toEqual([...edges].sort((first, second) => first - second));
      }),
      { numRuns: 3000 },
    );
  });
});
