import { button, expect, field, shown, tap, test } from './support/index.js';
import { backToList, beginNote, fromMenu, noteText, openNotes, paste, reopenAfterReload } from './support/notes.js';

test.beforeEach(({ page }) => openNotes(page));

test('Markdown shortcuts shape the text, and the last keystrokes before leaving are kept', async ({ page }) => {
  await beginNote(
    page,
    'Shapes',
    '## Plan\n**bold** *slanted* ==marked== `[[code]]` end\n> quoted\n\n1. first\n\n```js\nconst list = [[1]]',
  );
  await expect(noteText(page)).toHaveAttribute('autocorrect', 'off');
  await reopenAfterReload(page, 'Shapes');
  const shapes = {
    h2: 'Plan',
    strong: 'bold',
    em: 'slanted',
    mark: 'marked',
    'p code': '[[code]]',
    blockquote: 'quoted',
    'ol li': 'first',
    pre: 'const list = [[1]]',
    '.hljs-keyword': 'const',
  };
  for (const [selector, words] of Object.entries(shapes))
    await expect(noteText(page).locator(selector)).toHaveText(words);
  await expect(noteText(page).getByRole('link')).toHaveCount(0);
  await expect(button(page, 'Undo edit')).toBeDisabled();
});

test('a checklist nests and reorders by touch, and its progress shows on the card', async ({ page }) => {
  await beginNote(page, 'Packing', '- [ ] Clothes\nSocks');
  await tap(page, 'Indent');
  await page.keyboard.type('\nHat');
  await tap(page, 'Move up');
  await expect(noteText(page).locator('li li')).toHaveText(['Hat', 'Socks']);
  await reopenAfterReload(page, 'Packing');
  await page.getByRole('checkbox', { name: 'Socks' }).check();
  await expect(noteText(page)).not.toBeFocused();
  await backToList(page);
  await expect(button(page, 'Packing')).toContainText('1 of 3');
});

test('a checklist puts its ticked items last, and is unticked for next time in one undo step', async ({ page }) => {
  const ticked = page.getByRole('checkbox', { checked: true });
  await beginNote(page, 'Shop', '[x] Milk\nFigs');
  await tap(page, 'Ticked last');
  await page.keyboard.type(', ripe');
  await expect(noteText(page).locator('li')).toHaveText(['Figs, ripe', 'Milk']);
  await page.getByRole('checkbox', { name: 'Figs' }).check();
  await tap(page, 'Untick all');
  await expect(ticked).toHaveCount(0);
  await tap(page, 'Undo edit');
  await expect(ticked).toHaveCount(2);
});

test('pasted Markdown keeps its shape, and pasted HTML is reduced and loads nothing', async ({ page }) => {
  const requests = [];
  await page.route('**/pasted/**', (route) => requests.push(route.request().url()) && route.abort());
  await beginNote(page, 'Pasted');
  await paste(page, { 'text/plain': '# Trip\n\n- [x] Flights\n\n| Day | Place |\n|-|-|\n| 1 | [[Nara]] |\n\nEnd.' });
  await expect(noteText(page).getByRole('heading')).toHaveText('Trip');
  await expect(page.getByRole('checkbox', { name: 'Flights' })).toBeChecked();
  await expect(noteText(page).locator('td').getByRole('link')).toHaveText('Nara');

  await paste(page, {
    'text/plain': 'Loud run',
    'text/html': `<link rel="stylesheet" href="/pasted/a.css"><p style="background:url(/pasted/b.png)"><b>Loud</b>
      <img src="/pasted/c.png"><iframe src="/pasted/d"></iframe><a href="javascript:void 0">run</a></p>`,
  });
  await expect(noteText(page).locator('strong')).toHaveText('Loud');
  await expect(noteText(page).locator('[src], [href], p[style]')).toHaveCount(0);
  await backToList(page);
  expect(requests).toEqual([]);
});

test('the caret stays above the toolbar as text grows and as the keyboard takes room', async ({ page }) => {
  const roomBelowCaret = async () =>
    (await page.getByRole('toolbar').boundingBox()).y -
    (await page.evaluate(() => getSelection().getRangeAt(0).getBoundingClientRect().bottom));
  await beginNote(page, 'Long', `${'a\n'.repeat(30)}end`);
  await expect.poll(roomBelowCaret).toBeGreaterThan(16);
  await page.setViewportSize({ width: 390, height: 480 });
  await expect.poll(roomBelowCaret).toBeGreaterThan(16);
  await expect(shown(page, 'end')).toBeInViewport();
});

test('a web link is checked, set and undone, and Find walks through the matches', async ({ page }) => {
  await beginNote(page, 'Ferns', 'Fern one, café, fern two ');
  await tap(page, 'All tools');
  await tap(page, 'Web link');
  await field(page, 'Address').fill('not an address');
  await tap(page, 'Save');
  await expect(shown(page, /Enter a web or email address/)).toBeVisible();
  await field(page, 'Address').fill('example.com');
  await tap(page, 'Save');
  await expect(noteText(page).getByRole('link')).toHaveAttribute('href', 'https://example.com');
  await expect(noteText(page)).toBeFocused();
  await tap(page, 'Undo edit');
  await expect(noteText(page)).toHaveText('Fern one, café, fern two');

  await fromMenu(page, 'Find in note');
  await expect(field(page, 'Find')).toBeFocused();
  await page.keyboard.type('FERN');
  await expect(shown(page, '1 of 2')).toBeVisible();
  await tap(page, 'Previous match');
  await expect(noteText(page).locator('.match.current')).toHaveText('fern');
  await tap(page, 'Stop finding');
  await expect(noteText(page).locator('.match')).toHaveCount(0);
});

test('Contents goes to a heading, and Return takes the first link suggestion', async ({ page }) => {
  await beginNote(page, 'Moss gardens');
  await backToList(page);
  await beginNote(page, 'Guide');
  await tap(page, 'Link to a note');
  await page.keyboard.type('moss');
  await expect(page.getByRole('menuitem', { name: 'Moss gardens' })).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(noteText(page).getByRole('link')).toHaveText('Moss gardens');

  const chapters = ['Spring', 'Summer', 'Autumn'].map((season) => `## ${season}\n\n${'A line.\n\n'.repeat(30)}`);
  await paste(page, { 'text/plain': chapters.join('') });
  const summer = noteText(page).getByRole('heading', { name: 'Summer' });
  await expect(summer).not.toBeInViewport();
  await fromMenu(page, 'Contents');
  await tap(page, 'Summer');
  await expect(summer).toBeInViewport();
});
