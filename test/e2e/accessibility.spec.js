import { AxeBuilder } from '@axe-core/playwright';

import { loadAll } from '../../dev/browser/loadAll.js';
import { expect, test } from './support/index.js';

const WCAG_A_AND_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function faultsIn(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
  const axe = new AxeBuilder({ page }).setLegacyMode();
  // Only colours differ in the dark.
  const { violations } = await (
    colorScheme === 'dark' ? axe.withRules(['color-contrast']) : axe.withTags(WCAG_A_AND_AA)
  ).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${colorScheme} ${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`),
  );
}

for (const [name, tour] of await loadAll(new URL('../../dev/pictures/tours/', import.meta.url))) {
  test(`no WCAG A or AA fault on the ${name} tour`, async ({ page }) => {
    test.slow();
    await tour(page, async (scene) => {
      expect.soft([...(await faultsIn(page, 'dark')), ...(await faultsIn(page, 'light'))], scene).toEqual([]);
    });
  });
}
