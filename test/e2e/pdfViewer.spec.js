import { readFile } from 'node:fs/promises';

import { PDFDocument, PDFName } from '@cantoo/pdf-lib';

import { drawnPage, importPdfs } from '../../dev/browser/pdfSteps.js';
import { range } from '../../mobile-app/utils/collections.js';
import { faxPdf, fontlessPdf, textPdf, turnedPdf } from '../support/pdfFiles.js';
import {
  button,
  drag,
  expect,
  expectNothingInTheClear,
  field,
  openApp,
  openTab,
  sheet,
  shown,
  tap,
  test,
} from './support/index.js';

const chapters = (count) => textPdf(range(count).map((index) => `Chapter ${index + 1} of the fern book`));
const tile = (page, number) => page.getByRole('checkbox', { name: `Page ${number}`, exact: true });
const marksOn = (paper, kind) => paper.locator(`[data-mark="${kind}"]`);

async function openPdf(page, bytes) {
  await openApp(page);
  await openTab(page, 'PDFs');
  await importPdfs(page, { 'Book.pdf': await bytes });
  await button(page, /^Book/).click({ timeout: 120_000 });
  return drawnPage(page, 1);
}

async function goToPage(page, number) {
  await tap(page, /^Page \d+ of/);
  await field(page, 'Page number').fill(String(number));
  await tap(page, 'Go');
  return drawnPage(page, number);
}

/** Draws between two points, each given as fractions of the page. */
async function stroke(page, paper, from, to) {
  const { width, height } = await paper.boundingBox();
  await paper.hover({ position: { x: from[0] * width, y: from[1] * height } });
  const { x, y } = await paper.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + to[0] * width, y + to[1] * height, { steps: 6 });
  await page.mouse.up();
}

/** The middle of something on a page, as fractions of the page. */
async function middleOf(locator, paper) {
  const [box, frame] = [await locator.boundingBox(), await paper.boundingBox()];
  return [(box?.x + box?.width / 2 - frame.x) / frame.width, (box?.y + box?.height / 2 - frame.y) / frame.height];
}

const near = (numbers, digits = 1.5) => numbers.map((number) => expect.closeTo(number, digits));

test('a long PDF draws only the pages near the screen, and reopens where it was left', async ({ page }) => {
  await openPdf(page, chapters(60));
  await expect(await goToPage(page, 41)).toHaveText('Chapter 41 of the fern book');
  await expect(button(page, 'Page 41 of 60')).toBeVisible();
  expect(await page.getByRole('group').count()).toBeLessThan(7);

  await page.reload();
  await openTab(page, 'PDFs');
  await tap(page, 'Continue reading: Book, Page 41 of 60');
  await expect(await drawnPage(page, 41)).toBeInViewport({ ratio: 0.9 });
});

test('a pinch zooms about the fingers, and the close-up is sharp in a canvas no larger than the screen', async ({
  page,
}) => {
  const paper = await openPdf(page, chapters(3));
  const devTools = await page.context().newCDPSession(page);
  const fingers = (reach) => [-reach, reach].map((offset, id) => ({ id, x: 195 + offset, y: 200 }));
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(30) });
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(150) });
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  const closeUp = paper.locator('canvas').nth(1);
  await expect(closeUp).toBeVisible();
  const { x, width } = await paper.boundingBox();
  expect([x + width / 2, width]).toEqual(near([195, 370 * 5], -1));
  expect(await closeUp.evaluate((canvas) => [canvas.width, canvas.clientWidth])).toEqual(near([390, 390], -1));
});

test('a black-and-white scan is drawn, by the decoder that ships with the app', async ({ page }) => {
  const canvas = (await openPdf(page, faxPdf())).locator('canvas');
  const pixel = await canvas.evaluate((element) => [...element.getContext('2d').getImageData(50, 50, 1, 1).data]);
  expect(pixel).toEqual([0, 0, 0, 255]);
});

test('text in fonts that the file does not hold is drawn, and found where it is drawn', async ({ page }) => {
  const paper = await openPdf(page, fontlessPdf('        Willow', ['Helvetica', 'Helvetica-Bold', 'Times-Roman']));
  await tap(page, 'Find');
  await field(page, 'Find in PDF').fill('willow');
  await expect(paper.getByRole('mark')).toHaveCount(3);

  const inkUnderMarks = await paper.evaluate((element) => {
    const context = element.querySelector('canvas').getContext('2d');
    return [...element.querySelectorAll('mark')].map(({ offsetLeft, offsetTop, offsetWidth, offsetHeight }) => {
      const { data } = context.getImageData(offsetLeft, offsetTop, offsetWidth, offsetHeight);
      return data.filter((value) => value < 128).length / data.length;
    });
  });
  expect(Math.min(...inkUnderMarks)).toBeGreaterThan(0.05);
});

test('a PDF still opens where pdf.js’s worker never answers', async ({ page }) => {
  await page.context().route(/parserWorker/, (route) => route.fulfill({ contentType: 'text/javascript', body: '' }));
  await expect(await openPdf(page, chapters(1))).toHaveText('Chapter 1 of the fern book');
});

