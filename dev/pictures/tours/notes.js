import { button, field, openApp, openTab, option, sheet, shown, tap } from '../../browser/driver.js';
import { holdForMenu } from '../../browser/mediaSteps.js';
import { editInTwoPlaces } from '../../browser/noteConflict.js';
import { followReminder } from '../../browser/reminderSteps.js';

const LONG_TITLE = 'Everything to ask the nursery about bare-root fruit trees before the end of winter';

async function library(page, scene) {
  await button(page, 'Groceries').waitFor();
  await scene('list');
  await holdForMenu(page, 'Kitchen renovation');
  await tap(page, 'Select');
  await scene('selecting');
  await tap(page, 'More');
  await tap(page, 'Move to folder');
  await button(sheet(page), 'New folder').waitFor();
  await scene('move');
  await tap(page, 'Close');
  await tap(page, 'Stop selecting');
  await field(page, 'Search notes').fill('garden');
  await shown(page, '2 notes found').waitFor();
  await scene('search');
  await visit(page, 'Kyoto in spring', async () => {
    await shown(page, '1 of 2').waitFor();
    await scene('find');
  });
  await field(page, 'Search notes').fill('zeppelin');
  await shown(page, 'Nothing matches').waitFor();
  await scene('no-matches');
  await tap(page, 'Clear');
  await tap(page, 'Folders');
  await button(page, 'More for Work').waitFor();
  await scene('folders');
  await tap(page, /^Work/);
  await button(page, 'Irrigation sums').waitFor();
  await scene('folder');
  await tap(page, 'More for Work');
  await tap(page, 'Delete');
  await button(page, 'Delete folder').waitFor();
  await scene('folder-delete');
  await tap(page, 'Cancel');
  await tap(page, 'Back');
  await tap(page, 'New folder');
  await field(page, 'Name').fill('Allotment committee minutes and plans');
  await scene('folder-sheet');
  await tap(page, 'Save');
  await tap(page, /^Allotment/);
  await button(page, 'Write a note').waitFor();
  await scene('folder-empty');
}

async function writing(page, scene) {
  await tap(page, 'Write a note');
  await field(page, 'Note text').waitFor();
  await scene('new');
  await field(page, 'Title').fill(LONG_TITLE);
  await field(page, 'Note text').pressSequentially('Ask if teh pears come in March, for [[d');
  await scene('suggestions');
  await page.getByRole('menuitem', { name: 'Dry shade palette' }).click();
  await tap(page, 'More');
  await sheet(page).waitFor();
  await scene('menu');
  await tap(page, 'Proofread');
  await button(page, 'Accept').waitFor();
  await scene('proofread');
  await tap(page, 'Accept');
  await tap(page, 'More');
  await tap(page, 'Translate');
  await button(page, 'French').waitFor();
  await scene('languages');
  await tap(page, 'Close');
  for (const next of ['New note', 'New folder', 'Folders']) {
    await tap(page, 'Back');
    await button(page, next).waitFor();
  }
}

async function visit(page, title, look) {
  await tap(page, title);
  await field(page, 'Note text').waitFor();
  await look();
  await tap(page, 'Back');
}

async function blocks(page, scene) {
  await visit(page, 'Kitchen renovation', async () => {
    await tap(page, 'All tools');
    await scene('checklist');
    await tap(page, 'All tools');
    await shown(page, 'Delgado').click();
    await scene('table');
  });
  await visit(page, 'Alder Street garden', async () => {
    await scene('sketch');
    await tap(page, 'Edit drawing');
    await scene('drawing');
    await tap(page, 'Done');
    await page.getByRole('link', { name: 'Irrigation sums' }).click();
    await shown(page, 'Linked from 1 note').waitFor();
    await scene('code');
    await tap(page, 'Back');
    await button(page, 'Edit drawing').waitFor();
  });
}

async function conflict(page, scene) {
  await editInTwoPlaces(page);
  await page.clock.fastForward('00:20');
  await button(page, 'Review').scrollIntoViewIfNeeded();
  await scene('conflict-notice');
  await tap(page, 'Review');
  await button(page, 'Discard').waitFor();
  await scene('conflict');
  await tap(page, 'Discard');
}

async function history(page, scene) {
  await tap(page, 'Kyoto in spring');
  await tap(page, 'More');
  await tap(page, 'History');
  await button(page, 'See Premium').waitFor();
  await scene('history-free');
  await tap(page, 'See Premium');
  await tap(page, /^Unlock for/);
  await tap(page, 'Continue');
  await button(page, /words added/)
    .first()
    .waitFor();
  await scene('history');
  await button(page, /words added/)
    .nth(1)
    .click();
  await option(page, 'Its changes').click();
  await scene('version');
  await option(page, 'Full text').click();
  await scene('version-text');
  await followReminder(page, 'NoteEditor');
  await field(page, 'Title').fill('Seeds to order');
  await tap(page, 'More');
  await tap(page, 'History');
  await shown(page, 'No versions yet').waitFor();
  await scene('history-empty');
}

export default async function tour(page, scene) {
  await openApp(page, { now: '2027-03-10T09:30' });
  await openTab(page, 'Notes');
  await button(page, 'Write your first note').waitFor();
  await scene('empty');
  await tap(page, 'Folders');
  await button(page, 'Make a folder').waitFor();
  await scene('folders-empty');
  await openApp(page, { sample: 'week', only: 'notes' });
  await openTab(page, 'Notes');
  for (const part of [library, writing, blocks, conflict, history]) await part(page, scene);
}
