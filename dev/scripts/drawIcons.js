// Draws the app's icon, splash and notification pictures from the mark: node dev/scripts/drawIcons.js
import { chromium } from '@playwright/test';

import { leafMark } from '../../mobile-app/constants/leafMark.js';
import { palettes } from '../../mobile-app/constants/theme.js';
import { launchOptions } from '../browser/chromium.js';
import { projectPath } from './expo.js';

const { brand, brandGradient, onPrimary } = palettes.light;
const sunlight = palettes.dark.hues.amber;

// Android crops an adaptive icon to its middle two thirds, hence the wide margin.
const PICTURES = {
  icon: { size: 1024, margin: 20, leaf: onPrimary, ground: `linear-gradient(135deg, ${brand}, ${brandGradient[1]})` },
  adaptiveIcon: { size: 1024, margin: 52, leaf: onPrimary },
  splash: { size: 512, margin: 24, leaf: brand },
  notificationIcon: { size: 96, margin: 0, leaf: onPrimary, sun: onPrimary },
};

const browser = await chromium.launch(launchOptions());
for (const [name, { size, margin, leaf, sun = sunlight, ground = 'none' }] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const { cx, cy, r } = leafMark.sun;
  await page.setContent(`<body style="margin:0">
    <svg style="display:block;background:${ground}" viewBox="${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}">
      <path fill="${leaf}" d="${leafMark.halves.join('')}"/><circle fill="${sun}" cx="${cx}" cy="${cy}" r="${r}"/>
    </svg>`);
  await page.screenshot({ path: projectPath(`mobile-app/assets/${name}.png`), omitBackground: true });
}
await browser.close();
