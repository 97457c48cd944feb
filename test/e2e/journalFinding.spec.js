import { holdForMenu } from '../../dev/browser/mediaSteps.js';
import { button, expect, field, openFromDrawer, option, sheet, shown, tap, test } from './support/index.js';
import { entryText, openJournal } from './support/journal.js';

test.beforeEach(({ page }) => openJournal(page, { sample: 'week' }));

test('search ignores accents and reads Japanese, and filters carry over to the calendar', async ({ page }) => {
  const search = field(page, 'Search your journal');
  await search.fill('CAFE');
  await expect(shown(page, '1 entry found')).toBeVisible();
  await expect(shown(page, 'café')).toBeVisible();
  await search.fill('芳寺');
  await expect(button(page, /^Homework for Kyoto/)).toBeVisible();
  await search.fill('zeppelin');
  await tap(page, 'Show everything');

  await tap(page, 'Filters');
  await tap(sheet(page), 'With memos');
  await tap(page, 'Done');
  await expect(shown(page, '2 entries found')).toBeVisible();
  await option(page, 'Calendar').click();
  await tap(page, /^Tuesday, March 9, 2027, 1 entry/);
  await expect(button(page, /^The tiles came/)).toBeVisible();
  await expect(button(page, 'Monday, March 8, 2027')).toBeVisible();
  await tap(page, 'Remove With memos');
  await expect(button(page, /^Monday, March 8, 2027, 2 entries/)).toBeVisible();
});

test('a year narrows the photos and their viewer, and the calendar leads to it', async ({ page }) => {
  await option(page, 'Photos').click();
  await tap(page, 'Filters');
  await tap(sheet(page), '2026');
  await tap(page, 'Done');
  await expect(shown(page, 'March 2027')).toBeHidden();
  await button(page, /Dec 16, 2026/)
    .first()
    .click();
  await expect(shown(page, /^[12] of 7$/)).toBeVisible();
  await tap(page, 'Back');
  await option(page, 'Calendar').click();
  await tap(page, 'Go to December 2026');
  await expect(button(page, /^Ferns taller than Theo/)).toBeVisible();
});

test('an entry that a search found opens at its matches', async ({ page }) => {
  await field(page, 'Search your journal').fill('theo');
  await expect(shown(page, '4 entries found')).toBeVisible();
  await tap(page, /^The tiles came/);
  await expect(shown(page, '1 of 1')).toBeVisible();
});

test('the list scrolls back to the first entry, and an entry leads to the next', async ({ page }) => {
  const oldest = button(page, /^My name on a door/);
  await button(page, /^Eight miles/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(oldest).toBeInViewport({ timeout: 500 });
  }).toPass();
  await oldest.click();
  await tap(page, 'Later entry');
  await expect(entryText(page)).toContainText('Juniper came home');
});

test('all that a search found is tagged, starred, deleted and restored together', async ({ page }) => {
  async function selectFound() {
    await holdForMenu(page, /^The tiles came/);
    for (const step of ['Select', 'More', 'Select all']) await tap(page, step);
    await expect(shown(page, '4 selected')).toBeVisible();
  }
  await field(page, 'Search your journal').fill('theo');
  await expect(shown(page, '4 entries found')).toBeVisible();
  await selectFound();
  await tap(page, 'More');
  await tap(sheet(page), 'Tags');
  await field(page, 'Find or add a tag').fill('twosome');
  for (const step of ['Done', 'More', 'Star']) await tap(page, step);
  await expect(button(page, /^The tiles came.*Starred/)).toBeVisible();

  await field(page, 'Search your journal').fill('twosome');
  await selectFound();
  for (const step of ['More', 'Delete']) await tap(page, step);
  await expect(shown(page, 'Nothing matches')).toBeVisible();
  for (const step of ['More', 'Recently deleted', 'Restore all', 'Back']) await tap(page, step);
  await expect(shown(page, '4 entries found')).toBeVisible();
});

test('On this day gathers earlier years', async ({ page }) => {
  await tap(page, 'On this day: 2 entries');
  await expect(shown(page, '3 years ago')).toBeVisible();
  await expect(button(page, /^Juniper came home/)).toBeVisible();
  await tap(page, 'The day after');
  await expect(shown(page, 'Nothing from this date yet')).toBeVisible();
});

test('Year in Review sums up any year, and leads to its months', async ({ page }) => {
  await openFromDrawer(page, 'Year in Review');
  await expect(shown(page, '9 entries')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Longest streak: 6 days' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Voice memos: 2 min' })).toBeVisible();
  const moodMarks = button(page, /^March: \d+ days written/).locator('path[stroke]');
  await expect(moodMarks.nth(1)).toBeAttached();
  const shapeOfEachMood = await moodMarks.evaluateAll((paths) =>
    paths.map((path) => /m[^M]+/.exec(path.getAttribute('d'))[0]),
  );
  expect(new Set(shapeOfEachMood).size).toBe(shapeOfEachMood.length);
  await tap(page, 'Previous year');
  await tap(page, 'March: 1 day written');
  await expect(button(page, /^Juniper came home/)).toBeVisible();
});
