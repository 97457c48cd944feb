import fc from 'fast-check';

import { bodyOf, readDayOneEntry } from '../../../mobile-app/features/journalTransfer/model/index.js';
import { docFromMarkdown, findNodes, plainTextOf } from '../../../mobile-app/utils/richText/index.js';
import { inTimeZone } from '../../support/inTimeZone.js';

const read = (fields) => readDayOneEntry({ creationDate: '2024-04-16T23:00:00Z', ...fields });
const richTextOf = (...contents) => JSON.stringify({ contents });

test.each([
  [{ timeZone: 'Europe/Dublin' }, '2024-04-17 00:00 60'],
  [{ timeZone: 'Pacific/Kiritimati' }, '2024-04-17 13:00 840'],
  [{ timeZone: 'Asia/Kathmandu' }, '2024-04-17 04:45 345'],
  [{ timeZone: 'US/Pacific' }, '2024-04-16 16:00 -420'],
  [{ timeZone: 'America\\/New York' }, '2024-04-16 19:00 -240'],
  [{ timeZone: 'GMT+0530' }, '2024-04-17 04:30 330'],
  [{ timeZone: 'GMT-3' }, '2024-04-16 20:00 -180'],
  [{ timeZone: 'Mars/Olympus', location: { timeZoneName: 'Asia/Tokyo' } }, '2024-04-17 08:00 540'],
  [{ timeZone: 'Europe/Rome', creationDate: '1951-10-17T23:18:42Z' }, '1951-10-18 00:18 60'],
  [{ timeZone: 'UTC', creationDate: '2024-04-16T23:00:59.999Z' }, '2024-04-16 23:00 0'],
  [{ timeZone: 'UTC', creationDate: '2024-04-16 23:00:00' }, '2024-04-16 23:00 0'],
  [{ creationDate: '2024-04-16T23:00:00+09:00' }, '2024-04-16 23:00 540'],
])('%j is written at %s', (raw, expected) => {
  const { day, time, utcOffsetMin } = read(raw).fields;
  expect(`${day} ${time} ${utcOffsetMin}`).toBe(expected);
});

test('the phone’s own zone counts only for an entry that names none', async () => {
  const days = await inTimeZone(
    'Pacific/Pago_Pago',
    'mobile-app/features/journalTransfer/model/zonedMoment.js',
    ({ zonedMoment }) => [['Asia/Tokyo'], []].map((zones) => zonedMoment('2024-04-17T02:00:00Z', zones).moment),
  );
  expect(days).toEqual(['2024-04-17T11:00', '2024-04-16T15:00']);
});

test.each([null, 'text', {}, { creationDate: 'soon' }, { creationDate: '2023-02-30T10:00:00Z' }])(
  '%j has no date',
  (raw) => {
    expect(readDayOneEntry(raw)).toBeNull();
  },
);

test.each([
  ['escaped punctuation', 'Well\\-kept \\(mostly\\)\\. 3\\.50\\!', 'Well-kept (mostly). 3.50!'],
  [
    'media links',
    '![](dayone-moment://A)\n# Day\n\n![](dayone-moment:/audio/B)\n[](dayone-moment:/pdfAttachment/C)\n\ufffcTea',
    '# Day\n\nTea',
  ],
  ['a space inside its bold', '**Mood: **fine, **a *b* c** and **d**', '**Mood:** fine, **a *b* c** and **d**'],
  ['a bare address', 'See https://example\\.com/a\\-b', 'See https://example.com/a-b'],
  ['a link to another entry', '[Tuesday](dayone://view?entryId=AB)', 'Tuesday'],
  ['other line ends', 'One\r\nTwo\u2028Three\u200b', 'One\nTwo\nThree'],
  ['indented prose', 'One\n\n\tTwo\n\n- a\n\t- b', 'One\n\nTwo\n\n- a\n  - b'],
  ['a line straight after a list', '1. Eggs\n2. Milk\nThen home', '1. Eggs\n2. Milk\n\nThen home'],
  ['a line straight after a quote', '> Go\n> slowly\nSo I did', '> Go\n> slowly\n\nSo I did'],
  ['code fenced line by line', '```\na\n```\n\n```\n  b\n```', '```\na\n  b\n```'],
])('text with %s', (_, text, markdown) => {
  expect(bodyOf({ text })).toEqual(docFromMarkdown(markdown));
});

test.each(['[Theo]: hello\n[Me]: hi', 'A claim[^1]\n[^1]: unproven'])('no word of %j is lost', (text) => {
  expect(plainTextOf(bodyOf({ text }))).toBe(text);
});

