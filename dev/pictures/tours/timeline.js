import { button, openApp, option, sheet, tap } from '../../browser/driver.js';

export default async function tour(page, scene) {
  await openApp(page, { now: '2027-03-10T09:40', premium: true });
  await option(page, 'Timeline').click();
  await button(page, 'Plan my day').waitFor();
  await scene('empty');

  await openApp(page, { sample: 'week', only: 'planner', premium: true });
  await option(page, 'Timeline').click();
  await button(page, 'Plan my day').waitFor();
  await scene('today');
  await tap(page, 'Plan my day');
  await scene('plan');
  await tap(page, /^Book the ryokan/);
  await scene('plan-adjust');
  await tap(sheet(page), 'Leave it out');
  await scene('plan-left-out');
  await tap(page, 'Accept');
  await scene('planned');
  await tap(page, 'Go to a day');
  await scene('go-to');
  await tap(sheet(page), /^Saturday, March 13/);
  await scene('all-day');
}
