import { button, field, openApp, openFromDrawer, option, sheet, tap } from '../../browser/driver.js';

const now = '2027-03-10T09:40';
const LONG_TITLE =
  'Write to the neighbourhood association about the street trees, the new bike lane and who waters the planters in August';

export default async function tour(page, scene) {
  await openApp(page, { now, sample: 'week', only: 'planner' });
  await button(page, /^Lunch with Priya/).waitFor();
  await scene('list');
  await button(page, /^Lunch with Priya/).hover();
  await page.mouse.wheel(0, 640);
  await scene('upcoming');
  await tap(page, 'Filter');
  await tap(sheet(page), 'Kitchen');
  await scene('filter');
  await tap(sheet(page), 'Done');
  await tap(page, /^Call the cabinet maker/);
  await field(page, 'Title').fill(LONG_TITLE);
  await scene('task');
  await tap(page, 'Save');
  await button(page, /^Write to the/).waitFor();
  await scene('filtered');
  await tap(page, 'Remove Kitchen');
  await tap(page, 'Show completed');
  await button(page, /^Water the seedlings/).waitFor();
  await scene('completed');
  await tap(page, 'Show completed');

  await tap(page, /^Sketch the rain garden/);
  await field(page, 'Title').waitFor();
  await scene('checklist');
  await tap(page, /^Tags:/);
  await tap(sheet(page), 'work');
  await scene('tags');
  await tap(sheet(page), 'Done');
  await tap(page, /^Reminder:/);
  await scene('reminder');
  await option(page, /^On the day/).click();
  await tap(page, 'Keep them private');
  await tap(page, 'Save');
  await button(page, 'Save without a reminder').waitFor();
  await scene('reminder-late');
  await tap(page, 'Save without a reminder');

  await button(page, /^Book the ryokan/).click({ delay: 900 });
  await tap(page, 'Move to another day');
  await button(page, 'In a week').waitFor();
  await scene('move');
  await tap(page, 'In a week');

  await tap(page, /^Site walk/);
  await field(page, 'Title').waitFor();
  await scene('event');
  await tap(page, /^Repeat:/);
  await scene('repeat-weekly');
  await option(page, 'Monthly').click();
  await option(page, 'A weekday').click();
  await option(page, 'After a count').click();
  await scene('repeat-monthly');
  await tap(sheet(page), 'Done');
  await button(page, 'Delete').scrollIntoViewIfNeeded();
  await scene('event-foot');
  await tap(page, 'Save');
  await button(page, /^Site walk.*Repeats/).click({ delay: 900 });
  await scene('menu');
  await tap(sheet(page), 'Delete');
  await button(page, 'All of them').waitFor();
  await scene('scope');
  await tap(sheet(page), 'Close');

  await tap(page, 'Map');
  await button(page, /items?$/)
    .first()
    .waitFor();
  await scene('map');
  await tap(page, 'Back');
  await openFromDrawer(page, 'Settings');
  await button(page, /^Day ends/).scrollIntoViewIfNeeded();
  await scene('waking-hours');
  await tap(page, /^Day ends/);
  await button(page, 'Done').waitFor();
  await scene('time');
}
