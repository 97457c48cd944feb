import { drawnPage, importPdfs, photograph } from '../../dev/browser/pdfSteps.js';
import { eagerPdf, imagePdf, protectedPdf, textPdf } from '../support/pdfFiles.js';
import {
  button,
  chooseFiles,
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

const PATIENTLY = { timeout: 120_000 };

const setRecognition = (page, health) =>
  page.evaluate((value) => window.standIns.textRecognition.health.set(value), health);

const titles = (page) => button(page, /, \d+ pages? · /);

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'PDFs');
});

test('check 10: a word printed on page 2 of a scanned PDF is found, and highlighted there', async ({ page }) => {
  const sheets = [
    ['The garden gate was open'],
    ['A letter came about', 'the pergola this morning'],
    ['Nothing more to add'],
  ];
  const scans = await Promise.all(sheets.map((lines) => photograph(page, lines)));
  await setRecognition(page, 'held');
  await importPdfs(page, { 'Letters.pdf': await imagePdf(scans.map(({ buffer }) => buffer)) });
  await expect(shown(page, '0 of 3 pages')).toBeVisible(PATIENTLY);

  await page.reload();
  await openTab(page, 'PDFs');
  await field(page, 'Search PDFs').fill('pergola');
  await expect(shown(page, 'Nothing matches')).toBeVisible();
  await setRecognition(page, 'working');
  await button(page, /^Letters Page 2 .*pergola/).click(PATIENTLY);

  const sheet = await drawnPage(page, 2);
  await expect(button(page, 'Page 2 of 3')).toBeVisible();
  await expect(sheet.getByRole('mark')).toBeInViewport();
  const [paper, mark] = [await sheet.boundingBox(), await sheet.getByRole('mark').boundingBox()];
  // Where the word's middle was printed, on a page of 850 by 1100.
  expect((mark.x + mark.width / 2 - paper.x) / paper.width).toBeCloseTo(220 / 850, 1.5);
  expect((mark.y + mark.height / 2 - paper.y) / paper.height).toBeCloseTo(214 / 1100, 1.5);
  await expectNothingInTheClear(page, ['pergola', scans[0].buffer.subarray(2000, 2040)]);
});

test('pages are scanned, retaken and reordered into one PDF, and a sideways one is read', async ({ page }) => {
  const [blurred, second, retaken] = await Promise.all([
    photograph(page, ['An unlucky thumb was here']),
    photograph(page, ['The trellis arrives on Monday', 'with the copper wire'], { isSideways: true }),
    photograph(page, ['Wisteria needs a strong frame']),
  ]);
  await chooseFiles(page, () => tap(page, 'Scan'), [blurred, second]);
  await expect(shown(page, '2 pages')).toBeVisible();
  await tap(page, 'Page 1');
  await chooseFiles(page, () => tap(page, 'Retake'), [retaken]);
  await tap(page, 'Page 2');
  await tap(page, 'Move earlier');
  await field(page, 'Title').fill('Delivery note');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await tap(page, 'Save PDF');

  await field(page, 'Search PDFs').fill('trellis', PATIENTLY);
  await expect(button(page, /^Delivery note Page 1/)).toBeVisible(PATIENTLY);
  await field(page, 'Search PDFs').fill('wisteria');
  await expect(button(page, /^Delivery note Page 2/)).toBeVisible(PATIENTLY);
});

test('without the camera, scanning says how to allow it', async ({ page }) => {
  await page.evaluate(() => window.standIns.permissions.knobs.camera.set('denied'));
  await tap(page, 'Scan');
  await expect(button(page, 'Open settings')).toBeVisible();
});

test('of several files, a protected one asks for its password and the faulty ones say why', async ({ page }) => {
  await importPdfs(page, {
    'Shopping.pdf': Buffer.from('eggs, flour'),
    'Torn.pdf': (await textPdf(['One'])).subarray(0, 300),
    'Quillon payslip.pdf': await protectedPdf(['Marzipan allowance'], 'tulip-harbour'),
  });
  await field(page, 'Password').fill('guess', PATIENTLY);
  await tap(page, 'Unlock');
  await expect(shown(page, 'That password didn’t open it')).toBeVisible();
  await field(page, 'Password').fill('tulip-harbour');
  await tap(page, 'Unlock');

  await expect(page.getByRole('alert')).toHaveText([/Shopping.*isn’t a PDF/, /Torn.*is damaged/]);
  await expect(titles(page).locator('img')).toHaveCount(1);
  await field(page, 'Search PDFs').fill('marzipan');
  await tap(page, /^Quillon payslip Page 1/);
  await expect(await drawnPage(page, 1)).toHaveText('Marzipan allowance');
  await expectNothingInTheClear(page, ['Quillon', 'Marzipan', 'marzipan', 'tulip-harbour', '%PDF-1.', 'JFIF\0\x01']);
});

test('the library sorts, renames, and deletes with Undo', async ({ page }) => {
  await importPdfs(page, { 'Boiler.pdf': await textPdf(['One']), 'Census.pdf': await textPdf(['One', 'Two']) });
  const leftOf = async (name) => (await button(page, name).boundingBox(PATIENTLY))?.x;
  await expect.poll(() => leftOf(/^Census, 2 pages/), PATIENTLY).toBeLessThan(100);
  await tap(page, 'Sort by: Newest');
  await option(page, 'Title').click();
  await expect.poll(() => leftOf(/^Boiler, 1 page/)).toBeLessThan(100);

  await tap(page, 'More for Census');
  await tap(page, 'Rename');
  await field(page, 'Title').fill('Allotment');
  await tap(page, 'Save');
  await tap(page, 'More for Allotment');
  await tap(page, 'Delete');
  await expect(titles(page)).toHaveText([/^Boiler/]);
  await tap(page, 'Undo');
  await expect(button(page, /^Allotment/)).toBeVisible();
});

test('a PDF’s scripts never run, and nothing is loaded from elsewhere', async ({ page }) => {
  const happenings = [];
  const remote = `${process.env.APP_URL}/asked-for-by-a-pdf`;
  page.on('dialog', (dialog) => happenings.push(dialog.message()) && dialog.dismiss());
  page.context().on('request', (request) => {
    const url = request.url();
    if (url.startsWith(remote) || (url.startsWith('http') && !url.startsWith(process.env.APP_URL)))
      happenings.push(url);
  });
  await importPdfs(page, { 'Eager.pdf': await eagerPdf(remote) });
  await button(page, /^Eager/).click(PATIENTLY);
  const sheet = await drawnPage(page, 1);
  await sheet.click({ position: { x: 100, y: 50 } });
  await tap(sheet, 'Page 3');
  await expect(button(page, 'Page 3 of 3')).toBeVisible();
  expect(happenings).toEqual([]);
});
