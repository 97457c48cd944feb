import { followReminder } from '../../dev/browser/reminderSteps.js';
import {
  expect,
  expectNothingInTheClear,
  field,
  openApp,
  openFromDrawer,
  sheet,
  shown,
  tap,
  test,
} from './support/index.js';
import { addItems, checkbox } from './support/planner.js';

const now = '2027-03-10T09:30';

const pending = (page) =>
  expect.poll(() =>
    page.evaluate(() => window.standIns.notifications.pending.get().map(({ at, title }) => `${at} ${title}`)),
  );

test('a repeat’s reminders are private until titles are turned on, follow a completion, and open the item', async ({
  page,
}) => {
  await openApp(page, { now });
  await tap(page, 'Quick Add');
  await field(page, 'What’s the plan?').fill('Remind me to take penicillin daily at 6pm for 2 days');
  await tap(page, 'Save');
  await tap(page, 'Keep them private');
  await pending(page).toEqual(['2027-03-10T18:00 A task is due', '2027-03-11T18:00 A task is due']);
  await expectNothingInTheClear(page, ['penicillin']);

  await checkbox(page, 'Take penicillin').click();
  await pending(page).toEqual(['2027-03-11T18:00 A task is due']);
  await openFromDrawer(page, 'Settings');
  await page.getByRole('switch', { name: 'Show titles in reminders' }).click();
  await pending(page).toEqual(['2027-03-11T18:00 Take penicillin']);

  await page.evaluate(() => window.standIns.notifications.tap(window.standIns.notifications.pending.get()[0]));
  await expect(field(page, 'Title')).toHaveValue('Take penicillin');
});

test('open sheets make way for a tapped reminder, and come back with what was typed', async ({ page }) => {
  await openApp(page, { now });
  await tap(page, 'Quick Add');
  await field(page, 'What’s the plan?').fill('Dentist Friday at 3pm');
  await tap(page, /^Time: /);
  await followReminder(page, 'ItemEditor');
  await expect(sheet(page)).toBeHidden();

  await tap(page, /^Tags:/);
  await sheet(page).getByRole('textbox').fill('garden');
  await followReminder(page, 'Places');
  await expect(sheet(page)).toBeHidden();
  await tap(page, 'Back');
  await expect(sheet(page).getByRole('textbox')).toHaveValue('garden');
  for (const name of ['Close', 'Discard', 'Back', 'Done']) await tap(page, name);
  await expect(field(page, 'What’s the plan?')).toHaveValue(/^Dentist/);
});

test('a reminder that leads to a tab closes a menu, and leaves another tab’s sheet on that tab', async ({ page }) => {
  await openApp(page, { now });
  await addItems(page, 'Sow beans #garden');
  await tap(page, 'Filter');
  await expect(sheet(page)).toContainText('garden');
  await followReminder(page, 'Journal');
  await tap(page, 'More');
  await expect(sheet(page)).toContainText('Year in Review');
  await followReminder(page, 'Planner');
  await expect(sheet(page).filter({ hasText: 'garden' })).toBeVisible();
  await tap(page, 'Done');
  await expect(sheet(page)).toBeHidden();
});

test('a reminder that could never come is given a time before it is saved', async ({ page }) => {
  await openApp(page, { now });
  await tap(page, 'Quick Add');
  await field(page, 'What’s the plan?').fill('Remind me to order grout today');
  await tap(page, 'Save');
  await tap(page, /^Today, 6:00\sPM/);
  await tap(page, 'Keep them private');
  await pending(page).toEqual(['2027-03-10T18:00 A task is due']);
});

test('reminders that reach a phone which was never asked bring up the question', async ({ page }) => {
  await openApp(page, { now, sample: 'week', only: 'planner' });
  await pending(page).not.toEqual([]);
  await page.evaluate(() => {
    window.standIns.notifications.pending.set([]);
    window.standIns.permissions.knobs.notifications.set('undetermined');
    window.standIns.appState.set('active');
  });
  await pending(page).not.toEqual([]);
});

test('a refused permission shows in the editor, and reminders start once it is given', async ({ page }) => {
  await openApp(page, { now });
  await page.evaluate(() => window.standIns.permissions.knobs.notifications.set('denied'));
  await addItems(page, 'Post the parcel tomorrow');
  await tap(page, /^Post the parcel/);
  await tap(page, /^Reminder: /);
  await page.getByRole('radio', { name: 'On the day' }).click();
  await expect(shown(page, /^Notifications are off/)).toBeVisible();
  await tap(page, 'Open settings');
  expect(await page.evaluate(() => window.standIns.permissions.timesSettingsOpened)).toBe(1);
  await tap(page, 'Save');

  await page.evaluate(() => {
    window.standIns.permissions.knobs.notifications.set('granted');
    window.standIns.appState.set('active');
  });
  await pending(page).toEqual(['2027-03-11T07:00 A task is due']);
});
