import { openApp, openFromDrawer, sheet, tap } from '../../browser/driver.js';

export default async function tour(page, scene) {
  const write = (text) => sheet(page).getByRole('textbox').fill(text);
  await openApp(page, { sample: 'week', only: 'planner', now: '2027-03-10T09:30' });
  await tap(page, 'Quick Add');
  await scene('empty');
  await write('Dentist Friday at 3pm for 45 min');
  await scene('dentist');
  await tap(page, /^Duration: /);
  await scene('duration');
  await tap(page, '1 h');
  await tap(page, 'Remove Duration: 1 h');
  await tap(sheet(page), 'Priority');
  await scene('priority');
  await page.getByRole('radio', { name: 'None' }).click();
  await write('Order bulbs #');
  await scene('suggestions');
  await write('tomorrow');
  await tap(page, 'Save');
  await scene('no-title');
  await write(
    'Go over the planting plan for the long border with the whole committee every other Tuesday and Thursday 6:30-8pm until June 30 at Leach Botanical Garden #work #volunteering !1',
  );
  await scene('everything');
  await write('Remind me to call Priya at 6');
  await tap(page, 'Save');
  await page.getByRole('heading', { name: 'Show titles in reminders?' }).waitFor();
  await scene('first-reminder');
  await tap(page, 'Keep them private');
  await openFromDrawer(page, 'Settings');
  await page.getByRole('switch', { name: 'Show titles in reminders' }).hover();
  await scene('settings');
  await tap(page, /^Holidays country/);
  await scene('holidays');
}
