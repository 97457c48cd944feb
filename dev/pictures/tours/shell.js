import { ads } from '../../../mobile-app/services/device/ads.js';
import { field, openApp, openTab, sheet, shown, tap } from '../../browser/driver.js';
import { followReminder } from '../../browser/reminderSteps.js';

/** What each screen says once another phone has deleted what it was to show. */
const GONE = {
  item: ['ItemEditor', 'This is no longer here'],
  project: ['Project', 'Project deleted'],
  tag: ['Tag', 'Tag deleted'],
  entry: ['EntryEditor', 'This entry was deleted'],
  note: ['NoteEditor', 'This note was deleted'],
  folder: ['NoteFolder', 'Folder deleted'],
  version: ['NoteVersion', 'This version is no longer kept.'],
  pdf: ['PdfViewer', 'Go back to see your other PDFs.'],
};

async function openWhatIsGone(page, scene) {
  for (const [name, [screen, words]] of Object.entries(GONE)) {
    await followReminder(page, screen, { id: 'deleted' });
    await shown(page, words).waitFor();
    await scene(`gone-${name}`);
    await tap(page, 'Back');
  }
}

/** A tour walks through screens and calls `scene(name)` on each. Pictures and the axe test follow it. */
export default async function tour(page, scene) {
  await openApp(page, { now: '2027-03-11T09:30' });
  // The browser shows no ads by itself.
  await page.evaluate((card) => void (window.standIns.ads.cardFor = () => card), ads.cardFor('planner', '2027-03-11'));
  await tap(page, 'Quick Add');
  await sheet(page).getByRole('textbox').fill('Order tiles today');
  await tap(page, 'Save');
  await shown(page, /^Ad · /).waitFor();
  await page.clock.fastForward(10_000);
  await scene('ad');
  await openTab(page, 'Spending');
  await tap(page, 'Quick Add');
  await scene('plus-in-a-tab');
  await tap(page, 'Close');
  await openTab(page, 'Planner');
  await tap(page, 'Open menu');
  await scene('drawer');
  await tap(page.getByRole('navigation'), 'Tags');
  await tap(page, 'New tag');
  await field(page, 'Name').fill('Things to read on the long train journey north');
  await scene('text-question');
  await tap(page, 'Save');
  await tap(page, /^Things to read/);
  await shown(page, 'Nothing has this tag yet').waitFor();
  await scene('tag-unused');
  await openWhatIsGone(page, scene);
}
