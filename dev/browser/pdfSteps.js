// Steps for PDFs that tests, pictures and benchmarks share.
import { chooseFiles, tap } from './driver.js';

const ENGINE_TIMEOUT_MS = 120_000;

/** A page in the viewer, once its picture and its text are there. */
export async function drawnPage(page, number) {
  const sheet = page.getByRole('group', { name: `Page ${number}`, exact: true });
  await sheet.and(page.locator('[aria-busy="false"]')).waitFor({ timeout: ENGINE_TIMEOUT_MS });
  return sheet;
}

/** @param {Object<string, Uint8Array>} files By name. */
export const importPdfs = (page, files) =>
  chooseFiles(
    page,
    () => tap(page, 'Import PDF'),
    Object.entries(files).map(([name, bytes]) => ({ name, mimeType: 'application/pdf', buffer: Buffer.from(bytes) })),
  );

/** A JPEG of a printed page, for a file chooser. `isSideways` lays the page on its side. */
export async function photograph(page, lines, { isSideways = false } = {}) {
  const base64 = await page.evaluate(
    ([texts, sideways]) => {
      const [width, height] = sideways ? [1100, 850] : [850, 1100];
      const context = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
      context.fillStyle = '#f8f6f0';
      context.fillRect(0, 0, width, height);
      if (sideways) context.setTransform(0, -1, 1, 0, 0, height);
      Object.assign(context, { fillStyle: '#222', font: '36px Inter-Regular' });
      texts.forEach((text, index) => context.fillText(text, 90, 160 + index * 64));
      return context.canvas.toDataURL('image/jpeg', 0.9).split(',')[1];
    },
    [lines, isSideways],
  );
  return { name: 'page.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(base64, 'base64') };
}
