import { field, openApp, openTab, option, sheet, tap } from '../../browser/driver.js';

const scrollTo = (page, name) => page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());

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
  await tap(page, /^Category:/);
  await scene('category-sheet');
  await option(page, 'Coffee').click();
  await field(page, 'Amount').fill('4.75');
  await tap(page, 'Save');

  await tap(page, 'History');
  await scene('transactions');
  await tap(page, 'Back');

  await tap(page, 'Accounts');
  await scene('accounts');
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
