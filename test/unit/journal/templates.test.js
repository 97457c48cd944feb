import { openEntry } from '../../../mobile-app/features/journal/services/index.js';
import { scheduleFields } from '../../../mobile-app/features/planner/model/index.js';
import { createItem } from '../../../mobile-app/features/planner/services/index.js';
import { fillPlaceholders, PLACEHOLDERS } from '../../../mobile-app/features/templates/model/index.js';
import {
  deleteTemplate,
  duplicateTemplate,
  loadPlaceholderValues,
  loadTemplates,
  orderTemplates,
  restoreBuiltIns,
  saveTemplate,
  startEveryDayWith,
  weekdayTemplatesSetting,
} from '../../../mobile-app/features/templates/services/index.js';
import { writeSetting } from '../../../mobile-app/services/settings/index.js';
import { createFormats } from '../../../mobile-app/utils/formats.js';
import {
  docFromMarkdown,
  docFromText,
  EMPTY_DOC,
  findNodes,
  markdownOf,
  plainTextOf,
} from '../../../mobile-app/utils/richText/index.js';
import { createTestVault } from '../../support/testVault.js';
import { t, write } from './support.js';

const formats = createFormats({ tag: 'en-GB', uses24Hours: true }, t);

const fill = (markdown, values) => fillPlaceholders(docFromMarkdown(markdown, { placeholders: PLACEHOLDERS }), values);

let vault, clock, builtIns;

beforeEach(async () => {
  ({ vault, clock } = await createTestVault());
  builtIns = await loadTemplates(vault, t);
});

const names = async () => (await loadTemplates(vault, t)).map(({ name }) => name);

test('eight come with the app, each with room to answer, and between them they use every placeholder', () => {
  expect(builtIns).toHaveLength(8);
  for (const { body } of builtIns) {
    expect(findNodes(body, 'paragraph').filter(({ content }) => !content).length).toBeGreaterThanOrEqual(3);
    expect(plainTextOf(body)).not.toMatch(/[…{}#[\]]/);
  }
  const used = builtIns.flatMap(({ body }) => findNodes(body, 'placeholder')).map(({ attrs }) => attrs.name);
  expect(new Set(used)).toEqual(new Set(PLACEHOLDERS));
});

test.each([
  [{ place: 'Sintra', weather: 'Fog' }, 'Sintra · Fog\nEnd'],
  [{ place: 'Sintra' }, 'Sintra\nEnd'],
  [{ weather: 'Fog' }, 'Fog\nEnd'],
  [{}, 'End'],
])('with %j, no stray dot or empty line is left', (values, expected) => {
  const doc = fill('{{place}} · {{weather}}\n\nEnd', values);
  expect([plainTextOf(doc), doc.content.length]).toEqual([expected, expected.split('\n').length]);
});

test('a list stays on its line when it is part of a sentence, and nothing known leaves a blank page', () => {
  expect(plainTextOf(fill('Did: {{done}}.', { done: ['Run', 'Shop'] }))).toBe('Did: Run, Shop.');
  expect(fill('{{place}}', {})).toEqual(EMPTY_DOC);
});

test('a backdated entry takes its own date, and that day’s events and finished tasks', async () => {
  const event = (title, day, time, rrule) => ({ title, rrule, ...scheduleFields({ kind: 'event', day, time }) });
  const items = [
    event('Yoga', '2027-02-01', '18:00', 'FREQ=WEEKLY'),
    event('Priya visits', '2027-03-01'),
    event('Dentist', '2027-03-10', '10:00'),
    { title: 'Order tiles', ...scheduleFields({}), done: true, doneAt: '2027-03-01T11:00' },
    { title: 'Still to do', ...scheduleFields({ day: '2027-03-01' }) },
  ];
  for (const item of items) await vault.write((transaction) => createItem(transaction, item));

  const values = await loadPlaceholderValues(vault, { day: '2027-03-01', time: '22:05' }, { t, formats });
  expect(markdownOf(fill('{{weekday}} {{date}} {{time}}\n\n{{events}}\n\nDone\n\n{{done}}', values)).trim()).toBe(
    'Monday 1 Mar 2027 22:05\n\n- Priya visits\n- Yoga, 18:00\n\nDone\n\n- [x] Order tiles',
  );
});

test('a copy follows its original, and a new one comes after those that were put in order', async () => {
  await duplicateTemplate(vault, builtIns, builtIns[0], 'Thanks');
  expect((await names()).slice(0, 3)).toEqual(['Gratitude', 'Thanks', 'Morning plan']);
  await orderTemplates(vault, (await loadTemplates(vault, t)).reverse());
  await saveTemplate(vault, { name: 'Allotment', body: docFromText('What came up?') });
  expect((await names()).slice(-3)).toEqual(['Thanks', 'Gratitude', 'Allotment']);
});

test('built-in ones can be edited, deleted and restored, without touching the person’s own', async () => {
  await saveTemplate(vault, { name: 'Allotment', body: docFromText('What came up?') });
  const before = await names();
  await saveTemplate(vault, { ...builtIns[0], name: 'Thanks' });
  await deleteTemplate(vault, builtIns[1]);
  expect(await names()).toEqual(['Thanks', ...before.slice(2)]);
  await restoreBuiltIns(vault);
  expect(await names()).toEqual(before);
});

test('a weekday’s default opens the first entry of that day, until the template is deleted', async () => {
  const startOf = async (day) => (await openEntry(vault, { day }, { now: clock.now(), t })).template?.name;
  await writeSetting(vault, weekdayTemplatesSetting, { 3: builtIns[0].id });
  expect([await startOf(), await startOf('2027-03-09')]).toEqual(['Gratitude', undefined]);
  await write(vault);
  expect([await startOf(), await startOf('2027-03-03')]).toEqual([undefined, 'Gratitude']);
  await startEveryDayWith(vault, builtIns[0].id);
  expect(await startOf('2027-03-09')).toBe('Gratitude');
  await deleteTemplate(vault, builtIns[0]);
  expect(await startOf('2027-03-03')).toBeUndefined();
});
