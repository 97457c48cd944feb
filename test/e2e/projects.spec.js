import { button, expect, field, openApp, openFromDrawer, option, sheet, shown, tap, test } from './support/index.js';
import { checkbox, saveSentence } from './support/planner.js';

const now = '2027-03-10T09:30';

async function choose(page, action) {
  await tap(page, 'More');
  await tap(sheet(page), action);
}

test('a project’s progress follows its tasks', async ({ page }) => {
  await openApp(page, { now });
  await openFromDrawer(page, 'Projects');
  await tap(page, 'Start a project');
  await field(page, 'Name').fill('Greenhouse');
  await tap(page, 'Save');
  await tap(page, 'Greenhouse, No tasks yet');
  for (const title of ['Level the ground', 'Order the glass']) {
    await tap(page, 'Add to project');
    await saveSentence(page, title);
  }
  await checkbox(page, 'Level the ground').click();
  await expect(page.getByRole('progressbar', { name: '1 of 2 done' })).toHaveAttribute('aria-valuenow', '50');
  await tap(page, 'Back');
  await expect(button(page, 'Greenhouse, 1 of 2 done')).toBeVisible();
});

test('a project is renamed, archived, restored, and deleted without its items', async ({ page }) => {
  await openApp(page, { now, sample: 'week', only: 'planner' });
  await openFromDrawer(page, 'Projects');
  await tap(page, /^Kitchen/);
  await choose(page, 'Rename or recolour');
  await field(page, 'Name').fill('LISBON');
  await tap(page, 'Save');
  await expect(shown(page, 'You already have a project with this name.')).toBeVisible();
  await field(page, 'Name').fill('Galley');
  await option(page, 'Green').click();
  await tap(page, 'Save');

  await choose(page, 'Archive');
  await tap(page, 'Back');
  await expect(button(page, /^Galley/)).toBeHidden();
  await tap(page, 'Show');
  await tap(page, /^Galley/);
  await tap(page, 'Restore');

  await choose(page, 'Delete');
  await tap(page, /^Keep them/);
  await expect(button(page, 'New project')).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, /^Call the cabinet maker, .*PM$/)).toBeVisible();
});
