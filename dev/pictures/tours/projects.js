import { button, field, openApp, openFromDrawer, sheet, tap } from '../../browser/driver.js';

export default async function tour(page, scene) {
  await openApp(page, { now: '2027-03-10T09:40' });
  await openFromDrawer(page, 'Projects');
  await button(page, 'Start a project').waitFor();
  await scene('empty');

  await openApp(page, { sample: 'week', only: 'planner' });
  await openFromDrawer(page, 'Projects');
  await tap(page, 'Show');
  await scene('list');
  await tap(page, /^Kitchen/);
  await button(page, /^Call the cabinet maker/).waitFor();
  await scene('detail');
  await tap(page, 'More');
  await tap(sheet(page), 'Delete');
  await button(page, /^Keep them/).waitFor();
  await scene('delete');
  await tap(sheet(page), 'Close');
  await tap(page, 'Back');
  await tap(page, /^Lisbon/);
  await button(page, /^Book the flat/).waitFor();
  await scene('archived');
  await tap(page, 'Back');
  await tap(page, 'New project');
  await field(page, 'Name').fill('A pollinator corridor along the whole of Southeast Ankeny Street');
  await scene('new');
  await tap(page, 'Save');
  await tap(page, /^A pollinator corridor/);
  await button(page, 'Add to project').waitFor();
  await scene('blank');
}
