import { AxeBuilder } from '@axe-core/playwright';

import { PHONE } from '../../dev/browser/chromium.js';
import { loadAll } from '../../dev/browser/loadAll.js';
import { sizes } from '../../mobile-app/constants/theme.js';
import { expect, test } from './support/index.js';
import { layoutFaults } from './support/layoutFaults.js';

const WCAG_A_AND_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const THUMB = { width: sizes.touch, height: sizes.touch };
// The usual one comes last, since the tour goes on in it.
const LAYOUTS = [
  // The seven days of a week cannot each be 44 wide here.
  { name: '320 wide', viewport: { width: 320, height: 640 }, textScale: 1, least: { ...THUMB, width: 38 } },
  { name: '200% text', viewport: PHONE.viewport, textScale: 2, least: THUMB },
  { name: '390 wide', viewport: PHONE.viewport, textScale: 1, least: THUMB },
];

const painted = (page) =>
  page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));

async function wcagFaults(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await painted(page);
  const axe = new AxeBuilder({ page }).setLegacyMode();
  // Only colours differ in the dark.
  const { violations } = await (
    colorScheme === 'dark' ? axe.withRules(['color-contrast']) : axe.withTags(WCAG_A_AND_AA)
  ).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${colorScheme} ${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`),
  );
}

async function checkScene(page, scene) {
  expect.soft([...(await wcagFaults(page, 'dark')), ...(await wcagFaults(page, 'light'))], scene).toEqual([]);
  for (const { name, viewport, textScale, least } of LAYOUTS) {
    await page.setViewportSize(viewport);
    await page.evaluate((scale) => window.standIns.textScale.set(scale), textScale);
    await painted(page);
    await expect
      .configure({ soft: true })
      .poll(() => layoutFaults(page, least), { message: `${scene}, ${name}`, timeout: 5000 })
      .toEqual([]);
  }
}

for (const [name, tour] of await loadAll(new URL('../../dev/pictures/tours/', import.meta.url))) {
  test(`no WCAG A or AA fault, small control or overflow on the ${name} tour`, async ({ page }) => {
    test.slow();
    await tour(page, (scene) => checkScene(page, scene));
  });
}

test('the layout check finds what it is for, and excuses links in text and rows that scroll', async ({ page }) => {
  await page.setContent(`
    <main class="phone" style="width: 320px">
      <button style="width: 44px; height: 43px">Low</button>
      <div style="width: 330px">Wide</div>
      <p>With <a href="#">a link</a> in it</p>
      <div style="overflow-x: auto"><div style="width: 900px">Chips</div></div>
    </main>`);
  expect(await layoutFaults(page, THUMB)).toEqual(['“Low” is 44 by 43', '“Wide” runs 10 past the side']);
});
