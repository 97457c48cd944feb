import {
  button,
  drag,
  expect,
  expectNothingInTheClear,
  field,
  openApp,
  option,
  sheet,
  shown,
  tap,
  test,
} from './support/index.js';
import { addItems, checkbox, chooseTime, sectionTitles, undo } from './support/planner.js';

const now = '2027-03-10T09:30';

test('check 1: a fresh install opens on an empty planner that asks for a first task', async ({ page }) => {
  await openApp(page, { sample: null });
  await tap(page, 'Get started');
  await tap(page, 'Not now');
  await expect(button(page, 'Add your first task')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await tap(page, 'Add your first task');
  await expect(field(page, 'What’s the plan?')).toBeFocused();
});

test('check 3: a task added at 20:00 for today is not overdue until midnight has passed', async ({ page }) => {
  await openApp(page, { now: '2027-03-10T20:00' });
  await addItems(page, 'Pay the rent today');
  await expect(checkbox(page, 'Pay the rent')).toBeVisible();
  await expect(sectionTitles(page)).toHaveText(['Today']);

  await page.clock.fastForward('04:01:00');
  await expect(button(page, 'Pay the rent, Overdue, Yesterday')).toBeVisible();
  await tap(page, 'Move to today');
  await expect(sectionTitles(page)).toHaveText(['Today']);
  await expect(button(page, 'Pay the rent')).toBeVisible();
});

test('check 4: an event on the last Friday of each month has the right next three dates', async ({ page }) => {
  await openApp(page, { now });
  await addItems(page, 'Book club today 6pm-8pm');
  await tap(page, /^Book club/);
  await tap(page, 'Repeat: Never');
  for (const name of ['Monthly', 'A weekday', 'Last', 'Friday']) await option(page, name).click();
  await expect(sheet(page)).toContainText(/Friday, March 26, 2027\s+Friday, April 30, 2027\s+Friday, May 28, 2027/);
  await tap(sheet(page), 'Done');
  await tap(page, 'Save');

  await tap(page, /^Book club, Fri, Mar 26/);
  await expect(button(page, 'Repeat: Every month on the last Friday')).toBeVisible();
  await expect(shown(page, 'Next: Fri, Mar 26 · Fri, Apr 30 · Fri, May 28')).toBeVisible();
  await tap(page, 'Delete');
  await tap(page, 'Only this one');
  await expect(button(page, /^Book club, Fri, Apr 30/)).toBeVisible();
});

test('a swipe completes a task, with haptics and Undo, and Completed keeps it', async ({ page }) => {
  await openApp(page, { now });
  await addItems(page, 'Water the ferns today');
  await drag(page, button(page, 'Water the ferns'), { x: 110 });
  await undo(page, 'Task completed');
  expect(await page.evaluate(() => window.standIns.haptics.felt)).toContain('light');
  await expect(checkbox(page, 'Water the ferns')).not.toBeChecked();

  await checkbox(page, 'Water the ferns').click();
  await tap(page, 'Show completed');
  await expect(button(page, 'Water the ferns, Done · Today')).toBeVisible();
});

test('completing a repeat offers to skip the missed days, and keeps its hour over a clock change', async ({ page }) => {
  await openApp(page, { now: '2027-03-12T08:00' });
  await addItems(page, 'Stretch every day at 9am');
  await page.clock.fastForward(71 * 3_600_000);
  await expect(button(page, /^Stretch, Overdue, Fri, Mar 12/)).toBeVisible();
  await checkbox(page, 'Stretch').click();
  await expect(sheet(page)).toContainText('2 more dates');
  await tap(page, 'Skip them');
  await expect(button(page, /^Stretch, 9:00\sAM/)).toBeVisible();
});

test('filters and search narrow the list, and search reaches what is completed', async ({ page }) => {
  async function expectOnlyTask(title) {
    await expect(checkbox(page, title)).toBeVisible();
    await expect(page.getByRole('checkbox')).toHaveCount(1);
  }

  await openApp(page, { now, sample: 'week', only: 'planner' });
  await tap(page, 'Filter');
  await tap(sheet(page), 'errands');
  await tap(sheet(page), 'Kitchen');
  await tap(sheet(page), 'Done');
  await expectOnlyTask('Pick up tile samples');
  await tap(page, 'Remove Kitchen');
  await tap(page, 'Filter');
  await tap(sheet(page), 'Low');
  await tap(sheet(page), 'Done');
  await expectOnlyTask('New running shoes');

  await field(page, 'Search').fill('alfama');
  await tap(page, 'Show everything');
  await field(page, 'Search').fill('alfama');
  await expect(checkbox(page, 'Book the flat in Alfama')).toBeChecked();
});

test('the editor refuses an end before the start, and asks before dropping changes', async ({ page }) => {
  await openApp(page, { now });
  await addItems(page, 'Dentist Friday at 3pm for 45 min');
  await tap(page, /^Dentist/);
  await tap(page, /^End time/);
  await chooseTime(page, '2:00 PM');
  await expect(shown(page, 'It has to end after it starts.')).toBeVisible();
  await tap(page, 'Save');
  await expect(shown(page, /^Not saved yet/)).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Discard');

  await tap(page, /^Dentist, 3:00 – 3:45\sPM/);
  await tap(page, 'Duplicate');
  await expect(button(page, /^Dentist, 3:00/)).toHaveCount(2);
});

test('a checklist is typed line by line, and its task is completed from the editor with its last ticks', async ({
  page,
}) => {
  await openApp(page, { now });
  await addItems(page, 'Pack the gym bag every day starting today');
  await tap(page, /^Pack the gym bag/);
  await field(page, 'Add a step').click();
  await page.keyboard.type('Towel\nGoggles\n');
  await checkbox(page, 'Towel').click();
  await tap(page, 'Save');
  await tap(page, 'All of them');

  await tap(page, /^Pack the gym bag, 1 of 2 done/);
  await checkbox(page, 'Goggles').click();
  await checkbox(page, 'Done').click();
  await expect(button(page, /^Pack the gym bag, 0 of 2 done/)).toBeVisible();
  await tap(page, 'Show completed');
  await tap(page, /^Pack the gym bag, Done/);
  await expect(checkbox(page, 'Goggles')).toBeChecked();
});

test('a marker typed into every field survives a reload, and is nowhere in the clear', async ({ page }) => {
  const [title, notes, step, project, tag, place] = ['Title', 'Notes', 'Step', 'Project', 'Tag', 'Place'].map(
    (name) => `Zq${name}Marker`,
  );
  await openApp(page, { now });
  await addItems(page, `${title} every Friday at 3:25pm #${tag} @${place} !1`);
  await tap(page, new RegExp(`^${title}`));
  await field(page, 'Notes').fill(notes);
  await field(page, 'Add a step').fill(step);
  await tap(page, 'Project: None');
  await option(page, 'New project').click();
  await field(page, 'Name').fill(project);
  await tap(sheet(page), 'Save');
  await expect(button(page, `Project: ${project}`)).toBeVisible();
  await tap(page, 'Save');
  await tap(page, 'All of them');
  const row = button(page, new RegExp(`^${title}.*${place}, ${project}, #${tag}`));
  await expect(row).toBeVisible();

  await page.reload();
  await row.click();
  await expect(field(page, 'Notes')).toHaveValue(notes);
  const markers = [title, notes, step, project, tag, place].flatMap((marker) => [marker, marker.toLowerCase()]);
  await expectNothingInTheClear(page, [...markers, '2027-03-12T15:25', 'FREQ=WEEKLY']);
});

test('a place named in Quick Add can be pinned later, and then shows on the map', async ({ page }) => {
  await openApp(page, { now });
  await addItems(page, 'Buy compost @Nursery');
  await tap(page, 'Map');
  await expect(sectionTitles(page)).toHaveText(['Not pinned yet']);
  await tap(page, /^Buy compost/);
  await tap(page, 'Pin it on the map');
  await tap(page, 'Current location');
  await expect(shown(page, 'Not on the map yet')).toBeHidden();
  await tap(page, 'Save place');
  await expect(sheet(page)).toBeHidden();
  await tap(page, 'Back');
  await tap(page, 'Nursery: 1 item');
  await expect(sectionTitles(page)).toHaveText(['Here']);
  await expect(checkbox(page, 'Buy compost')).toBeVisible();
});
