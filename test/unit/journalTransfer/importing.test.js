import fc from 'fast-check';

import { dailyEntries, journalJson, smallExport, zipOf } from '../../../dev/samples/dayOneExport.js';
import { loadEntriesBetween } from '../../../mobile-app/features/journal/services/index.js';
import { importDayOne } from '../../../mobile-app/features/journalTransfer/services/index.js';
import { removePhoto } from '../../../mobile-app/features/photos/services/index.js';
import { Cancelled } from '../../../mobile-app/utils/errors.js';
import { plainTextOf } from '../../../mobile-app/utils/richText/index.js';
import { createMediaDevice, fillDisk, jpegOf } from '../../support/mediaDevice.js';

const creationDate = '2024-04-16T12:00:00Z';
let device;

const bringIn = (content, options) => importDayOne(device, device.plainFile('export', content), options);
const entries = () => loadEntriesBetween(device.vault, '0000-01-01', '9999-12-31');
const namesOf = async (type, ids) => (await device.vault.getMany(type, ids)).map(({ name }) => name);
const reasonsOf = ({ leftBehind }) => leftBehind.map(({ reason }) => reason);

beforeEach(async () => {
  device = await createMediaDevice();
});

test('an export comes in whole, says what it could not bring, and adds nothing the second time', async () => {
  const zip = await smallExport(jpegOf('original'));
  const report = await bringIn(zip);
  expect(report).toMatchObject({ entries: 3, photos: 1, memos: 1, alreadyHere: 0 });
  expect(reasonsOf(report)).toEqual(['video', 'missing']);
  expect([...device.plaintext].map(({ name }) => name)).toEqual(['export']);

  const before = await entries();
  const [entry] = before;
  expect(entry).toMatchObject({
    day: '2026-10-12',
    time: '00:30',
    starred: true,
    preview: { title: 'Alfama after midnight' },
    weather: { tempC: 20, condition: 'clear' },
    memos: [{ title: 'Two floors up', durationSec: 20 }],
  });
  expect([await namesOf('tag', entry.tagIds), await namesOf('place', [entry.placeId])]).toEqual([
    ['wandering'],
    ['Miradouro de Santa Luzia'],
  ]);
  expect(Buffer.from(await device.vault.media.read(entry.photos[0].mediaId))).toEqual(jpegOf('original'));
  expect((await device.vault.media.open(entry.memos[0].mediaId)).mimeType).toBe('audio/wav');

  expect(await bringIn(zip)).toMatchObject({ entries: 0, photos: 0, alreadyHere: 3 });
  expect(await entries()).toEqual(before);
});

const reversedKeys = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ['a BOM', (json) => zipOf({ 'Journal.json': `\ufeff${json}` })],
  [
    'Windows line ends',
    (json) => zipOf({ 'Journal.json': json.replaceAll('\n', '\r\n').replaceAll(/(?<!\\)\\n/g, '\\r\\n') }),
  ],
  ['a control character', (json) => json.replace('西芳寺', '西芳寺\\u0000')],
  ['reordered keys', (json) => zipOf({ 'Journal.json': JSON.stringify(JSON.parse(json), reversedKeys) })],
  [
    'a Mac’s clutter',
    (json) =>
      zipOf({ 'Export/Tagebücher.JSON': json, '__MACOSX/Export/._Tagebücher.JSON': '"entries"', 'other.json': '[]' }),
  ],
  ['sizes after the data', (json) => zipOf({ 'Journal.json': json }, { streamFiles: true, comment: 'From Android' })],
  ['no zip at all', (json) => `\ufeff${json}`],
])('an export reads the same with %s', async (_, vary) => {
  const json = journalJson([...dailyEntries(3), { creationDate, timeZone: 'Asia/Tokyo', text: '西芳寺 🌿' }]);
  const contents = async () => (await entries()).map(({ day, time, body, weather }) => ({ day, time, body, weather }));
  await bringIn(await zipOf({ 'Journal.json': json }));
  const plain = await contents();
  device = await createMediaDevice();
  expect(await bringIn(await vary(json))).toMatchObject({ entries: 4, leftBehind: [] });
  expect(await contents()).toEqual(plain);
});

test('several journals become tags, and a damaged one is named without stopping the others', async () => {
  const json = (text) => journalJson([{ creationDate, text }]);
  const report = await bringIn(
    await zipOf({ 'Work.json': json('a'), 'Dreams.json': json('b'), 'Torn.json': json('c').slice(0, -9) }),
  );
  expect(report).toMatchObject({ entries: 2, leftBehind: [{ reason: 'journal', name: 'Torn' }] });
  expect(
    (
      await namesOf(
        'tag',
        (await entries()).flatMap(({ tagIds }) => tagIds),
      )
    ).sort(),
  ).toEqual(['Dreams', 'Work']);
});

