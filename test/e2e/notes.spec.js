import { text as readText } from 'node:stream/consumers';

import { holdForMenu } from '../../dev/browser/mediaSteps.js';
import { editInTwoPlaces } from '../../dev/browser/noteConflict.js';
import {
  button,
  drag,
  expect,
  expectNothingInTheClear,
  field,
  option,
  sheet,
  shown,
  tap,
  test,
} from './support/index.js';
import { backToList, beginNote, fromMenu, noteText, openNotes, reopenAfterReload } from './support/notes.js';

const links = (page) => noteText(page).getByRole('link');

test('check 7: restoring the first of two edits, 6 minutes apart, brings its body back and adds a version', async ({
  page,
}) => {
  await openNotes(page, { premium: true });
  await beginNote(page, 'Speech', 'The first draft.');
  await backToList(page);
  await page.clock.fastForward('06:00');
  await tap(page, 'Speech');
  await noteText(page).click();
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type('Something else entirely.');
  await backToList(page);

  await tap(page, 'Speech');
  await fromMenu(page, 'History');
  const versions = button(page, /^Today, /);
  await expect(versions).toHaveCount(2);
  await versions.last().click();
  await expect(shown(page, 'Something else entirely.')).toHaveCSS('text-decoration-line', 'line-through');
  await tap(page, 'Restore this version');
  await expect(versions).toHaveCount(3);
  await expect(versions.first()).toContainText('Restored');
  await tap(page, 'Back');
  await expect(noteText(page)).toHaveText('The first draft.');
  await reopenAfterReload(page, 'Speech');
  await expect(noteText(page)).toHaveText('The first draft.');
});

test('a wikilink creates a note, and every link follows its renaming and its deletion', async ({ page }) => {
  await openNotes(page);
  await beginNote(page, 'Itinerary zq1', 'Marker zq2 [[Nara deer');
  await page.getByRole('menuitem', { name: 'Create “Nara deer”' }).click();
  await page.keyboard.type('\n- and [[nara deer]] again');
  await expect(links(page)).toHaveText(['Nara deer', 'Nara deer']);

  await links(page).first().click();
  await expect(button(page, 'Itinerary zq1')).toBeVisible();
  await field(page, 'Title').fill('Nara park zq3');
  await tap(page, 'Back');
  await expect(links(page)).toHaveText(['Nara park zq3', 'Nara park zq3']);
  await reopenAfterReload(page, 'Itinerary zq1');
  await expect(links(page)).toHaveText(['Nara park zq3', 'Nara park zq3']);
  await expectNothingInTheClear(page, ['Itinerary zq1', 'Marker zq2', 'Nara park zq3', 'itinerary']);
  await fromMenu(page, 'Find in note');
  await field(page, 'Find').fill('park');
  await expect(shown(page, '1 of 2')).toBeVisible();

  await links(page).last().click();
  await expect(field(page, 'Title')).toHaveValue('Nara park zq3');
  await fromMenu(page, 'Delete');
  await expect(links(page).first()).toContainText('(deleted)');
  await tap(page, 'Undo');
  await expect(links(page).first()).toHaveText('Nara park zq3');
});

test('a table gains and loses rows and columns by touch, and scrolls sideways', async ({ page }) => {
  await openNotes(page);
  await beginNote(page, 'Quotes');
  await tap(page, 'Table');
  for (const [words, ...steps] of [
    ['Trade', 'Next cell'],
    ['Cost', 'Add column'],
    ['Mistake', 'Add column'],
    ['Start', 'Add column'],
    ['Days', 'Next cell'],
    ['Floor', 'Add row'],
    ['Wrong', 'Remove row'],
    ['Wiring'],
  ]) {
    await page.keyboard.type(words);
    for (const step of steps) await tap(page, step);
  }
  await tap(page, 'Next cell');
  await tap(page, 'Next cell');
  await tap(page, 'Remove column');

  await reopenAfterReload(page, 'Quotes');
  await expect(noteText(page).locator('th')).toHaveText(['Trade', 'Cost', 'Start', 'Days']);
  await expect(noteText(page).locator('td')).toHaveText(['Floor', '', '', '', 'Wiring', '', '', '']);
  const overflows = (element) => element.scrollWidth > element.clientWidth;
  expect([
    await noteText(page).locator('.tableWrapper').evaluate(overflows),
    await noteText(page).evaluate(overflows),
  ]).toEqual([true, false]);
});

