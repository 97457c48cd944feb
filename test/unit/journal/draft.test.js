import { bodyFields } from '../../../mobile-app/features/journal/model/index.js';
import { createDraft, loadWrittenDays, openEntry } from '../../../mobile-app/features/journal/services/index.js';
import { CONFLICTS } from '../../../mobile-app/services/vault/index.js';
import { docFromMarkdown, docFromText, EMPTY_DOC } from '../../../mobile-app/utils/richText/index.js';
import { createTestVault } from '../../support/testVault.js';
import { PHOTO, t, write } from './support.js';

let vault, clock, database;
beforeEach(async () => ({ vault, clock, database } = await createTestVault()));

async function open(params = {}) {
  const opened = await openEntry(vault, params, { now: clock.now(), t });
  const { id } = opened.entry;
  return { ...createDraft(vault, opened), id, stored: () => vault.get('entry', id) };
}

test('a date, a place, the weather and an untouched template leave nothing behind', async () => {
  const draft = await open();
  const template = docFromMarkdown('# Gratitude');
  draft.setFields({ day: '2027-03-01', placeId: 'home', weather: { tempC: 9, condition: 'rain' } });
  draft.setBody(template);
  draft.noteTemplateText(template);
  await draft.save();
  await draft.close();
  expect(await database.all('SELECT id FROM records', [])).toEqual([]);
});

test.each([{ mood: 3 }, { starred: true }, { tagIds: ['tag'] }])('%j alone is an entry', async (fields) => {
  const draft = await open({ day: '2027-03-01' });
  draft.setFields({ placeId: 'home' });
  await draft.save();
  draft.setFields(fields);
  await draft.close();
  expect(await draft.stored()).toMatchObject({ ...fields, day: '2027-03-01', time: '09:30', placeId: 'home' });
});

test('a new entry that is emptied again is taken back on leaving', async () => {
  const draft = await open();
  draft.setBody(docFromText('On second thoughts'));
  await draft.save();
  expect(await loadWrittenDays(vault)).toHaveLength(1);
  draft.setBody(EMPTY_DOC);
  await draft.close();
  expect(await loadWrittenDays(vault)).toEqual([]);
});

test('opening and leaving writes nothing, even when the entry changed meanwhile', async () => {
  const { id } = await write(vault);
  const draft = await open({ id });
  const fromElsewhere = await write(vault, { id, text: 'From the other phone.' });
  await draft.close();
  expect(await draft.stored()).toEqual(fromElsewhere);
});

test('a photo that stores the entry first is kept, and causes no conflict', async () => {
  const draft = await open();
  await vault.save('entry', { id: draft.id, day: '2027-03-02', time: '09:30', photos: [PHOTO] });
  draft.setFields({ day: '2027-02-20' });
  await draft.close();
  expect(await draft.stored()).toMatchObject({ day: '2027-02-20', photos: [PHOTO] });
  expect(await vault.list('entry', CONFLICTS)).toEqual([]);
});

test('text from another phone that is typed over is kept as a copy, and its other edits stay', async () => {
  const { id } = await write(vault);
  const draft = await open({ id });
  await write(vault, { id, text: 'Theirs.', mood: 2 });
  for (const text of ['Mine', 'Mine.']) {
    draft.setBody(docFromText(text));
    await draft.save();
  }
  expect(await draft.stored()).toMatchObject({ preview: { excerpt: 'Mine.' }, mood: 2 });
  expect(await vault.list('entry', CONFLICTS)).toMatchObject([{ preview: { excerpt: 'Theirs.' } }]);
});

test('an edit from another phone is offered to a reader, but never over something unsaved', async () => {
  const { id } = await write(vault);
  const draft = await open({ id });
  draft.setBody(docFromText('Mine.'));
  await draft.save();
  await vault.update('entry', id, { photos: [PHOTO] });
  expect(await draft.loadNewer()).toBeNull();

  await write(vault, { id, text: 'Theirs.' });
  draft.setFields({ mood: 4 });
  expect(await draft.loadNewer()).toBeNull();
  draft.setFields({ mood: null });
  expect(await draft.loadNewer()).toMatchObject({ preview: { excerpt: 'Theirs.' } });
});

test('a new entry that another phone wrote in is not taken back', async () => {
  const draft = await open();
  draft.setFields({ mood: 3 });
  await draft.save();
  await vault.update('entry', draft.id, bodyFields(docFromText('Theirs.')));
  draft.setFields({ mood: null });
  await draft.save();
  await draft.close();
  expect(await draft.stored()).toMatchObject({ mood: null, preview: { excerpt: 'Theirs.' } });
});

test('an entry that another phone deleted comes back with new words, but not for being left', async () => {
  const { id } = await write(vault);
  const draft = await open({ id });
  await vault.update('entry', id, { trashedAt: 1 });
  await draft.close();
  expect((await draft.stored()).trashedAt).toBe(1);
  draft.setBody(docFromText('Still writing'));
  await draft.save();
  expect(await draft.stored()).toMatchObject({ trashedAt: null, preview: { excerpt: 'Still writing' } });
});

test.each([
  ['# Title\n\nThe text.', 'Title', 'The text.'],
  ['A short line\n\nThen more.', 'A short line', 'Then more.'],
  ['One line only', '', 'One line only'],
  ['# Day\n\n### A question?\n\n- One\n- Two', 'Day', 'One · Two'],
  [`a${'🌸'.repeat(200)}`, '', `a${'🌸'.repeat(89)}…`],
  ['', '', ''],
])('the card of entry %# has the right title and excerpt', (text, title, excerpt) => {
  expect(bodyFields(docFromMarkdown(text)).preview).toMatchObject({ title, excerpt });
});
