import { holdForMenu } from '../../browser/mediaSteps.js';
import { button, field, openApp, openFromDrawer, openTab, option, sheet, shown, tap } from '../../browser/driver.js';

async function tourFinding(page, scene) {
  await button(page, /^Eight miles/).waitFor();
  await scene('list');
  await button(page, /^They want a lawn/).evaluate((card) => card.scrollIntoView({ block: 'center' }));
  await scene('cards');
  await field(page, 'Search your journal').evaluate((input) => input.scrollIntoView({ block: 'end' }));
  await field(page, 'Search your journal').fill('theo');
  await shown(page, /entries found/).waitFor();
  await scene('search');
  await holdForMenu(page, /^The tiles came/);
  await scene('card-menu');
  await tap(page, 'Select');
  await scene('selecting');
  await tap(page, 'More');
  await scene('selection-menu');
  await tap(page, 'Close');
  await tap(page, 'Stop selecting');
  await holdForMenu(page, /^Small good things/);
  await tap(page, 'Delete');
  await shown(page, '3 entries found').waitFor();
  await page.clock.fastForward('00:20');
  await tap(page, 'Filters');
  await tap(sheet(page), 'Starred');
  await tap(sheet(page), 'Rough');
  await scene('filters');
  await tap(page, 'Done');
  await scene('no-matches');
  await tap(page, 'Show everything');
  await tap(page, /^On this day/);
  await button(page, /^My name on a door/).waitFor();
  await scene('on-this-day');
  await tap(page, 'Back');
  await option(page, 'Calendar').click();
  await button(page, 'Add another entry').waitFor();
  await scene('calendar');
}

async function tourEntry(page, scene) {
  await tap(page, /^Tuesday, March 9, 2027/);
  await tap(page, /^The tiles came/);
  await field(page, 'Entry text').waitFor();
  await scene('entry');
  await button(page, 'Earlier entry').scrollIntoViewIfNeeded();
  await scene('entry-foot');
  await tap(page, 'More');
  await scene('entry-menu');
  await tap(page, 'Delete');
  await openFromDrawer(page, 'Recently deleted');
  await page.clock.fastForward('00:20');
  await scene('trash');
  await tap(page, /^The tiles came/);
  await scene('trash-menu');
  await tap(page, 'Close');
  await tap(page, 'Back');
}

async function tourLongTitle(page, scene) {
  await tap(page, 'Write about this day');
  await field(page, 'Entry text').click();
  await page.keyboard.type('# ');
  await page.keyboard.insertText(
    'The day we missed the train at Llanfairpwllgwyngyllgogerychwyrndrobwll and walked instead',
  );
  await scene('long-title');
  await tap(page, 'Back');
  await button(page, /^The day we missed/).evaluate((card) => card.scrollIntoView({ block: 'center' }));
  await scene('long-card');
}

async function tourYear(page, scene) {
  await openFromDrawer(page, 'Year in Review');
  await tap(page, 'Previous year');
  await shown(page, 'In 2026 you wrote').waitFor();
  await scene('year');
  for (const [name, heading] of [
    ['year-moods', 'Moments'],
    ['year-days', 'Day by day'],
    ['year-places', 'Where you wrote'],
  ]) {
    await shown(page, heading).evaluate((title) => title.scrollIntoView());
    await scene(name);
  }
  await tap(page, /^December:/);
  await button(page, /^Ferns taller/).waitFor();
  await scene('month');
  await tap(page, 'Back');
  await button(page, /^December:/).waitFor();
  await tap(page, 'Back');
}

export default async function tour(page, scene) {
  await openApp(page, { sample: 'week', only: 'journal', now: '2027-03-10T20:15' });
  await openTab(page, 'Journal');
  await tourFinding(page, scene);
  await tourYear(page, scene);
  await tourEntry(page, scene);
  await tourLongTitle(page, scene);
  await tap(page, 'More');
  await tap(page, 'Daily reminder');
  await page.getByRole('switch', { name: 'Remind me to write' }).click();
  await scene('reminder');
}
