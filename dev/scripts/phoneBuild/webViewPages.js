// A phone's WebView pages are compiled apart from the browser's app, and open from files. This runs them that way.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { concatBytes } from '@noble/hashes/utils.js';
import { chromium, expect } from '@playwright/test';

import { createBridge } from '../../../mobile-app/components/editor/bridge.js';
import { createWorkshop } from '../../../mobile-app/features/pdfs/services/workshop.js';
import { sourceOfBytes, toBase64 } from '../../../mobile-app/utils/bytes.js';
import { docFromText, plainTextOf } from '../../../mobile-app/utils/richText/index.js';
import { textPdf } from '../../../test/support/pdfFiles.js';
import { launchOptions, PHONE } from '../../browser/chromium.js';
import { projectPath } from '../expo.js';

const PATIENCE_MS = 60_000;
const WORDS = 'Ferns by the gate';
const AT_REST = {
  revisions: {},
  labels: { page: '#' },
  colors: {},
  query: '',
  tool: null,
  selection: { id: null, nudge: { count: 0 } },
};

const readAsset = async () => toBase64(readFileSync(projectPath('mobile-app/assets/fonts/Inter-Regular.ttf')));

/** Opens a DOM component's page, and answers it as Expo's side of the bridge does. */
async function openPage({ context, folder }, component, { props = {}, actions }) {
  const page = await context.newPage();
  const send = (detail) =>
    page.evaluate(
      (json) => dispatchEvent(new CustomEvent('$$dom_event', JSON.parse(json))),
      JSON.stringify({ detail }),
    );
  await page.exposeFunction('postToApp', async (json) => {
    const { type, data } = JSON.parse(json);
    if (type !== '$$native_action') return;
    const result = await actions[data.actionId](...data.args);
    await send({ type: '$$native_action_result', data: { ...data, result } });
  });
  await page.addInitScript(
    (json) => (window.ReactNativeWebView = { postMessage: window.postToApp, injectedObjectJson: () => json }),
    JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps: { props, names: Object.keys(actions) } }),
  );
  const name = createHash('md5')
    .update(pathToFileURL(projectPath(`mobile-app/${component}`)).href)
    .digest('hex');
  await page.goto(pathToFileURL(join(folder, `${name}.html`)).href);
  return page;
}

async function checkEditor(webViews) {
  const bridge = createBridge(docFromText('Ferns'));
  const page = await openPage(webViews, 'components/editor/web/EditorPage.jsx', {
    props: { scheme: 'light', textScale: 1, words: { label: 'Text', placeholderLabels: {} }, linkTitles: null },
    actions: { loadDoc: bridge.getDoc, onStart() {}, onReport: bridge.hear },
  });
  await page.getByText('Ferns').click();
  await page.keyboard.type(' by the gate');
  await expect.poll(() => plainTextOf(bridge.getDoc()), { timeout: PATIENCE_MS }).toBe(WORDS);
  await page.waitForFunction(() => [...document.fonts].some(({ status }) => status === 'loaded'));
}

/** @returns A PDF that both engines have handled, with its sheets. */
async function checkEngines(webViews) {
  const { reading, writing, run } = createWorkshop();
  const open = (name, { ports }) =>
    openPage(webViews, `features/pdfs/engine/${name}.jsx`, { actions: { ...ports, readAsset } });
  const reader = await open('ReadingEngine', reading);
  await open('writing/WritingEngine', writing);

  const runOn = (bytes, name, details, options) =>
    run(
      name,
      { file: { id: name, size: bytes.length }, ...details },
      { sources: { [name]: sourceOfBytes(bytes) }, signal: AbortSignal.timeout(PATIENCE_MS), ...options },
    );
  const original = await textPdf([WORDS]);
  const sheets = (await runOn(original, 'measurePages')).map((sheet, page) => ({ ...sheet, page }));
  assert.equal(reader.workers().length, 1, 'pdf.js did not start its worker');

  const pieces = [];
  const ports = { readPage: () => ({ marks: [], lines: [] }), write: (piece) => pieces.push(piece) };
  await runOn(original, 'writeCopy', { title: WORDS, pageCount: 1, sheets }, ports);
  const bytes = concatBytes(...pieces);
  assert((await runOn(bytes, 'drawPage', { sheet: sheets[0], longestSide: 200 })).jpeg, 'No picture was drawn');
  return { bytes, sheets };
}

async function checkViewer(webViews, { bytes, sheets }) {
  const page = await openPage(webViews, 'features/pdfs/viewer/PageScroller.jsx', {
    props: { ...AT_REST, file: { id: 'pdf', size: bytes.length } },
    actions: {
      readRange: (_, offset, length) => toBase64(bytes.subarray(offset, offset + length)),
      readSheets: () => sheets,
      readPlace: () => null,
      readMarks: () => [],
      readRecognised: () => [],
      onPlace() {},
      onFail: ({ message }) => assert.fail(message),
    },
  });
  await page.getByText('Ferns').waitFor();
  await page.locator('canvas').first().waitFor();
}

/** @param {string} folder The `www.bundle` of a release build. */
export async function checkWebViewPages(folder) {
  const { args, ...options } = launchOptions();
  // Both phones' WebViews are set to allow this.
  const browser = await chromium.launch({ ...options, args: [...args, '--allow-file-access-from-files'] });
  const faults = [];
  try {
    const context = await browser.newContext(PHONE);
    context.setDefaultTimeout(PATIENCE_MS);
    context.on('weberror', (failure) => faults.push(failure.error().message));
    context.on('requestfailed', (request) => faults.push(`${request.url()} is missing`));
    const webViews = { context, folder };
    await checkEditor(webViews);
    await checkViewer(webViews, await checkEngines(webViews));
  } catch (error) {
    faults.push(error.stack);
  }
  const report = faults.join('\n');
  await browser.close();
  assert(!report, report);
  console.log('The editor, the PDF viewer and both PDF engines run from the files of a release build.');
}
