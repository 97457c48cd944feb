import {
  journalReminders,
  reminderOnSetting,
  reminderTimeSetting,
} from '../../../mobile-app/features/journal/services/index.js';
import { writeSetting } from '../../../mobile-app/services/settings/index.js';
import { createTestVault } from '../../support/testVault.js';
import { t, write } from './support.js';

test('the reminder is off at first, comes at the chosen time, skips a written day and quotes nothing', async () => {
  const { vault } = await createTestVault();
  const reminders = () => journalReminders({ vault, now: '2027-03-10T09:30', t, showTitles: true });
  expect(await reminders()).toEqual([]);

  await writeSetting(vault, reminderOnSetting, true);
  await writeSetting(vault, reminderTimeSetting, '21:15');
  expect((await reminders())[0]).toMatchObject({ at: '2027-03-10T21:15', open: { screen: 'EntryEditor' } });

  expect(new Set((await reminders()).map(({ body }) => body)).size).toBe(15);

  await write(vault, { text: 'A secret.' });
  expect((await reminders())[0].at).toBe('2027-03-11T21:15');
  expect(JSON.stringify(await reminders())).not.toContain('secret');
});
