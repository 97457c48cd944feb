// npm run pictures [-- tour [scene ...]]
// Draws each scene of each tour in light, dark, narrow and large text, side by side, into build/pictures.
import { chromium } from '@playwright/test';

import { launchOptions, PHONE } from '../browser/chromium.js';
import { loadAll } from '../browser/loadAll.js';
import { projectPath } from '../scripts/expo.js';
import serveWebBuild from '../scripts/webBuild.js';

const LOOKS = [
  { colorScheme: 'light', width: 390, height: 844, textScale: 1 },
  { colorScheme: 'dark', width: 390, height: 844, textScale: 1 },
  { colorScheme: 'light', width: 320, height: 640, textScale: 1 },
  { colorScheme: 'light', width: 390, height: 844, textScale: 2 },
];
const SETTLE_MS = 600;

async function wear(page, { colorScheme, textScale, ...viewport }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate((scale) => window.standIns.textScale.set(scale), textScale);
  await page.waitForTimeout(SETTLE_MS);
}

async function captureScene(page, easel, name) {
  const pictures = [];
  for (const look of LOOKS) {
    await wear(page, look);
    pictures.push(`<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`);
  }
  await wear(page, LOOKS[0]);
  await easel.setContent(
    `<body style="margin:0;display:flex;gap:10px;align-items:start;background:gray">${pictures.join('')}`,
  );
  await easel.screenshot({ path: projectPath(`build/pictures/${name}.png`) });
  console.log(`build/pictures/${name}.png`);
}

const [onlyTour, ...onlyScenes] = process.argv.slice(2);
const stopServing = await serveWebBuild();
const browser = await chromium.launch(launchOptions());
const easel = await browser.newPage({ viewport: { width: 1520, height: 844 } });

for (const [tourName, tour] of await loadAll(new URL('./tours/', import.meta.url), onlyTour?.split(','))) {
  const page = await browser.newPage({ ...PHONE, reducedMotion: 'reduce' });
  page.on('pageerror', (error) => console.error(error));
  page.on('console', (message) => message.type() === 'error' && console.error(message.text()));
  const isWanted = (scene) => onlyScenes.length === 0 || onlyScenes.includes(scene);
  try {
    await tour(page, async (scene) => isWanted(scene) && captureScene(page, easel, `${tourName}-${scene}`));
  } catch (error) {
    console.error(error);
    process.exitCode = 1;
    await page.screenshot({ path: projectPath(`build/pictures/${tourName}-failed.png`) });
  }
  await page.close();
}

await browser.close();
stopServing();