test('the caret stays in a table as it shrinks, and the table goes with its last row', async ({ page }) => {
  await openNotes(page);
  await beginNote(page, 'Quotes', 'Above');
  await tap(page, 'Table');
  await noteText(page).locator('td').last().click();
  for (const step of ['Remove row', 'Remove row', 'Remove column']) await tap(page, step);
  await page.keyboard.type('Only');
  await expect(noteText(page).locator('th, td')).toHaveText(['Only']);
  await tap(page, 'Row above');
  await expect(noteText(page).locator('td')).toHaveText(['Only']);
  for (const step of ['Remove row', 'Remove row']) await tap(page, step);
  await expect(noteText(page)).toHaveText('Above');
});

test('a drawing is made, erased, undone and edited again', async ({ page }) => {
  const canvas = page.getByRole('img', { name: 'Drawing area' });
  const stored = button(page, 'Edit drawing').locator('path');
  await openNotes(page);
  await beginNote(page, 'Sketch', 'Above');
  await tap(page, 'Handwriting');
  await drag(page, canvas, { x: 120 });
  await option(page, 'Highlighter').click();
  await drag(page, canvas, { y: -120 });
  await option(page, 'Eraser').click();
  await canvas.click();
  await expect(canvas.locator('path')).toHaveCount(0);
  for (const step of ['Undo stroke', 'Undo stroke', 'Redo stroke', 'Done']) await tap(page, step);

  await reopenAfterReload(page, 'Sketch');
  await expect(stored).toHaveCount(2);
  const inLight = await stored.first().getAttribute('fill');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(stored.first()).not.toHaveAttribute('fill', inLight);
  await tap(page, 'Edit drawing');
  await drag(page, canvas, { x: -80, y: 80 });
  await tap(page, 'Done');
  await expect(stored).toHaveCount(3);
  for (const step of ['Edit drawing', 'Clear drawing', 'Done']) await tap(page, step);
  await expect(noteText(page)).toHaveText('Above');
  await expect(button(page, 'Edit drawing')).toHaveCount(0);
});

test('a clashing title is said in place and costs no text, and an untouched note leaves nothing', async ({ page }) => {
  await openNotes(page, { sample: 'week' });
  await tap(page, 'New note');
  await noteText(page).click();
  await backToList(page);
  await beginNote(page, 'groceries', 'Saffron');
  await expect(shown(page, /already has this title/)).toBeVisible();
  await backToList(page);
  await expect(button(page, 'groceries (2)')).toContainText('Saffron');
  await expect(shown(page, '11 notes')).toBeVisible();
});

test('folders are made, moved and renamed, and deleting one says what it holds and can be undone', async ({ page }) => {
  const choose = async (folder, action) => {
    await tap(page, `More for ${folder}`);
    await tap(sheet(page), action);
  };
  await openNotes(page, { sample: 'week' });
  await tap(page, 'Folders');
  await tap(page, 'New folder');
  await field(page, 'Name').fill('work');
  await tap(page, 'Save');
  await expect(shown(page, /already a folder with this name/)).toBeVisible();
  await field(page, 'Name').fill('Studio');
  await tap(page, 'Save');

  await choose('Work', 'Move');
  await expect(page.getByRole('radio')).toHaveText(['Top level', 'Home', 'Recipes', 'Studio', 'Travel', 'New folder']);
  await option(page, 'Studio').click();
  await expect(button(page, /^Studio/)).toContainText('3 notes');
  await choose('Studio', 'Edit folder');
  await field(page, 'Name').fill('Practice zq4');
  await tap(page, 'Save');

  await choose('Practice zq4', 'Delete');
  await expect(shown(page, /It holds 3 folders and 3 notes/)).toBeVisible();
  await tap(page, 'Delete folder');
  await expect(shown(page, 'Folder deleted')).toBeVisible();
  await expect(button(page, /^Clients/)).toHaveCount(0);
  await tap(page, 'Undo');
  await tap(page, /^Clients/);
  await expect(button(page, 'Alder Street garden')).toBeVisible();
  await expectNothingInTheClear(page, ['Practice zq4']);
});

