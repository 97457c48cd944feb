// One person's first week, from Sunday 28 March 2027 over the month's end. Each day goes on from the last.
import { chooseBackup, createBackup, unlockBackup } from '../../dev/browser/backupSteps.js';
import { addPhotos, photoFile, recordMemo } from '../../dev/browser/mediaSteps.js';
import { drawnPage, importPdfs } from '../../dev/browser/pdfSteps.js';
import { textPdf } from '../support/pdfFiles.js';
import { expectFigures, followReminderAt, relaunchAt, stayOpenUntil } from './support/days.js';
import {
  button,
  expect,
  field,
  openApp,
  openFromDrawer,
  openTab,
  option,
  sheet,
  shown,
  tap,
  test,
} from './support/index.js';
import { entryText } from './support/journal.js';
import { beginNote } from './support/notes.js';
import { addItems, checkbox, sectionTitles } from './support/planner.js';
import { expectScreen, goBackTo } from './support/spending.js';

async function writeEntry(page, text, { from = 'New entry', andThen } = {}) {
  await openTab(page, 'Journal');
  await tap(page, from);
  await expect(entryText(page)).toBeFocused();
  await page.keyboard.insertText(text);
  await andThen?.();
  await goBackTo(page, 'Journal');
}

async function saveInSpending(page, values) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
  await tap(page, 'Save');
  await expectScreen(page, 'Spending');
}

async function expectTilesEverywhere(page) {
  await openFromDrawer(page, 'Search');
  await field(page, 'Search everything').fill('tiles');
  await expect(sectionTitles(page)).toHaveText(['Planner', 'Journal', 'Notes', /Spending|Transactions/, 'PDFs']);
}

async function sunday(page) {
  await openApp(page, { sample: null, now: '2027-03-28T20:00' });
  for (const step of ['Get started', 'Turn on the lock', 'Recognise me', 'Add your first task']) await tap(page, step);
  await field(page, 'What’s the plan?').fill('Remind me to put the bins out every Monday at 7am');
  await tap(page, 'Save');
  await tap(page, 'Keep them private');
  await addItems(page, 'Buy tiles today', 'Standup every weekday 9-10am', 'Dentist Friday at 3pm for 45 min');

  await openTab(page, 'Spending');
  await tap(page, 'Add your first account');
  await saveInSpending(page, { 'Balance today': '2,400' });
  for (const step of [/^Add a bill/, /^Next due/, /^Tuesday, March 30/]) await tap(page, step);
  await saveInSpending(page, { Name: 'Rent', Amount: '1200' });
  await tap(page, 'Quick Add');
  await tap(sheet(page), 'New transaction');
  await saveInSpending(page, { Amount: '20', Merchant: 'Alder Tiles' });

  await writeEntry(page, 'We chose the tiles.', {
    async andThen() {
      await addPhotos(page, await photoFile(page, 'tiles.jpg'));
      await recordMemo(page, 1);
    },
  });
  await expectFigures(page, {
    safe: '$295.00',
    spent: '$20.00',
    balance: '$2,380.00',
    streak: 1,
    overdue: 0,
    today: 1,
  });
}

async function monday(page) {
  await stayOpenUntil(page, '2027-03-29T00:01');
  await expectFigures(page, { safe: '$393.33', balance: '$2,380.00', streak: 1, overdue: 1, today: 2 });

  await followReminderAt(page, '2027-03-29T07:00');
  await checkbox(page, 'Done').click();
  await expect(shown(page, 'Completed. Next: Mon, Apr 5')).toBeVisible();
  await openTab(page, 'Notes');
  await beginNote(page, 'Kitchen', '[[Tiles]]');
  await page.getByRole('link', { name: 'Tiles' }).click();
  await expect(shown(page, 'Linked from 1 note')).toBeVisible();
  await tap(page, 'Back');
  await expect(field(page, 'Title')).toHaveValue('Kitchen');
  await goBackTo(page, 'Notes');
  await writeEntry(page, 'A quick day.');
}

