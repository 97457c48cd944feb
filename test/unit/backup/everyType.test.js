import { jest } from '@jest/globals';

import { recordTypes } from '../../../mobile-app/app/recordTypes.js';
import { backUp, restore } from '../../support/backups.js';
import { createPhone, newPerson, syncAll } from '../../support/sync/phones.js';
import { startRealServer } from '../../support/sync/realServer.js';
import { createTestVault } from '../../support/testVault.js';
import { contentsOf } from '../../support/vaultContents.js';
import { createWeekVault, fillWithWeek } from '../../support/weekVault.js';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Every piece of text in these records that could not turn up in ciphertext, or in an id, by chance. */
function wordsIn(revisions) {
  const words = new Set();
  JSON.stringify(
    revisions.map(({ fields }) => fields),
    (_, value) => {
      if (typeof value === 'string' && value.length >= 8 && !/^[0-9a-f-]{36}$|^[a-z]+$/.test(value)) words.add(value);
      return value;
    },
  );
  return [...words];
}

it('the week sample holds every type of record that travels', async () => {
  const { revisions } = await contentsOf((await createWeekVault()).vault);
  const travelling = recordTypes.filter(({ local }) => !local).map(({ name }) => name);
  expect([...new Set(revisions.map(({ type }) => type))].sort()).toEqual([...travelling, 'media'].sort());
});

it('every type declares the media that it uses, so a sweep takes none of the week’s', async () => {
  const { restart, clock } = await createWeekVault();
  const vault = await restart();
  const before = await contentsOf(vault);
  await vault.media.sweep();
  clock.advance(YEAR_MS);
  await vault.media.sweep();
  expect(await contentsOf(vault)).toEqual(before);
});

it('check 12: every record and file returns from a backup, byte for byte, and a second import changes nothing', async () => {
  const [phone, reinstalled] = [await createWeekVault(), await createTestVault()];
  const backup = await backUp(phone, { cost: undefined });
  await restore(reinstalled, backup);
  expect(await contentsOf(reinstalled.vault)).toEqual(await contentsOf(phone.vault));
  expect(await reinstalled.vault.transfer.parkedCount()).toBe(0);
  expect(await restore(reinstalled, backup, { bringBack: true })).toEqual({ changed: 0 });
});

it('every record and file syncs through the real server, which sees none of their words', async () => {
  const server = await startRealServer();
  const requests = jest.spyOn(globalThis, 'fetch');
  try {
    const person = newPerson();
    const [first, second] = [await fillWithWeek(await createPhone(server)), await createPhone(server)];
    await syncAll(await first.join(person, 'Maya’s own phone'), await second.join(person));
    const contents = await contentsOf(first.vault);
    expect(await contentsOf(second.vault)).toEqual(contents);

    const traffic = requests.mock.calls
      .flatMap(([url, { headers, body }]) => [url, ...Object.values(headers), Buffer.from(body ?? '').toString()])
      .join('\n');
    expect(traffic).toContain(person.email);
    const seen = traffic + (await server.database.everything()) + server.logs.join('');
    const words = [...wordsIn(contents.revisions), 'Maya’s own phone', person.syncKey, '%PDF-1.'];
    expect(words.length).toBeGreaterThan(300);
    expect(words.filter((text) => seen.includes(text))).toEqual([]);
  } finally {
    requests.mockRestore();
    await server.stop();
  }
});