test('selected notes move together into a new folder, and are deleted together', async ({ page }) => {
  async function selectBoth() {
    await holdForMenu(page, 'Groceries');
    await tap(page, 'Select');
    await page.getByRole('checkbox', { name: 'Kyoto in spring' }).click();
    await expect(shown(page, '2 selected')).toBeVisible();
    await tap(page, 'More');
  }
  await openNotes(page, { sample: 'week' });
  await selectBoth();
  await tap(page, 'Move to folder');
  await tap(page, 'New folder');
  await field(page, 'Name').fill('Lists');
  await tap(page, 'Save');
  await tap(page, 'Lists: 2 notes');

  await expect(button(page, 'More for Lists')).toBeVisible();
  await selectBoth();
  await tap(page, 'Delete');
  await expect(shown(page, 'No notes here yet')).toBeVisible();
  await expect(shown(page, 'Moved to Recently deleted')).toBeVisible();
  await tap(page, 'Undo');
  await expect(button(page, 'Groceries')).toBeVisible();
});

test('the list filters by tag, pins by a swipe, and opens a search result at its match', async ({ page }) => {
  await openNotes(page, { sample: 'week' });
  await tap(page, 'running');
  await expect(button(page, 'Kitchen renovation')).toHaveCount(0);
  await drag(page, button(page, 'Race day plan'), { x: 100 });
  await expect(shown(page, 'Pinned')).toBeVisible();
  await tap(page, 'running');

  await field(page, 'Search notes').fill('graca');
  await expect(shown(page, '1 note found')).toBeVisible();
  await expect(button(page, 'Lisbon favourites')).toContainText('Graça viewpoint');
  await tap(page, 'Lisbon favourites');
  await expect(noteText(page).locator('.match')).toHaveText('Graça');
});

test('proofreading is shown against the original, spares links and code, and is undone in one step', async ({
  page,
}) => {
  await openNotes(page);
  await beginNote(page, 'Typos', 'Read teh [[teh list]] adn `teh code` now\n- seperate');
  await expect(links(page)).toHaveText('teh list');
  await fromMenu(page, 'Proofread');
  await expect(shown(sheet(page), 'adn')).toHaveCSS('text-decoration-line', 'line-through');
  await expect(sheet(page)).toContainText('9 of 10');
  await tap(page, 'Accept');
  await expect(noteText(page).locator('p')).toHaveText(['Read the teh list and teh code now', 'separate']);
  await tap(page, 'Undo edit');
  await expect(noteText(page).locator('p')).toHaveText(['Read teh teh list adn teh code now', 'seperate']);

  await noteText(page)
    .locator('li p')
    .click({ clickCount: 3, position: { x: 20, y: 10 } });
  await fromMenu(page, 'Rewrite selection');
  await tap(page, 'Shorter');
  await tap(page, 'Accept');
  await expect(noteText(page).locator('p')).toHaveText([
    'Read teh teh list adn teh code now',
    'In other words: separate',
  ]);
});

test('a note is shared as Markdown, and a free user’s versions are already waiting', async ({ page }) => {
  await openNotes(page);
  await beginNote(page, 'Dal', '1. Simmer **gently**');
  const download = page.waitForEvent('download');
  await fromMenu(page, 'Share as Markdown');
  expect((await download).suggestedFilename()).toBe('Dal.md');
  expect(await readText(await (await download).createReadStream())).toBe('# Dal\n\n1. Simmer **gently**\n');
  await fromMenu(page, 'History');
  await expect(button(page, 'See Premium')).toBeVisible();
  await expect(page.getByText('1 version is waiting')).toBeVisible();
});

test('an edit that loses to another is shown without premium, and can be kept', async ({ page }) => {
  await openNotes(page, { sample: 'week' });
  await editInTwoPlaces(page);
  await tap(page, 'Review');
  await tap(page, 'Keep as a new note');
  await expect(shown(page, 'Kept as a new note')).toBeVisible();
  await expect(button(page, 'Review')).toHaveCount(0);
  for (const words of ['Saffron', 'Tahini'])
    await expect(button(page, /^Groceries/).filter({ hasText: words })).toHaveCount(1);
});
