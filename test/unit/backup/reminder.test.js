import { claimReminder, lastBackupSetting } from '../../../mobile-app/features/backup/services/reminder.js';
import { writeSetting } from '../../../mobile-app/services/settings/index.js';
import { createMemoryServer } from '../../support/sync/memoryServer.js';
import { createPhone, newPerson } from '../../support/sync/phones.js';

const DAY_MS = 24 * 60 * 60 * 1000;

async function setUp() {
  const phone = await createPhone(createMemoryServer());
  const launchAfter = (days) => {
    phone.clock.advance(days * DAY_MS);
    return claimReminder(phone.vault, phone.clock.now());
  };
  await launchAfter(0);
  return { phone, launchAfter, write: () => phone.vault.save('tag', { name: 'garden' }) };
}

it('comes after a month with no backup, and then once a week', async () => {
  const { launchAfter, write } = await setUp();
  await write();
  expect([await launchAfter(29), await launchAfter(1), await launchAfter(6), await launchAfter(1)]).toEqual([
    false,
    true,
    false,
    true,
  ]);
});

it('does not come while there is nothing new to lose', async () => {
  const { phone, launchAfter, write } = await setUp();
  expect(await launchAfter(40)).toBe(false);
  await write();
  await writeSetting(phone.vault, lastBackupSetting, phone.clock.now().getTime());
  expect(await launchAfter(40)).toBe(false);
  await write();
  expect(await launchAfter(0)).toBe(true);
});

it('counts its month from the last sync too', async () => {
  const { phone, launchAfter, write } = await setUp();
  await launchAfter(20);
  await (await phone.join(newPerson())).sync();
  await launchAfter(1);
  await write();
  expect([await launchAfter(28), await launchAfter(1)]).toEqual([false, true]);
});
