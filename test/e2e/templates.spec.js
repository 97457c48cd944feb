import {
  button,
  expect,
  expectNothingInTheClear,
  field,
  openFromDrawer,
  openTab,
  option,
  sheet,
  shown,
  tap,
  test,
} from './support/index.js';
import { entryText, openJournal, startEntry } from './support/journal.js';

async function useTemplate(page, name) {
  await tap(page, 'Use a template');
  await option(page, name).click();
  await tap(page, 'Use this template');
}

test.beforeEach(({ page }) => openJournal(page));

test('templates are added to what is written, and each is undone in one step', async ({ page }) => {
  await startEntry(page, 'Already here');
  await useTemplate(page, 'Evening review');
  await expect(entryText(page)).toHaveText(/^Already hereWednesday evening.*No tasks ticked off/);
  await useTemplate(page, 'Gratitude');
  await expect(entryText(page)).toContainText('What can wait until tomorrow?Grateful on Wednesday');
  await tap(page, 'Undo edit');
  await expect(entryText(page)).toHaveText(/tomorrow\?$/);
  await tap(page, 'Undo edit');
  await expect(entryText(page)).toHaveText('Already here');
});

test('with no cursor in an entry, a template and an AI question go at its end', async ({ page }) => {
  await startEntry(page, 'Low tide\nWe walked out to the rock.');
  await tap(page, 'Back');
  await tap(page, /^Low tide/);
  await useTemplate(page, 'Dream');
  await expect(entryText(page)).toHaveText(/^Low tideWe walked out to the rock.A dream/);
  await tap(page, 'Back');
  await tap(page, /^Low tide/);
  await tap(page, 'Writing companion');
  await tap(page, 'Ask me more');
  await tap(page, 'Add to entry');
  await expect(entryText(page)).toHaveText(/stayed with you most\?$/);
});

test('a weekday’s default follows the entry’s date, and makes no entry until it is answered', async ({ page }) => {
  await openFromDrawer(page, 'Templates');
  await tap(page, /^Wednesday/);
  await option(page, 'Gratitude').click();
  await expect(button(page, /^Wednesday.*Gratitude/)).toBeVisible();
  await tap(page, 'Back');

  await startEntry(page);
  await expect(entryText(page)).toContainText('Grateful on Wednesday');
  await tap(page, /^Date:/);
  await tap(sheet(page), 'Yesterday');
  await expect(entryText(page)).toContainText('Grateful on Tuesday');
  await tap(page, 'Back');

  await startEntry(page);
  await expect(entryText(page)).toContainText('Grateful on Wednesday');
  await page.keyboard.type('Warm bread');
  await expect(entryText(page).getByRole('listitem').first()).toHaveText('Warm bread');
  await tap(page, 'Back');
  await expect(button(page, /^Grateful on Wednesday/)).toBeVisible();
  await expect(shown(page, '1 entry')).toBeVisible();
});

test('a template of one’s own fills its placeholders, and editing it leaves old entries alone', async ({ page }) => {
  await openFromDrawer(page, 'Templates');
  await tap(page, 'New template');
  await field(page, 'Name').fill('Greenhouse log');
  await field(page, 'Template text').click();
  await page.keyboard.type('Seedlings on ');
  await tap(page, 'Insert Date');
  await tap(page, 'Save');
  await tap(page, 'More for Greenhouse log');
  await tap(page, 'Write with it');
  await expect(entryText(page)).toHaveText('Seedlings on Mar 10, 2027');
  await option(page, 'Good').click();
  await tap(page, 'Back');

  await tap(page, 'Greenhouse log');
  await field(page, 'Template text').fill('Something else altogether');
  await tap(page, 'Save');
  await expect(button(page, 'Greenhouse log')).toContainText('Something else altogether');
  await page.reload();
  await openTab(page, 'Journal');
  await expect(button(page, /^Seedlings on Mar 10, 2027/)).toBeVisible();
  await expectNothingInTheClear(page, ['Greenhouse log', 'Seedlings', 'altogether']);
});

test('an entry becomes a template, which can be duplicated, moved and deleted', async ({ page }) => {
  async function fromMenu(name, action) {
    await tap(page, `More for ${name}`);
    await tap(page, action);
  }
  await startEntry(page, 'Swim\nHow cold was it?');
  await tap(page, 'More');
  await tap(page, 'Save as a template');
  await tap(page, 'Save');
  await tap(page, 'Use a template');
  await tap(page, 'Edit templates');

  await fromMenu('Swim', 'Duplicate');
  await fromMenu('Swim (copy)', 'Move up');
  await fromMenu('Reading notes', 'Delete');
  await tap(page, 'Back');
  await tap(page, 'Use a template');
  await expect(sheet(page).getByRole('radiogroup')).toHaveText(/Untangle a worrySwim \(copy\)Swim$/);
});
