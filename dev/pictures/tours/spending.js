import { button, chooseFiles, field, openApp, openTab, option, sheet, shown, tap } from '../../browser/driver.js';
import { photograph } from '../../browser/pdfSteps.js';

const STATEMENT = `Posting Date,Description,Amount,Balance
09/20/2027,SQ *FERNWOOD COFFEE PORTLAND OR,-4.75,2210.40
09/19/2027,CASCADE FIBER 800-555-0100,-65.00,2215.15
09/18/2027,ALDER STREET MARKET #212,-31.07,2280.15
09/17/2027,MOSS & FERN NURSERY,-58.20,2311.22
09/15/2027,ZELLE FROM PRIYA,42.00,2369.42
09/13/2027,MOSS & FERN NURSERY,-12.00,2327.42`;

const scrollTo = (page, name) => page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());

async function statement(page, scene) {
  await tap(page, 'More');
  await tap(page, 'Import a statement');
  await scene('no-statement');
  const file = { name: 'Everyday September.csv', mimeType: 'text/csv', buffer: Buffer.from(STATEMENT) };
  await chooseFiles(page, () => tap(page, 'Choose a file'), file);
  await button(page, /^Add \d/).waitFor();
  await scene('statement');
  await tap(page, 'Columns');
  await scene('columns');
  await tap(page, 'Done');
  await tap(page, /^Add \d/);
  await tap(page, /^Moss & Fern Nursery.*58/);
  await tap(page, /^Category:/);
  await scene('category-sheet');
  await option(page, 'Home').click();
  await page.evaluate(() => window.standIns.textRecognition.health.set('failing'));
  await chooseFiles(page, () => tap(page, 'Scan receipt'), await photograph(page, ['Moss & Fern', 'Total 58.20']));
  await button(page, /^Receipt/).waitFor();
  await scene('receipt');
  await tap(page, /^Receipt/);
  await page.getByRole('heading', { name: 'Receipt' }).waitFor();
  await scene('receipt-picture');
  await tap(page, 'Back');
  await tap(page, 'Save');
}

export default async function tour(page, scene) {
  await openApp(page, { sample: 'week', only: 'spending', now: '2027-09-20T15:00', premium: true });
  await openTab(page, 'Spending');
  await scene('home');
  await tap(page, /^Safe to spend/);
  await scene('sum');
  await tap(page, 'Close');
  await scrollTo(page, 'Budgets');
  await scene('home-lower');

  await tap(page, /to review/);
  await scene('review');
  await tap(page, 'Back');

  await tap(page, 'New transaction');
  await tap(page, 'Fernwood Coffee');
  await scene('editor');

  await field(page, 'Amount').fill('4.75');
  await tap(page, 'Save');

  await tap(page, 'History');
  await scene('transactions');
  await statement(page, scene);
  await tap(page, 'Category');
  await tap(sheet(page), 'Coffee');
  await scene('filtered');
  await button(page, /^Fernwood/)
    .first()
    .click({ delay: 800 });
  await scene('row-menu');
  await tap(page, 'Close');
  await field(page, 'Search transactions').fill('zeppelin');
  await shown(page, 'Nothing matches').waitFor();
  await scene('no-matches');
  await tap(page, 'Back');

  await tap(page, 'Accounts');
  await scene('accounts');
  await tap(page, /^Everyday/);
  await scene('account-menu');
  await tap(page, 'Correct the balance');
  await scene('correction');
  await tap(page, 'Close');
  await tap(page, /^Everyday/);
  await tap(page, 'Transfer money');
  await scene('transfer');
  await tap(page, 'Back');
  await page.getByRole('heading', { name: 'Accounts' }).waitFor();
  await tap(page, 'Back');

  await tap(page, 'Budgets');
  await scene('budgets');
  await tap(page, /^Groceries/);
  await scene('budget');
  await tap(sheet(page), 'Close');
  await tap(page, 'Edit categories');
  await scene('categories');
  await tap(page, 'Coffee');
  await scene('category');
}
