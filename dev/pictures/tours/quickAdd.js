import { openApp, sheet, tap } from '../../browser/driver.js';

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
  await tap(sheet(page), 'Priority');
  await scene('priority');
  await tap(page, 'Close');
  await write('Order bulbs #');
  await scene('suggestions');
  await write('tomorrow');
  await tap(page, 'Save');
  await scene('no-title');
  await write(
    'Go over the planting plan for the long border with the whole committee every other Tuesday and Thursday 6:30-8pm until June 30 at Leach Botanical Garden #work #volunteering !1',
  );
  await scene('everything');
}
