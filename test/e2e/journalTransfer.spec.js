import { readFile } from 'node:fs/promises';

import JSZip from 'jszip';

import { chooseExport, openEntry, photoFile } from '../../dev/browser/mediaSteps.js';
import { smallExport } from '../../dev/samples/dayOneExport.js';
import {
  button,
  expect,
  expectNothingInTheClear,
  field,
  openApp,
  openTab,
  option,
  shown,
  tap,
  test,
} from './support/index.js';

test('a Day One export moves in once, encrypted, and out again as Markdown', async ({ page }) => {
  await openApp(page);
  const { buffer: jpeg } = await photoFile(page, 'photo.jpg', { camera: 'Heliotrope Mark IV' });
  await openTab(page, 'Journal');
  await tap(page, 'Import from Day One');
  await chooseExport(page, jpeg, 'holiday.jpg');
  await expect(shown(page, /isn’t a Day One export/)).toBeVisible();
  await chooseExport(page, await smallExport(jpeg));
  for (const line of ['3 entries imported', '1 video', '1 missing file']) await expect(shown(page, line)).toBeVisible();

  await page.reload();
  await openEntry(page, /^Alfama after midnight/);
  await expect(field(page, 'Entry text').locator('strong')).toHaveText('fado');
  await expect(button(page, /^Date:.*Oct.* 12/)).toBeVisible();
  await expect(button(page, 'Photo 1 of 1').locator('img').first()).toBeVisible();
  await tap(page, 'Play Two floors up');
  await expect(button(page, 'Pause Two floors up')).toBeVisible();
  await expectNothingInTheClear(page, ['Alfama', 'wandering', 'Miradouro', 'Two floors up', 'Heliotrope', 'WAVEfmt']);
  await tap(page, 'Back');

  await option(page, 'Photos').waitFor();
  await tap(page, 'More');
  await tap(page, /^Import from Day One/);
  await chooseExport(page, await smallExport(jpeg));
  await expect(shown(page, '3 entries were already here.')).toBeVisible();
  await tap(page, 'Open my journal');

  await tap(page, 'More');
  await tap(page, /^Export journal/);
  await expect(shown(page, 'An export is not encrypted')).toBeVisible();
  await tap(page, 'Export without encryption');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Save to a folder')]);
  const zip = await JSZip.loadAsync(await readFile(await download.path()));
  expect(zip.file(/\.md$/)).toHaveLength(3);
  expect(jpeg.equals(await zip.file(/\.jpg$/)[0].async('nodebuffer'))).toBe(true);
});
