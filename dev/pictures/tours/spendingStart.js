import { field, openApp, openFromDrawer, openTab, shown, tap } from '../../browser/driver.js';
import { followReminder } from '../../browser/reminderSteps.js';

const LONG_NAME = 'The long weekend on the coast with Priya and everyone from the studio';

/** The tab leads to these only once there is an account, so they are empty only after deletions. */
async function withoutAccounts(page, scene) {
  const screens = { 'no-accounts': 'Accounts', 'no-categories': 'Categories', 'needs-account': 'TransactionEditor' };
  for (const [name, screen] of Object.entries(screens)) {
    await followReminder(page, screen);
    await shown(page, /^No (accounts|categories) yet$/).waitFor();
    await scene(name);
    await tap(page, 'Back');
    await page.getByRole('tab', { name: 'Spending' }).waitFor();
  }
}

export default async function tour(page, scene) {
  await openApp(page, { now: '2027-09-20T15:00' });
  await openTab(page, 'Spending');
  await scene('welcome');
  await withoutAccounts(page, scene);
  await tap(page, 'Add your first account');
  await field(page, 'Balance today').fill('1.250');
  await tap(page, 'Save');
  await scene('account');
  await tap(page, '$1,250.00');
  await tap(page, /^Currency/);
  await scene('currencies');
  await tap(page, 'Close');
  await tap(page, 'Save');
  await page.getByRole('heading', { name: 'Recent' }).scrollIntoViewIfNeeded();
  await scene('bare-home');

  for (const screen of ['History', 'Budgets', 'Bills', 'Goals', 'Debts', 'Forecast', 'Reports']) {
    await tap(page, screen);
    await scene(`no-${screen.toLowerCase()}`);
    await tap(page, 'Back');
  }

  await tap(page, 'Goals');
  await tap(page, 'Add a goal');
  await field(page, 'Name').fill(LONG_NAME);
  await field(page, 'Target').fill('1,234,567.89');
  await tap(page, /^Deadline/);
  await tap(page, 'In a week');
  await scene('goal-editor');
  await tap(page, 'Save');
  await page.getByRole('heading', { name: 'Goals' }).waitFor();
  await scene('long-goal');
  await tap(page, 'Back');
  await scene('shortfall');

  await tap(page, 'Debts');
  await tap(page, 'Add a debt');
  await field(page, 'Name').fill(LONG_NAME);
  await field(page, 'Balance').fill('1000');
  await field(page, 'Interest rate').fill('12');
  await field(page, 'Minimum monthly payment').fill('10');
  await scene('debt-editor');
  await tap(page, 'Save');
  await page.getByRole('heading', { name: 'Debt planner' }).waitFor();
  await scene('never');
  await tap(page, 'Back');

  await openFromDrawer(page, 'Settings');
  await tap(page, /^Notification detection/);
  await scene('detection');
  await page.getByRole('switch', { name: 'Detect transactions' }).click();
  await tap(page, 'Continue');
  await page.getByRole('switch', { name: 'Cascade Credit Union' }).click();
  await scene('source-apps');
  await tap(page, 'Done');
  await scene('detecting');
  await tap(page, 'Review');
  await scene('no-review');
  await page.evaluate(() => window.standIns.bankNotifications.knobs.phone.set('iOS'));
  await followReminder(page, 'Detection');
  await shown(page, 'Only on Android').waitFor();
  await scene('detection-ios');

  await followReminder(page, 'Reports');
  for (const name of ['See Premium', /^Unlock for/, 'Continue']) await tap(page, name);
  await shown(page, 'Nothing spent in this period').waitFor();
  await scene('report-empty');
}
