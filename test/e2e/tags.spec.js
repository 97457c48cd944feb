import {
  button,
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
import { addItems, undo } from './support/planner.js';

async function addTag(page, name) {
  await tap(page, 'New tag');
  await field(page, 'Name').fill(name);
  await tap(page, 'Save');
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openFromDrawer(page, 'Tags');
});

test('a tag survives a reload, encrypted, and its name is unique whatever its case', async ({ page }) => {
  await addTag(page, 'Allotment plans');
  await expect(button(page, 'Allotment plans')).toBeVisible();
  await page.reload();
  await openFromDrawer(page, 'Tags');
  await addTag(page, '#ALLOTMENT  plans');
  await expect(shown(page, 'You already have a tag called “Allotment plans”.')).toBeVisible();
  await expectNothingInTheClear(page, ['Allotment plans']);
});

test('a failed write says so and keeps what was typed', async ({ page }) => {
  await page.evaluate(() => window.standIns.disk.isFull.set(true));
  await addTag(page, 'garden');
  await expect(shown(page, /Couldn’t save/)).toBeVisible();
  await page.evaluate(() => window.standIns.disk.isFull.set(false));
  await tap(page, 'Save');
  await expect(button(page, 'garden')).toBeVisible();
});

test('a tag’s page gathers what carries it, and merging tags can be undone', async ({ page }) => {
  await tap(page, 'Back');
  await addItems(page, 'Sow beans #garden', 'Rake leaves #yard');
  await openFromDrawer(page, 'Tags');
  await tap(page, 'yard');
  await expect(button(page, /^Rake leaves/)).toBeVisible();
  await tap(page, 'More');
  await tap(page, 'Merge into another tag');
  await tap(page, 'garden');
  await expect(button(page, /^Sow beans/)).toBeVisible();
  await undo(page, 'Merged');
  await expect(button(page, /^Sow beans/)).toBeHidden();
  await tap(page, 'Back');
  await expect(button(page, 'yard')).toBeVisible();
});

test('closing the tag sheet asks before it drops a typed name', async ({ page }) => {
  for (const name of ['Back', 'Quick Add', 'Edit details', /^Tags:/]) await tap(page, name);
  await sheet(page).getByRole('textbox').fill('garden');
  for (const name of ['Close', 'Keep editing', 'Done']) await tap(page, name);
  await expect(button(page, /^Tags:.*garden/)).toBeVisible();
});
