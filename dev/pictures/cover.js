// Makes the README's picture: node dev/pictures/cover.js
import { chromium } from '@playwright/test';

import { launchOptions, PHONE } from '../browser/chromium.js';
import { openApp, openTab, option, tap } from '../browser/driver.js';
import { projectPath } from '../scripts/expo.js';
import serveWebBuild from '../scripts/webBuild.js';

const SETTLE_MS = 3000;

const STEPS = [
  (page) => openApp(page, { sample: 'week', premium: true, now: '2027-03-10T09:40' }),
  (page) => option(page, 'Timeline').click(),
  (page) => openTab(page, 'Journal'),
  (page) => openTab(page, 'Notes').then(() => tap(page, /^Kitchen renovation/)),
  (page) => tap(page, 'Back').then(() => openTab(page, 'Spending')),
];

const stopServing = await serveWebBuild();
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({ ...PHONE, reducedMotion: 'reduce' });
const phones = [];
for (const step of STEPS) {
  await step(page);
  await page.waitForTimeout(SETTLE_MS);
  phones.push(
    `<img style="border-radius:32px" src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`,
  );
}

const easel = await browser.newPage();
await easel.setContent(
  `<div style="display:inline-flex;gap:24px;padding:24px;background:#ddd6f7">${phones.join('')}</div>`,
);
await easel.locator('div').screenshot({ path: projectPath('docs/screens.png') });
await browser.close();
stopServing();
