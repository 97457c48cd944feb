import {
  discardCopy,
  keepBoth,
  listConflicts,
  loadConflict,
  preferCopy,
} from '../../../mobile-app/features/sync/services/conflicts.js';
import { docFromText } from '../../../mobile-app/utils/richText/index.js';
import { createMemoryServer } from '../../support/sync/memoryServer.js';
import { createPhone, newPerson, syncAll } from '../../support/sync/phones.js';

/** Two phones edit one record apart. `later` wins, and null deletes it. */
async function clash(type, fields, earlier, later) {
  const [server, person] = [createMemoryServer(), newPerson()];
  const phones = [await (await createPhone(server)).join(person), await (await createPhone(server)).join(person)];
  const [{ vault }, other] = phones;
  await vault.save('project', { id: 'kitchen', name: 'Kitchen' });
  const { id } = await vault.save(type, fields);
  await syncAll(...phones);
  other.clock.advance(5000);
  await vault.update(type, id, earlier);
  await (later ? other.vault.update(type, id, later) : other.vault.remove(type, id));
  await syncAll(...phones);
  const [listed] = await listConflicts(vault);
  return { phones, vault, id, copyId: listed.id, conflict: await loadConflict(vault, listed) };
}

const clashOverTask = (later = { title: 'Order grout', extra: 1 }) =>
  clash('item', { title: 'Order' }, { title: 'Order tiles', projectId: 'kitchen' }, later);
const titlesOn = async (vault) => (await vault.list('item')).map(({ title }) => title).sort();

it('a review spells out what differs, with names in place of ids, and owns up to the rest', async () => {
  expect((await clashOverTask()).conflict).toMatchObject({
    title: 'Order grout',
    hasOthers: true,
    fields: [
      { name: 'title', current: 'Order grout', copy: 'Order tiles' },
      { name: 'projectId', current: '', copy: 'Kitchen' },
    ],
  });
});

it('a review of a long text shows only the paragraphs that differ', async () => {
  const body = (...lines) => ({ body: docFromText(['A wet morning.', ...lines].join('\n')) });
  const { conflict } = await clash(
    'entry',
    { day: '2027-03-10', time: '09:00', ...body() },
    body('Saw a heron.'),
    body('Ran home.'),
  );
  expect(conflict).toMatchObject({
    hasOthers: false,
    fields: [{ name: 'body', current: 'Ran home.', copy: 'Saw a heron.' }],
  });
});

it.each([
  ['using the copy', preferCopy, ['Order tiles']],
  ['keeping both', keepBoth, ['Order grout', 'Order tiles']],
  ['discarding the copy', discardCopy, ['Order grout']],
])('%s reaches the other phone, and can be undone', async (_, decide, titles) => {
  const { phones, vault, copyId } = await clashOverTask();
  const { undo } = await decide(vault, 'item', copyId);
  await syncAll(...phones);
  expect([await titlesOn(phones[1].vault), await listConflicts(phones[1].vault)]).toEqual([titles, []]);
  await undo();
  expect([await titlesOn(vault), (await listConflicts(vault)).length]).toEqual([['Order grout'], 1]);
});

it('the same decision on two phones makes no new conflict', async () => {
  const { phones, vault, copyId } = await clashOverTask();
  for (const phone of phones) await preferCopy(phone.vault, 'item', copyId);
  await syncAll(...phones);
  expect([await titlesOn(vault), await listConflicts(vault)]).toEqual([['Order tiles'], []]);
});

it('an edit that lost to a deletion can be read first, and comes back under its old id', async () => {
  const { vault, id, copyId, conflict } = await clashOverTask(null);
  expect(conflict).toMatchObject({ title: 'Order tiles', current: null, mayKeepBoth: false });
  expect(conflict.fields.map(({ copy }) => copy)).toEqual(['Order tiles', 'Kitchen']);
  await preferCopy(vault, 'item', copyId);
  expect(await vault.get('item', id)).toMatchObject({ title: 'Order tiles' });
});

it('a losing note is listed too, as a version', async () => {
  const { conflict } = await clash(
    'note',
    { title: 'Seeds', body: docFromText('') },
    { body: docFromText('Peas') },
    { body: docFromText('Kale') },
  );
  expect(conflict).toMatchObject({ type: 'noteVersion', title: 'Seeds' });
});
