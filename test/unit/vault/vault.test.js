import { z } from 'zod';

import { CONFLICTS, defineRecordType, openVault } from '../../../mobile-app/services/vault/index.js';
import { sumBy } from '../../../mobile-app/utils/collections.js';
import { createTestVault } from '../../support/testVault.js';

const definition = {
  name: 'page',
  fields: { day: z.string(), title: z.string().default(''), cost: z.int().default(0), text: z.string().default('') },
  describe: (page) => page.title,
  bucket: (page) => page.day.slice(0, 7),
  longFields: ['text'],
  summaries: { cost: (pages) => sumBy(pages, (page) => page.cost) },
  digests: { length: (page) => page.text.length || undefined },
};
const setUp = () => createTestVault({ recordTypes: [defineRecordType(definition)] });
const MARCH = { day: '2027-03-10', title: 'Heron', cost: 5, text: 'By the weir at dawn' };

describe('records', () => {
  it('come back after a restart, with long fields only when opened', async () => {
    const { vault, restart } = await setUp();
    const saved = await vault.save('page', MARCH);
    const reopened = await restart();
    const { text, ...head } = saved;
    expect(await reopened.list('page', '2027-03')).toEqual([head]);
    expect(await reopened.get('page', saved.id)).toEqual(saved);
  });

  it('leave neither their text nor their month in the database file', async () => {
    const { vault, database } = await setUp();
    await vault.save('page', MARCH);
    expect(Buffer.from(database.fileBytes()).toString('latin1')).not.toMatch(/Heron|the weir|2027-03/);
  });

  it('keep unknown fields through an edit, and move on in time when the clock goes back', async () => {
    const { vault, clock } = await setUp();
    const first = await vault.save('page', { ...MARCH, fromTheFuture: 1 });
    clock.advance(-60_000);
    const second = await vault.update('page', first.id, { title: 'Egret' });
    expect(second).toMatchObject({ fromTheFuture: 1, text: MARCH.text, updatedAt: first.updatedAt + 1 });
  });

  it('gain the default of a field that a later release added', async () => {
    const { vault, platform } = await setUp();
    await vault.save('page', MARCH);
    const fields = { ...definition.fields, tagIds: z.array(z.string()).default([]) };
    const updated = await openVault({ ...platform, recordTypes: [defineRecordType({ ...definition, fields })] });
    const [listed] = await updated.list('page', '2027-03');
    expect([listed.tagIds, listed.text]).toEqual([[], undefined]);
  });

  it('are not rewritten by a save that changes nothing', async () => {
    const { vault } = await setUp();
    const saved = await vault.save('page', MARCH);
    expect((await vault.save('page', saved)).editId).toBe(saved.editId);
  });

  it('do not open under another record’s id, and the rest still do', async () => {
    const { vault, database, restart } = await setUp();
    const [good, bad] = [await vault.save('page', MARCH), await vault.save('page', MARCH)];
    await database.run('UPDATE records SET head = (SELECT head FROM records WHERE id = ?) WHERE id = ?', [
      good.id,
      bad.id,
    ]);
    const reopened = await restart();
    expect((await reopened.list('page', '2027-03')).map(({ id }) => id)).toEqual([good.id]);
    expect(reopened.damage.records()).toEqual([{ id: bad.id, type: 'page' }]);
  });
});

describe('a write', () => {
  it('stores nothing and tells no one if any part is refused', async () => {
    const { vault } = await setUp();
    const heard = [];
    vault.subscribe((event) => heard.push(event));
    const writing = vault.write(async (transaction) => {
      await transaction.save('page', MARCH);
      await transaction.save('page', { day: 7 });
    });
    await expect(writing).rejects.toThrow();
    expect([await vault.list('page', '2027-03'), heard]).toEqual([[], []]);
  });

  it('is undone without touching what was edited since', async () => {
    const { vault } = await setUp();
    const { id } = await vault.save('page', MARCH);
    const { undo } = await vault.write((transaction) => transaction.update('page', id, { cost: 9 }));
    await vault.update('page', id, { title: 'Egret' });
    await undo();
    expect(await vault.get('page', id)).toMatchObject({ cost: 5, title: 'Egret' });
  });

  it('that deleted a record brings all of it back when undone', async () => {
    const { vault } = await setUp();
    const { id } = await vault.save('page', MARCH);
    const { undo } = await vault.remove('page', id);
    expect(await vault.get('page', id)).toBeNull();
    await undo();
    expect(await vault.get('page', id)).toMatchObject(MARCH);
  });
});