async function tuesday(page) {
  await relaunchAt(page, '2027-03-30T08:00');
  await expectFigures(page, { safe: '$590.00', balance: '$2,380.00', streak: 2, overdue: 1, today: 1 });
  await checkbox(page, 'Buy tiles').click();

  await openTab(page, 'PDFs');
  await importPdfs(page, { 'Quote.pdf': await textPdf(['Forty tiles']) });
  await button(page, /^Quote/).click({ timeout: 0 });
  const paper = await drawnPage(page, 1);
  await tap(page, 'Annotate');
  await tap(page, 'Text box');
  await paper.click();
  await field(page, 'Text').fill('Ask about grout');
  await tap(page, 'Add');
  await tap(page, 'Done');
  await goBackTo(page, 'PDFs');
  await writeEntry(page, 'The quote came.');
}

async function wednesday(page) {
  await stayOpenUntil(page, '2027-03-31T12:00');
  await openTab(page, 'Spending');
  await expect(button(page, /^Rent, 1 day overdue/)).toBeVisible();
  await checkbox(page, /^Paid: Rent, Mar 30/).click();
  await expectFigures(page, { safe: '$1,180.00', balance: '$1,180.00', streak: 3, overdue: 0, today: 1 });

  await option(page, 'Timeline').click();
  for (const step of ['See Premium', /^Unlock for/, 'Continue']) await tap(page, step);
  await expect(sectionTitles(page)).toHaveText('15 h free');
  await option(page, 'List').click();
}

/** April's rent is more than is left, and Wednesday went unwritten. */
async function thursday(page) {
  await stayOpenUntil(page, '2027-04-01T07:30');
  await expectFigures(page, { safe: '$0.00', balance: '$1,180.00', streak: 0, overdue: 0, today: 1 });

  await writeEntry(page, 'Too tired to write.', { from: /^Write about Wednesday/ });
  await writeEntry(page, 'Pay day.');
  await openTab(page, 'Spending');
  await expect(shown(page, '$20.00 short this month')).toBeVisible();
  await tap(page, 'New transaction');
  await option(page, 'Income').click();
  await saveInSpending(page, { Amount: '2920' });
}

async function friday(page) {
  await stayOpenUntil(page, '2027-04-02T08:00');
  await expectFigures(page, { safe: '$100.00', balance: '$4,100.00', streak: 5, overdue: 0, today: 2 });
  await addItems(page, 'Call Priya tomorrow');
  await option(page, 'Timeline').click();
  await expect(sectionTitles(page)).toHaveText('14 h 15 min free');
  await expectTilesEverywhere(page);
  await goBackTo(page, 'Planner');
  await writeEntry(page, 'No fillings.');
}

async function saturday(page, browser) {
  await stayOpenUntil(page, '2027-04-03T10:00');

  await openFromDrawer(page, 'Settings');
  await tap(page, /^Back up now/);
  const [file] = await Promise.all([createBackup(page), tap(page, 'Recognise me')]);

  const newPhone = await browser.newPage();
  await openApp(newPhone, { sample: null, now: '2027-04-03T11:00' });
  await tap(newPhone, 'Restore from a backup');
  await chooseBackup(newPhone, file);
  await unlockBackup(newPhone);
  for (const step of ['Restore backup', 'Not now']) await button(newPhone, step).click({ timeout: 0 });
  await expectFigures(newPhone, { safe: '$103.57', balance: '$4,100.00', streak: 6, overdue: 0, today: 1 });
  await openTab(newPhone, 'Journal');
  await field(newPhone, 'Search your journal').fill('tiles');
  await expect(button(newPhone, /1 photo, 1 voice memo/)).toBeVisible();
  await expectTilesEverywhere(newPhone);
  await tap(newPhone, /^Quote/);
  await expect(await drawnPage(newPhone, 1)).toContainText('Ask about grout');
  await newPhone.close();
}

test('a first week across all five tabs keeps every figure right, and moves whole to a new phone', async ({
  page,
  browser,
}) => {
  test.slow();
  for (const day of [sunday, monday, tuesday, wednesday, thursday, friday, saturday])
    await test.step(day.name, () => day(page, browser));
});
