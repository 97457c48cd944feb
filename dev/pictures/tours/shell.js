import { field, openApp, tap } from '../../browser/driver.js';

/** A tour walks through screens and calls `scene(name)` on each. Pictures and the axe test follow it. */
export default async function tour(page, scene) {
  await openApp(page);
  await tap(page, 'Open menu');
  await scene('drawer');
  await tap(page, 'Tags');
  await scene('tags-empty');
  await tap(page, 'New tag');
  await field(page, 'Name').fill('Things to read on the long train journey north');
  await scene('tag-name');
  await tap(page, 'Save');
  await tap(page, /^Things to read/);
  await scene('tag-menu');
}
