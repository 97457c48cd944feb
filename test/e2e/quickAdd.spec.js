import {
  button,
  expect,
  expectNothingInTheClear,
  field,
  openApp,
  openTab,
  option,
  sheet,
  shown,
  tap,
  test,
} from './support/index.js';
import { addItems, checkbox, sectionTitles } from './support/planner.js';

const now = '2027-03-10T09:30';

const sentence = (page) => field(page, 'What’s the plan?');

async function write(page, text) {
  await tap(page, 'Quick Add');
  await expect(sentence(page)).toBeFocused();
  await page.keyboard.type(text);
}

test('check 2: “Dentist Friday at 3pm for 45 min” previews Friday 15:00–15:45 and is saved to Upcoming', async ({
  page,
}) => {
  await openApp(page, { now });
  await write(page, 'Dentist Friday at 3pm for 45 min');
  for (const name of [
    'Title: Dentist',
    'Date: Fri, Mar 12',
    /^Time: 3:00 – 3:45\sPM/,
    'Duration: 45 min',
    /^Event\./,
  ]) {
    await expect(button(page, name)).toBeVisible();
  }
  await tap(page, 'Save');
  await expect(button(page, /^Dentist, 3:00 – 3:45\sPM/)).toBeVisible();
  await expect(sectionTitles(page).last()).toHaveText('Upcoming');
  await expect(page.getByRole('heading', { name: 'Friday, March 12' })).toBeVisible();
});

test('a newcomer adds an event, buys Premium, and finds it on the timeline after a reload, encrypted', async ({
  page,
}) => {
  await openApp(page, { sample: null, now });
  await tap(page, 'Get started');
  await tap(page, 'Not now');
  await addItems(page, 'Dentist Friday at 3pm for 45 min at Hawthorne Clinic #wisdomtooth');
  await expect(sectionTitles(page).last()).toHaveText('Upcoming');

  await option(page, 'Timeline').click();
  for (const name of ['See Premium', /^Unlock for/, 'Continue', /^Friday, March 12/]) await tap(page, name);
  await expect(button(page, /^Dentist, 3:00 – 3:45\sPM/)).toBeVisible();

  await page.reload();
  await option(page, 'Timeline').click();
  await tap(page, /^Friday, March 12/);
  await expect(button(page, /^Dentist, 3:00 – 3:45\sPM/)).toBeVisible();
  await expectNothingInTheClear(page, ['Dentist', 'Hawthorne', 'wisdomtooth']);
});

test('the return key saves from any tab, and Undo takes it back', async ({ page }) => {
  await openApp(page, { now });
  await openTab(page, 'Notes');
  await write(page, 'Buy stamps\n');
  await tap(page, 'Undo');
  await openTab(page, 'Planner');
  await expect(button(page, 'Add your first task')).toBeVisible();
});

test('a chip can be dismissed or edited, and one tap makes an event a task', async ({ page }) => {
  await openApp(page, { now });
  await write(page, 'See His Girl Friday 7-9pm');
  await tap(page, 'Remove Date: Fri, Mar 12');
  await expect(button(page, 'Title: See His Girl Friday')).toBeVisible();
  await tap(page, 'Date: Today');
  await tap(page, 'Tomorrow');
  await tap(sheet(page), 'Priority');
  await option(page, 'High').click();
  await tap(page, 'Event. Make it a task');
  await tap(page, 'Save');
  await expect(checkbox(page, 'See His Girl Friday')).toBeVisible();
  await expect(button(page, /^See His Girl Friday, 7:00.*Priority 1/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
});

test('# and @ suggest saved names, and Edit details carries everything to the editor', async ({ page }) => {
  await openApp(page, { now });
  await addItems(page, 'Buy bulbs at Portland Nursery #garden');
  await write(page, 'Class every Saturday 10-11:30am !2 #g');
  await tap(sheet(page), 'garden');
  await expect(sentence(page)).toBeFocused();
  await page.keyboard.type('@nur');
  await tap(sheet(page), 'Portland Nursery');
  await tap(page, 'Edit details');

  await expect(field(page, 'Title')).toHaveValue('Class');
  await expect(option(page, 'Medium')).toBeChecked();
  for (const name of [
    /^End time: 11:30/,
    'Repeat: Every week on Saturday',
    /^Tags: .*garden/,
    'Place: Portland Nursery',
  ]) {
    await expect(button(page, name)).toBeVisible();
  }
  await tap(page, 'Save');
  await expect(button(page, /^Class, 10:00/)).toBeVisible();
});

test('nothing typed is lost to a missing title, a failed save or a slip of the finger', async ({ page }) => {
  await openApp(page, { now });
  await write(page, 'tomorrow\n');
  await expect(shown(page, 'Add a few words for the title.')).toBeVisible();
  await page.evaluate(() => window.standIns.disk.isFull.set(true));
  await page.keyboard.type(' post the parcel\n');
  await expect(shown(page, /^Couldn’t save/)).toBeVisible();
  await page.evaluate(() => window.standIns.disk.isFull.set(false));

  await tap(page, 'Close');
  await tap(page, 'Keep editing');
  await expect(sentence(page)).toHaveValue('tomorrow post the parcel');
  await tap(page, 'Save');
  await expect(checkbox(page, 'post the parcel')).toBeVisible();
});

test('a reminder and a project are chosen by tapping, and a reminder that cannot come says so', async ({ page }) => {
  await openApp(page, { now, sample: 'week', only: 'planner' });
  await write(page, 'Remind me to order grout today');
  await expect(sheet(page)).toContainText('This reminder won’t come');
  await page.keyboard.type(' at 4');
  await tap(page, 'Reminder: At the time');
  await option(page, '15 min before').click();
  await tap(sheet(page), 'Project');
  await option(page, 'Hendersons').click();
  await tap(page, 'Project: Hendersons');
  await option(page, 'Kitchen').click();
  await tap(page, 'Edit details');

  await expect(field(page, 'Title')).toHaveValue('Order grout');
  await expect(button(page, 'Reminder: 15 min before')).toBeVisible();
  await tap(page, 'Save');
  await tap(page, 'Keep them private');
  await expect(button(page, /^Order grout, 4:00.*Kitchen/)).toBeVisible();
});

test.describe('in the room that a keyboard leaves', () => {
  test.use({ viewport: { width: 390, height: 500 } });

  test('the sentence and Save stay in view, however many chips there are', async ({ page }) => {
    await openApp(page, { now });
    await tap(page, 'Quick Add');
    await sentence(page).fill('Planting committee every other Tuesday 6:30-8pm until June 30 at Leach Garden #work !1');
    await expect(button(page, 'Priority: High')).toBeAttached();
    for (const part of [sentence(page), button(page, 'Save')]) await expect(part).toBeInViewport({ ratio: 0.99 });
  });
});

test.describe('on a British phone', () => {
  test.use({ locale: 'en-GB' });

  test('the day comes first in a date, and times have 24 hours', async ({ page }) => {
    await openApp(page, { now });
    await write(page, 'MOT 4/5 at 3pm for 45 min');
    await expect(button(page, /^Date: Tue,? 4 May/)).toBeVisible();
    await expect(button(page, 'Time: 15:00 – 15:45')).toBeVisible();
  });
});
