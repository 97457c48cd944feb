import { button, field, openApp, openFromDrawer, openTab, option, shown, tap } from '../../browser/driver.js';

async function deleteAll(page) {
  const menus = button(page, /^More for/);
  await menus.first().waitFor();
  for (let left = await menus.count(); left > 0; left -= 1) {
    await menus.first().click();
    await tap(page, 'Delete');
    await button(page, 'New template').waitFor();
    await menus.nth(left - 1).waitFor({ state: 'detached' });
  }
  await page.clock.fastForward('00:20');
}

export default async function tour(page, scene) {
  await openApp(page, { sample: 'week', only: 'journal,planner', now: '2027-03-10T08:15' });
  await openTab(page, 'Journal');
  await tap(page, 'Template');
  await option(page, 'Morning plan').click();
  await shown(page, 'Wednesday morning').waitFor();
  await scene('picker');
  await tap(page, 'Use this template');
  await field(page, 'Entry text').getByText('Wednesday morning').waitFor();
  await scene('applied');
  await tap(page, 'Back');
  await openFromDrawer(page, 'Templates');
  await tap(page, 'Travel day');
  await field(page, 'Template text').waitFor();
  await scene('editor');
  await field(page, 'Name').fill('A long day of trains, ferries and getting thoroughly lost');
  await tap(page, 'Save');
  await button(page, /^A long day of trains/).waitFor();
  await scene('list');
  await tap(page, 'More for Dream');
  await scene('menu');
  await tap(page, 'Close');
  await shown(page, 'Start the day with').evaluate((title) => title.scrollIntoView());
  await scene('weekdays');
  await deleteAll(page);
  await scene('empty');
  await tap(page, 'New template');
  await field(page, 'Template text').waitFor();
  await scene('new');
  await tap(page, 'Icon');
  await scene('icons');
}
