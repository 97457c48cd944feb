import { protectedPdf } from '../../../test/support/pdfFiles.js';
import { button, chooseFiles, field, openApp, openTab, option, shown, tap } from '../../browser/driver.js';
import { drawnPage, importPdfs, photograph } from '../../browser/pdfSteps.js';

const LONG_TITLE = 'Residential stormwater management manual, with appendices and the city’s revised permit forms';

const picturesShown = (page, count) =>
  page
    .locator('img:not([inert] *)')
    .nth(count - 1)
    .waitFor();

async function library(page, scene) {
  await openTab(page, 'PDFs');
  await picturesShown(page, 5);
  await scene('library');
  await tap(page, 'More for Kyoto in spring');
  await scene('menu');
  await tap(page, 'Rename');
  await field(page, 'Title').fill(LONG_TITLE);
  await tap(page, 'Save');
  await field(page, 'Search PDFs').fill('garden');
  await shown(page, /results$/).waitFor();
  await scene('search');
  await tap(page, /^Residential.*Page 2/);
  await drawnPage(page, 2);
  await scene('match');
  await tap(page, 'Back');
  await field(page, 'Search PDFs').fill('zeppelin');
  await shown(page, 'Nothing matches').waitFor();
  await scene('no-matches');
  await tap(page, 'Clear');
}

async function viewer(page, scene) {
  await tap(page, /^Alder Street/);
  await drawnPage(page, 3);
  await scene('viewer');
  await tap(page, /^Page 3 of/);
  await scene('go-to');
  await tap(page, 'Close');
  await tap(page, 'More');
  await scene('viewer-menu');
  await tap(page, 'Dark pages');
  await page.locator('[data-night]').waitFor();
  await scene('dark-pages');
  await tap(page, 'More');
  await tap(page, 'Light pages');
  await tap(page, 'Annotate');
  await tap(page, 'Pen');
  await tap(page, 'Colour');
  await scene('pen');
  await tap(page, 'Done');
  await tap(page, 'Contents');
  await button(page, /^The cedar corner/).waitFor();
  await scene('chapters');
  await option(page, 'Annotations').click();
  await scene('annotations');
  await tap(page, /^Order the camas/);
  await tap(page, 'Move or resize');
  await scene('selected');
  await tap(page, 'Edit text');
  await scene('text-box');
  await tap(page, 'Close');
  await tap(page, 'Done');
  await tap(page, 'Share');
  await scene('share');
  await tap(page, 'Close');
  await tap(page, 'Pages');
  await page.getByRole('checkbox', { name: 'Page 3' }).click();
  await picturesShown(page, 6);
  await scene('pages');
  await tap(page, 'Open');
  await tap(page, 'Back');
}

async function scanning(page, scene) {
  await page.evaluate(() => window.standIns.textRecognition.health.set('held'));
  const letters = [
    ['Dear Maya,', 'The permit for Alder Street', 'has been approved.'],
    ['Work may begin on any', 'weekday from the first', 'of April.'],
  ];
  const pictures = await Promise.all(letters.map((lines) => photograph(page, lines)));
  await chooseFiles(page, () => tap(page, 'Scan'), pictures);
  await button(page, 'Page 2').waitFor();
  await scene('scan');
  await tap(page, 'Page 2');
  await scene('scan-menu');
  await tap(page, 'Close');
  await tap(page, 'Save PDF');
  await importPdfs(page, {
    'Holiday photo.pdf': pictures[0].buffer,
    'Payslip.pdf': await protectedPdf(['March'], 'fern'),
  });
  await field(page, 'Password').fill('fern');
  await scene('password');
  await tap(page, 'Unlock');
  await button(page, 'Dismiss').waitFor();
  await scene('reading');
  await tap(page, /^Payslip/);
  await tap(page, 'Contents');
  await shown(page, 'No annotations yet').waitFor();
  await scene('annotations-empty');
  await option(page, 'Chapters').click();
  await scene('chapters-empty');
}

export default async function tour(page, scene) {
  await openApp(page);
  await openTab(page, 'PDFs');
  await button(page, 'Add your first PDF').waitFor();
  await scene('empty');
  await chooseFiles(page, () => tap(page, 'Use the camera'), []);
  await scene('scan-empty');
  await openApp(page, { sample: 'week', only: 'pdfs' });
  await library(page, scene);
  await viewer(page, scene);
  await scanning(page, scene);
}
