import {
  button,
  drag,
  expect,
  expectNothingInTheClear,
  field,
  openTab,
  option,
  sheet,
  shown,
  tap,
  test,
} from './support/index.js';
import { entryText, openJournal, startEntry } from './support/journal.js';

const setDiskFull = (page, isFull) => page.evaluate((value) => window.standIns.disk.isFull.set(value), isFull);

test('an entry saves itself, survives a reload and is not stored in the clear', async ({ page }) => {
  await openJournal(page);
  await startEntry(page);
  await option(page, 'Great').click();
  await tap(page, 'Star');
  await tap(page, 'Add tags');
  await field(page, 'Find or add a tag').fill('birdwatching');
  await tap(page, 'Done');
  await entryText(page).click();
  await page.keyboard.insertText('Kingfisher by the footbridge');
  await expect(shown(page, '4 words · Saved')).toBeVisible();

  await page.reload();
  await openTab(page, 'Journal');
  await expect(shown(page, '1 day in a row')).toBeVisible();
  await tap(page, /^Kingfisher by the footbridge, Wednesday, March 10, 2027, .*Mood: Great, Starred$/);
  await expect(entryText(page)).toHaveText('Kingfisher by the footbridge');
  await expect(button(page, 'Tag: birdwatching')).toBeVisible();
  await expectNothingInTheClear(page, ['Kingfisher', 'kingfisher', 'footbridge', 'birdwatching', '2027-03-10']);
});

test('an untouched entry leaves nothing behind, and one left in mid-sentence is whole', async ({ page }) => {
  await openJournal(page);
  await startEntry(page);
  await tap(page, 'Back');
  await startEntry(page, 'The last word');
  await tap(page, 'Back');
  await expect(button(page, /^The last word,/)).toBeVisible();
  await expect(shown(page, '1 entry')).toBeVisible();
});

test('leaving the app stores the text at once, without waiting for a timer', async ({ page }) => {
  const storedEntries = () =>
    page.evaluate(() => window.standIns.database.all("SELECT id FROM records WHERE type = 'entry'", []));
  await openJournal(page);
  await startEntry(page);
  await page.clock.pauseAt('2027-03-10T23:00-05:00');
  await page.keyboard.type('Must dash');
  await page.evaluate(() => window.standIns.appState.set('background'));
  await expect.poll(storedEntries).toHaveLength(1);
});

test('a full disk is told, leaving asks first, and the text is stored once there is room', async ({ page }) => {
  await openJournal(page);
  await startEntry(page);
  await setDiskFull(page, true);
  await page.keyboard.type('Do not lose this');
  await expect(shown(page, 'Not saved yet')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await setDiskFull(page, false);
  await expect(shown(page, '4 words · Saved')).toBeVisible();
});

test('a backdated entry mends the streak, until it is swiped away', async ({ page }) => {
  await openJournal(page);
  await startEntry(page, 'About Monday');
  await tap(page, /^Date:/);
  await tap(sheet(page), 'Monday, March 8, 2027');
  await tap(page, 'Back');
  await expect(shown(page, 'A fresh page')).toBeVisible();

  await tap(page, 'Write about Tuesday, March 9');
  await option(page, 'Okay').click();
  await tap(page, 'Back');
  await expect(shown(page, '2 days in a row')).toBeVisible();

  await drag(page, button(page, /Tuesday, March 9, 2027.*Mood: Okay/), { x: -120 });
  await expect(shown(page, 'A fresh page')).toBeVisible();
});

test('a deleted entry can be restored, and goes for good after 30 days', async ({ page }) => {
  async function deleteAndLook() {
    await tap(page, 'More');
    await tap(page, 'Delete');
    await expect(shown(page, 'Your story starts here')).toBeVisible();
    await tap(page, 'More');
    await tap(page, 'Recently deleted');
  }
  await openJournal(page);
  await startEntry(page, 'Second thoughts');
  await deleteAndLook();
  await tap(page, /Second thoughts/);
  await tap(page, 'Restore');
  await tap(page, 'Back');
  await tap(page, /^Second thoughts/);
  await expect(entryText(page)).toHaveText('Second thoughts');

  await deleteAndLook();
  await expect(shown(page, 'Mar 10, 2027 · 30 days left')).toBeVisible();
  await page.clock.setSystemTime('2027-04-11T12:00Z');
  await page.clock.fastForward('01:00');
  await expect(shown(page, 'Nothing deleted lately')).toBeVisible();
});

test('the daily reminder opens a new entry, and skips a day that is written', async ({ page }) => {
  const nextReminder = () => page.evaluate(() => window.standIns.notifications.pending.get()[0]?.at);
  await openJournal(page);
  await tap(page, 'More');
  await tap(page, 'Daily reminder');
  await page.getByRole('switch', { name: 'Remind me to write' }).click();
  await expect.poll(nextReminder).toBe('2027-03-10T20:30');
  await tap(page, 'Close');

  await page.evaluate(() => window.standIns.notifications.tap(window.standIns.notifications.pending.get()[0]));
  await entryText(page).fill('Done for today');
  await expect.poll(nextReminder).toBe('2027-03-11T20:30');
});