test('no value in any field but the date stops an entry', async () => {
  const junk = fc.jsonValue({ maxDepth: 2 });
  const some = (names, more) =>
    fc.record({ ...Object.fromEntries(names.split(' ').map((name) => [name, junk])), ...more }, { requiredKeys: [] });
  const location = fc.oneof(junk, some('latitude longitude placeName region timeZoneName'));
  const media = fc.oneof(
    junk,
    fc.array(some('identifier md5 date duration title orderInEntry', { location }), { maxLength: 2 }),
  );
  const weather = fc.oneof(junk, some('temperatureCelsius weatherCode conditionsDescription'));
  const odd = fc.sample(
    some('timeZone text richText starred tags userActivity', { location, weather, photos: media, audios: media }),
    500,
  );
  odd.push({ text: `${'> '.repeat(300)}deep` }, { weather: { temperatureCelsius: 1e308 } });
  const report = await bringIn(
    journalJson([
      ...odd.map((fields, index) => ({ ...fields, creationDate, uuid: `U${index}` })),
      null,
      { text: 'When?' },
    ]),
  );
  expect(report.entries).toBe(odd.length);
  expect(reasonsOf(report).filter((reason) => reason === 'undated')).toHaveLength(2);
});

test('entries with no uuid, or the same one, are told apart by what they say', async () => {
  const json = journalJson(
    [{ text: 'a' }, { text: 'b' }, { text: 'c', uuid: 'X' }, { text: 'd', uuid: 'X' }, { text: 'c', uuid: 'X' }].map(
      (entry) => ({ ...entry, creationDate }),
    ),
  );
  await bringIn(json);
  await bringIn(json);
  expect((await entries()).map(({ body }) => plainTextOf(body)).sort()).toEqual(['a', 'b', 'c', 'd']);
});

test('a fuller export fills in missing photos, and leaves edits and removals alone', async () => {
  const journal = {
    'Journal.json': journalJson([{ uuid: 'X', creationDate, photos: ['a', 'b', 'c'].map((md5) => ({ md5 })) }]),
  };
  const partial = await bringIn(
    await zipOf({ ...journal, 'photos/a.jpeg': jpegOf('a'), 'photos/b.jpeg': '', 'photos/c.jpeg': 'junk' }),
  );
  expect(reasonsOf(partial)).toEqual(['missing', 'unreadable']);
  const [{ id, photos }] = await entries();
  await removePhoto(device.vault, { owner: { type: 'entry', id }, ...photos[0] });
  await device.vault.update('entry', id, { day: '2020-01-01' });

  const full = await zipOf({
    ...journal,
    'photos/a.jpeg': jpegOf('a'),
    'photos\\B.PNG': jpegOf('b'),
    'photos/c': jpegOf('c'),
  });
  expect(await bringIn(full)).toMatchObject({ entries: 0, photos: 2, alreadyHere: 1 });
  expect(await bringIn(full)).toMatchObject({ photos: 0 });
  expect(await entries()).toMatchObject([{ day: '2020-01-01', photos: [{}, {}] }]);
});

test.each([
  ['an empty file', () => '', 'notAnExport'],
  ['a photo', () => jpegOf('holiday'), 'notAnExport'],
  ['another app’s zip', () => zipOf({ 'data.json': '{"entries":[{"date":1}]}', 'a.md': '' }), 'notAnExport'],
  ['half a download', async () => (await smallExport(jpegOf(''))).subarray(0, 900), 'damaged'],
])('%s is refused and changes nothing', async (_, make, reason) => {
  await expect(bringIn(await make())).rejects.toThrow(`journalTransfer.errors.${reason}`);
  expect(await device.database.all('SELECT id FROM records')).toEqual([]);
});

test('Cancel keeps what was saved, and the same file carries on from there', async () => {
  const json = journalJson(dailyEntries(200));
  const controller = new AbortController();
  const stopped = await bringIn(json, {
    signal: controller.signal,
    onProgress: (fraction) => fraction > 0.9 && controller.abort(),
  });
  expect(stopped).toMatchObject({ entries: 150, stoppedBy: expect.any(Cancelled) });
  expect(await bringIn(json)).toMatchObject({ entries: 50, alreadyHere: 150 });
  expect([(await device.vault.list('tag')).length, (await device.vault.list('place')).length]).toEqual([40, 67]);
});

test('a full disk stops it with no half-made entry and no stray file', async () => {
  const zip = await smallExport(jpegOf(''));
  const freeSpace = fillDisk(device.chunks, 'write', 2);
  expect(await bringIn(zip)).toMatchObject({ entries: 0, stoppedBy: { messageKey: 'common.errors.notSaved' } });
  expect(device.chunks.files.size).toBe(0);
  freeSpace();
  expect(await bringIn(zip)).toMatchObject({ entries: 3, photos: 1, memos: 1 });
});