test('a double tap zooms in, and another zooms out', async ({ page }) => {
  const paper = await openPdf(page, chapters(1));
  const doubleTap = () =>
    paper.evaluate((element) => {
      element.click();
      element.click();
    });
  await doubleTap();
  await expect(paper).toHaveCSS('width', '925px');
  await doubleTap();
  await expect(paper).toHaveCSS('width', '370px');
});

test('next and previous step through the matches', async ({ page }) => {
  await openPdf(page, chapters(8));
  await tap(page, 'Find');
  await field(page, 'Find in PDF').fill('fern book');
  await expect(shown(page, 'Match 1 of 8')).toBeVisible();
  await tap(page, 'Previous match');
  await expect((await drawnPage(page, 8)).locator('mark[aria-current="true"]')).toBeInViewport();
  await tap(page, 'Next match');
  await tap(page, 'Next match');
  await expect(button(page, 'Page 2 of 8')).toBeVisible();
});

test('annotations are made, recoloured, moved, erased and undone', async ({ page }) => {
  const paper = await openPdf(page, chapters(1));
  await tap(page, 'Annotate');
  await stroke(page, paper, [0.57, 0.19], [0.67, 0.2]);
  await tap(page, 'Pen');
  await stroke(page, paper, [0.2, 0.5], [0.4, 0.5]);

  await tap(page, 'Text box');
  await paper.click({ position: { x: 60, y: 340 } });
  await field(page, 'Text').fill('Ask Zephyrine');
  await tap(page, 'Add');
  await expect(button(page, 'Edit text')).toBeVisible();
  await tap(page, 'Colour');
  await page.getByRole('radio', { name: 'Blue' }).click();
  await expect(marksOn(paper, 'text')).toHaveCSS('fill', 'rgb(29, 78, 216)');
  await tap(page, 'Deselect');

  await tap(page, 'Select');
  await paper.click({ position: { x: 110, y: 231 } });
  await expect(paper.locator('[data-movable]')).toBeVisible();
  await stroke(page, paper, [0.3, 0.5], [0.6, 0.4]);
  await expect.poll(() => middleOf(marksOn(paper, 'ink'), paper)).toEqual(near([0.6, 0.4]));
  await tap(page, 'Deselect');
  await tap(page, 'Eraser');
  await stroke(page, paper, [0.6, 0.35], [0.6, 0.45]);
  await expect(marksOn(paper, 'ink')).toHaveCount(0);
  await tap(page, 'Undo');
  await expect(marksOn(paper, 'ink')).toHaveCount(1);

  await tap(page, 'Done');
  await tap(page, 'Contents');
  await expect(button(sheet(page), /Page 1$/)).toHaveText([/^fern book/, /^Drawing/, /^Ask Zephyrine/]);
  await expectNothingInTheClear(page, ['Zephyrine', 'fern book']);
});

test('ink stays put on a cropped page that is turned and moved, and is there in the shared copy', async ({ page }) => {
  await openPdf(page, turnedPdf('Sample'));
  const paper = await goToPage(page, 2);
  await tap(page, 'Annotate');
  await tap(page, 'Pen');
  await stroke(page, paper, [0.1, 0.3], [0.3, 0.3]);
  await tap(page, 'Done');

  await tap(page, 'Pages');
  await tile(page, 2).click();
  await tap(page, 'Rotate');
  await tap(page, 'Move');
  await field(page, 'Page number').fill('1');
  await tap(sheet(page), 'Move');
  await expect(tile(page, 1)).toBeChecked();
  await tap(page, 'Open');
  await expect(button(page, 'Page 1 of 4')).toBeVisible();
  const turned = await drawnPage(page, 1);
  await expect.poll(() => middleOf(marksOn(turned, 'ink'), turned)).toEqual(near([0.7, 0.2]));

  await tap(page, 'Share');
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 120_000 }),
    tap(page, /^With my changes/),
  ]);
  const first = (await PDFDocument.load(await readFile(await download.path()))).getPage(0);
  const { x, y, width, height } = first.node.Annots().lookup(0).lookup(PDFName.of('Rect')).asRectangle();
  expect(first.getRotation().angle).toBe(180);
  expect([x + width / 2, y + height / 2]).toEqual(near([30 + 0.3 * 350, 100 + 0.2 * 370], -0.7));
});

test('pages are dragged into order and deleted with Undo, but never the last', async ({ page }) => {
  await openPdf(page, chapters(3));
  await tap(page, 'Pages');
  await expect(tile(page, 3).locator('img')).toBeVisible();
  await tile(page, 1).click();
  await drag(page, tile(page, 1), { x: 240, holdMs: 800 });
  await expect(tile(page, 3)).toBeChecked();

  await tap(page, 'Delete');
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await tap(page, 'Undo');
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  await tap(page, 'Select all');
  await tap(page, 'Delete');
  await expect(shown(page, 'A PDF needs at least one page.')).toBeVisible();
  await tap(page, 'Back');
  await expect(await drawnPage(page, 3)).toHaveText(/^Chapter 1/);
});