describe('an editor whose record changed underneath', () => {
  it('joins edits to different fields', async () => {
    const { vault } = await setUp();
    const base = await vault.save('page', MARCH);
    await vault.update('page', base.id, { cost: 9 });
    expect(await vault.update('page', base.id, { ...base, text: 'Mine' }, { base })).toMatchObject({
      cost: 9,
      text: 'Mine',
    });
    expect(await vault.list('page', CONFLICTS)).toEqual([]);
  });

  it('keeps the edit that it overwrites as a copy, outside the totals', async () => {
    const { vault } = await setUp();
    const base = await vault.save('page', MARCH);
    await vault.update('page', base.id, { text: 'Theirs' });
    await vault.update('page', base.id, { text: 'Mine' }, { base });
    const [copy] = await vault.list('page', CONFLICTS);
    expect(await vault.get('page', copy.id)).toMatchObject({ text: 'Theirs', conflictOf: base.id });
    expect([...(await vault.summary('page', 'cost'))]).toEqual([['2027-03', 5]]);
  });

  it('brings back a record that was deleted meanwhile', async () => {
    const { vault } = await setUp();
    const base = await vault.save('page', MARCH);
    await vault.remove('page', base.id);
    expect(await vault.update('page', base.id, { text: 'Mine' }, { base })).toMatchObject({
      title: 'Heron',
      text: 'Mine',
    });
  });
});

describe('summaries', () => {
  async function withTwoMonths() {
    const test = await setUp();
    await test.vault.summary('page', 'cost');
    await test.vault.save('page', MARCH);
    const moved = await test.vault.save('page', { ...MARCH, cost: 7, text: 'abc' });
    await test.vault.update('page', moved.id, { day: '2027-01-02' });
    await test.vault.remove('page', (await test.vault.save('page', { day: '2027-05-01', cost: 1 })).id);
    return { ...test, moved };
  }
  const COSTS = [
    ['2027-01', 7],
    ['2027-03', 5],
  ];

  it('follow records that move and leave, in memory and on disk', async () => {
    const { vault, restart, moved } = await withTwoMonths();
    for (const opened of [vault, await restart()]) {
      expect([...(await opened.summary('page', 'cost'))]).toEqual(COSTS);
      expect([...(await opened.buckets('page'))]).toEqual([
        ['2027-01', 1],
        ['2027-03', 1],
      ]);
      expect((await opened.digest('page', 'length')).get('2027-01')).toEqual({ [moved.id]: 3 });
    }
  });

  it('are rebuilt when damaged, on a read or on a write', async () => {
    const { database, restart } = await withTwoMonths();
    await database.run("UPDATE summaries SET sealed = 'AAAA'", []);
    const vault = await restart();
    expect([...(await vault.summary('page', 'cost'))]).toEqual(COSTS);
    await vault.save('page', MARCH);
    expect((await vault.buckets('page')).get('2027-03')).toBe(2);
  });

  it('are built from old records when a release adds one', async () => {
    const { platform, restart } = await withTwoMonths();
    platform.recordTypes = [
      defineRecordType({ ...definition, summaries: { days: (pages) => pages.map(({ day }) => day) } }),
    ];
    expect([...(await (await restart()).summary('page', 'days')).values()]).toEqual([['2027-01-02'], ['2027-03-10']]);
  });
});
