import { button, field, shown, tap } from './driver.js';

const setDiskFull = (page, isFull) => page.evaluate((value) => window.standIns.disk.isFull.set(value), isFull);

async function addWords(page, words) {
  await field(page, 'Note text').waitFor();
  await tap(page, 'Checklist');
  await page.keyboard.type(` and ${words}`);
  await shown(page, 'Not saved yet').waitFor();
}

/**
 * Gives the week's "Groceries" a losing edit with one phone, from the Notes tab and back to it: a full
 * disk holds one edit up while the same note is opened again, through a link and a backlink, for another.
 */
export async function editInTwoPlaces(page) {
  const link = page.getByRole('link', { name: 'Priya’s dal' });
  await tap(page, 'Groceries');
  await setDiskFull(page, true);
  await addWords(page, 'Saffron');
  await link.click();
  await tap(page, 'Groceries');
  await link.waitFor();
  await addWords(page, 'Tahini');
  await setDiskFull(page, false);
  await button(page, 'Review').waitFor();
  for (const next of [button(page, 'Groceries'), link, button(page, 'New note')]) {
    await tap(page, 'Back');
    await next.waitFor();
  }
  await button(page, 'Review').waitFor();
}