test('a recording’s transcription joins the text once', () => {
  const { writing } = read({
    text: 'Geese overhead',
    audios: [{ transcription: 'Geese overhead' }, { transcription: 'Buy seed' }],
  });
  expect(bodyOf(writing)).toEqual(docFromMarkdown('Geese overhead\n\n> Buy seed'));
});

test.each(['0001-01-01T00:00:00Z', '4001-01-01T00:00:00Z', '9999-12-31T23:59:59Z'])(
  'an entry made in %s goes by its last edit',
  (creationDate) => {
    expect(read({ creationDate, timeZone: 'Asia/Tokyo' })).toBeNull();
    expect(read({ creationDate, timeZone: 'Asia/Tokyo', modifiedDate: '2020-05-01T20:00:00Z' }).fields.day).toBe(
      '2020-05-02',
    );
  },
);

test('whatever Day One escaped comes back as it was typed', () =>
  fc.assert(
    fc.property(fc.stringMatching(/^[!-~]{1,40}$/), (typed) => {
      expect(plainTextOf(bodyOf({ text: typed.replace(/[^a-z0-9]/gi, '\\$&') }))).toBe(typed);
    }),
  ));

test('backslashes in code go only where the rich text shows that Day One added them', () => {
  const body = bodyOf({ text: '```\nrun\\(\\)\n/a\\.b/\n```', richText: richTextOf({ text: 'run()\n/a\\.b/' }) });
  expect(plainTextOf(body)).toBe('run()\n/a\\.b/');
});

test('a highlight lands on the right one of several like words', () => {
  const richText = richTextOf(
    { text: 'rain\nrain, ' },
    { text: 'rain', attributes: { highlightedColor: 'ffc107cc' } },
    { text: ', rain' },
  );
  expect(bodyOf({ text: 'rain\n\nrain, rain, rain', richText })).toEqual(
    docFromMarkdown('rain\n\nrain, ==rain==, rain'),
  );
});

test('an entry with only rich text keeps its formatting', () => {
  const richText = richTextOf(
    { text: 'Plans\n', attributes: { line: { header: 1 } } },
    { text: '2 * 3 is ' },
    { text: 'six ', attributes: { bold: true } },
    { text: 'here\n', attributes: { linkURL: 'https://example.com' } },
    { embeddedObjects: [{ type: 'horizontalRuleLine' }, { type: 'photo' }] },
    { text: 'Pack\nLeave\n', attributes: { line: { listStyle: 'checkbox', checked: true, indentLevel: 1 } } },
  );
  expect(bodyOf({ richText })).toEqual(
    docFromMarkdown('# Plans\n\n2 \\* 3 is **six** [here](https://example.com)\n\n---\n\n- [x] Pack\n- [x] Leave'),
  );
});

test('no link survives that is not safe to open', () => {
  expect(findNodes(bodyOf({ text: '[tap](javascript:alert(1))' }), 'text')).toEqual([{ type: 'text', text: 'tap' }]);
});

test('attachments follow the text, then their own order, and a dangling link is one too', () => {
  const { attachments } = read({
    text: '![Low tide\\!](dayone-moment://b) ![](dayone-moment://LOST) ![](dayone-moment://LOST)',
    photos: [
      { identifier: 'C', orderInEntry: 1 },
      { md5: 'a', orderInEntry: 0 },
      { identifier: 'B', orderInEntry: 2 },
      null,
    ],
  });
  expect(attachments.map(({ key, words }) => key + words)).toEqual(['BLow tide!', 'LOST', 'a', 'C']);
});

test.each([
  [
    { userLabel: 'Home', placeName: '4 Elm St', latitude: 1, longitude: 2 },
    { name: 'Home', lat: 1, lng: 2 },
  ],
  [{ region: { center: { latitude: '1.5', longitude: '2' } } }, { name: '', lat: 1.5, lng: 2 }],
  [{ placeName: ' ', localityName: 'Porto', latitude: 0, longitude: 0 }, { name: 'Porto' }],
  [{ latitude: null, longitude: 999 }, null],
])('the place of %j', (location, place) => {
  expect(read({ location }).place).toEqual(place);
});

test.each([
  [
    { temperatureCelsius: 10.600000381, weatherCode: 'mostly-cloudy-night' },
    { tempC: 10.6, condition: 'cloudy' },
  ],
  [
    { temperatureCelsius: 0, conditionsDescription: 'Light Snow Showers' },
    { tempC: 0, condition: 'snow' },
  ],
  [
    { temperatureCelsius: '21', conditionsDescription: 'Heiter' },
    { tempC: 21, condition: 'Heiter' },
  ],
  [{ weatherCode: 'rain' }, { tempC: null, condition: 'rain' }],
  [{ temperatureCelsius: 999 }, null],
])('the weather of %j', (weather, expected) => {
  expect(read({ weather }).fields.weather).toEqual(expected);
});
