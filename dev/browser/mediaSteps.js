// Steps for photos, voice memos and the Day One import.
import { withExif } from '../samples/exif.js';
import { button, chooseFiles, field, openTab, sheet, tap } from './driver.js';

/** Runs in the page. */
function paintQuarters({ colors, size: [width, height] }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  colors.forEach((color, index) => {
    context.fillStyle = color;
    context.fillRect(((index % 2) * width) / 2, ((index >> 1) * height) / 2, width / 2, height / 2);
  });
  return canvas.toDataURL('image/jpeg').split(',')[1];
}

/** A real JPEG file of four coloured quarters, with `withExif`'s metadata. */
export async function photoFile(
  page,
  name,
  { colors = ['plum', 'gold', 'teal', 'salmon'], size = [800, 600], ...exif } = {},
) {
  const jpeg = Buffer.from(await page.evaluate(paintQuarters, { colors, size }), 'base64');
  return { name, mimeType: 'image/jpeg', buffer: withExif(jpeg, exif) };
}

/** Opens the entry whose card matches, or a new one. */
export async function openEntry(page, card = 'New entry') {
  await openTab(page, 'Journal');
  await page.getByRole('button', { name: card, exact: true }).first().click();
  await field(page, 'Entry text').waitFor();
}

/** Presses and holds a card until its menu opens. */
export async function holdForMenu(page, name) {
  await button(page, name).hover();
  await page.mouse.down();
  await sheet(page).waitFor();
  await page.mouse.up();
}

export async function addPhotos(page, files) {
  await tap(page, 'Add photos');
  await chooseFiles(page, () => tap(page, /^Choose from library/), files);
}

/** Waits until the recorder's timer has reached this many seconds, from 1 to 9. */
export const recordUntil = (page, seconds) =>
  page
    .getByRole('timer')
    .filter({ hasNotText: new RegExp(`^0:0[0-${seconds - 1}]`) })
    .waitFor();

export async function recordMemo(page, seconds) {
  await tap(page, 'Record a memo');
  await recordUntil(page, seconds);
  await tap(page, 'Done');
  await page.getByRole('timer').waitFor({ state: 'hidden' });
}

export const chooseExport = (page, buffer, name = 'Day One.zip') =>
  chooseFiles(page, () => tap(page, 'Choose the export'), { name, mimeType: 'application/zip', buffer });
