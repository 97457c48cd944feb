import { addPhotos, photoFile } from '../../dev/browser/mediaSteps.js';
import { button, expect, expectNothingInTheClear, field, shown, tap, test } from './support/index.js';
import { backToList, noteText, openNotes, reopenAfterReload } from './support/notes.js';

test('a photo alone makes a note, which is found by its caption after a reload, encrypted', async ({ page }) => {
  await openNotes(page);
  await tap(page, 'New note');
  await tap(page, 'Pin');
  await addPhotos(page, [await photoFile(page, 'swatch.jpg')]);
  await tap(page, 'Photo 1 of 1');
  await tap(page, 'Add a caption');
  await field(page, 'Caption').fill('Verdigris swatch');
  await tap(page, 'Save');
  await tap(page, 'Back');
  await expect(noteText(page)).toBeVisible();
  await reopenAfterReload(page, 'Untitled');
  await expect(button(page, 'Photo 1 of 1: Verdigris swatch').locator('img')).toBeVisible();

  await backToList(page);
  await expect(shown(page, 'Pinned')).toBeVisible();
  await field(page, 'Search notes').fill('verdigris');
  await expect(shown(page, '1 note found')).toBeVisible();
  await expectNothingInTheClear(page, ['Verdigris swatch', 'verdigris']);
});
