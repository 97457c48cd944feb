import { openApp, openTab, option, tap } from '../../browser/driver.js';

export default async function tour(page, scene) {
  const back = () => tap(page, 'Back');
  await openApp(page, { sample: 'week', only: 'spending', now: '2027-09-20T15:00', premium: true });
  await openTab(page, 'Spending');

  await tap(page, 'Bills');
  await scene('bills');
  await tap(page, /^Internet/);
  await scene('due-menu');
  await tap(page, /^Link a transaction/);
  await scene('link');
  await tap(page, 'Close');
  await tap(page, /^Internet/);
  await tap(page, 'Pay a different amount');
  await scene('other-amount');
  await tap(page, 'Close');
  await option(page, 'All bills').click();
  await scene('bill-list');
  await tap(page, /^Internet/);
  await scene('bill');
  await back();
  await option(page, 'All bills').waitFor();
  await back();

  await tap(page, 'Goals');
  await scene('goals');
  await tap(page, /^Kyoto/);
  await scene('goal');
  await tap(page, 'Add money');
  await scene('contribution');
  await tap(page, 'Close');
  await back();
  await page.getByRole('heading', { name: 'Goals' }).waitFor();
  await back();

  await tap(page, 'Debts');
  await scene('debts');
  await page.getByRole('slider').evaluate((chart) => chart.scrollIntoView({ block: 'center' }));
  await scene('debt-chart');
  await tap(page, /^Credit card/);
  await tap(page, 'Record a payment');
  await scene('debt-payment');
  await tap(page, 'Close');
  await tap(page, /^Extra each month/);
  await scene('extra');
  await tap(page, 'Close');
  await back();

  await tap(page, 'Forecast');
  await scene('forecast');
  await back();

  await tap(page, 'Reports');
  await scene('by-category');
  await option(page, 'Month').click();
  await scene('by-month');
  await option(page, 'Merchant').click();
  await scene('by-merchant');
  await tap(page, /^Alder Street Market/);
  await scene('merchant');
}
