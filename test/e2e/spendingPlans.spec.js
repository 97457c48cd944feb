import {
  button,
  drag,
  expect,
  expectNothingInTheClear,
  field,
  option,
  sheet,
  shown,
  tap,
  test,
} from './support/index.js';
import {
  expectSafeToSpend,
  expectScreen,
  goBackTo,
  startWithAnAccount,
  startWithTheSample,
} from './support/spending.js';

test('check 8: 1,000 with an unpaid bill of 400 and 10 days left shows 60, and paying leaves it so', async ({
  page,
}) => {
  await startWithAnAccount(page);
  await tap(page, 'Bills');
  await tap(page, 'Add a bill');
  await field(page, 'Name').fill('Allotment rent');
  await field(page, 'Amount').fill('400');
  await tap(page, /^Next due/);
  await tap(page, 'In a week');
  await tap(page, /^Reminder/);
  await option(page, 'The day before').click();
  await tap(page, 'Keep them private');
  await tap(page, 'Save');
  await expectScreen(page, 'Bills');
  await goBackTo(page, 'Spending');
  await expectSafeToSpend(page, '$60.00');
  const firstReminder = () => page.evaluate(() => window.standIns.notifications.pending.get()[0]?.open.params.day);
  await expect.poll(firstReminder).toBe('2027-03-29');

  await tap(page, /^Safe to spend today/);
  await expect(sheet(page)).toContainText(/\$1,000\.00.*−\$400\.00.*\$600\.00.*÷ 10.*\$60\.00/);
  await tap(page, 'Close');

  await tap(page, 'Bills');
  const paid = page.getByRole('checkbox', { name: 'Paid: Allotment rent, Mar 29' });
  await expectScreen(page, 'Bills');
  await paid.click();
  await expect(paid).toBeChecked();
  await goBackTo(page, 'Spending');
  await expect(button(page, /^Safe to spend today: \$60\.00.*Balance: \$600\.00/)).toBeVisible();
  await expect.poll(firstReminder).toBe('2027-04-29');
  await expectNothingInTheClear(page, ['Allotment rent']);
});

test('a goal sets its share aside, and putting that in changes nothing more', async ({ page }) => {
  await startWithAnAccount(page);
  await tap(page, 'Goals');
  await tap(page, 'Add a goal');
  await field(page, 'Name').fill('Greenhouse fund');
  await field(page, 'Target').fill('300');
  await tap(page, /^Deadline/);
  await tap(page, 'In a week');
  await tap(page, 'Save');
  await tap(page, /^Greenhouse fund/);
  await tap(page, 'Add money');
  await tap(page, 'This month $300');
  await tap(sheet(page), 'Add money');
  await expect(shown(page, 'You’ve reached it')).toBeVisible();

  await goBackTo(page, 'Goals');
  await goBackTo(page, 'Spending');
  await expectSafeToSpend(page, '$70.00');
  await expectNothingInTheClear(page, ['Greenhouse fund']);
});

test('a debt that is never paid off gets a date with an extra payment, and shrinks when paid', async ({ page }) => {
  await startWithAnAccount(page);
  await tap(page, 'Debts');
  await tap(page, 'Add a debt');
  await field(page, 'Name').fill('Furniture store card');
  await field(page, 'Balance').fill('1000');
  await field(page, 'Interest rate').fill('12');
  await field(page, 'Minimum monthly payment').fill('10');
  await tap(page, 'Save');
  await expect(option(page, /^Snowball/)).toContainText('Never paid off');

  await tap(page, /^Extra each month/);
  await field(page, 'Amount').fill('90');
  await tap(sheet(page), 'Save');
  await expect(option(page, /^Snowball/)).toContainText('Feb 2028$58.98 interest');
  await tap(page, /^Furniture store card/);
  await tap(page, 'Record a payment');
  await field(page, 'Amount').fill('100');
  await tap(sheet(page), 'Record a payment');
  await expect(button(page, /^Furniture store card.*\$910\.00/)).toBeVisible();
  await goBackTo(page, 'Spending');
  await expectSafeToSpend(page, '$90.00');
  await expectNothingInTheClear(page, ['Furniture store card']);
});

test('a typed payment settles its bill, and the forecast is scrubbed by finger or keys', async ({ page }) => {
  await startWithTheSample(page);
  const internet = page.getByRole('checkbox', { name: 'Paid: Internet, Mar 22' });
  await expect(internet).not.toBeChecked();
  await tap(page, 'New transaction');
  await field(page, 'Amount').fill('65');
  await page.getByRole('switch', { name: 'Settles “Internet” for Mar 22' }).click();
  await tap(page, 'Save');
  await expectScreen(page, 'Spending');
  await expect(internet).toBeHidden();

  await tap(page, 'Forecast');
  const line = page.getByRole('slider', { name: 'Forecast balance' });
  await line.press('ArrowLeft');
  await expect(shown(page, 'Balance on Sat, Jun 19')).toBeVisible();
  await drag(page, line, { x: -145 });
  await expect(line).toHaveAttribute('aria-valuetext', /^Balance on Mon, Mar 22/);
});

test('reports need premium, and then lead to their transactions', async ({ page }) => {
  await startWithTheSample(page);
  await tap(page, 'Reports');
  await tap(page, 'See Premium');
  await tap(page, /^Unlock for/);
  await tap(page, 'Continue');

  await tap(page, /^Coffee, 6 payments, \$28\.50/);
  await expect(shown(page, '$28.50')).toBeVisible();
  await expect(button(page, /^Fernwood Coffee/).first()).toBeVisible();
  await goBackTo(page, 'Reports');

  await option(page, 'Merchant').click();
  await tap(page, /^Rent/);
  await expect(shown(page, 'Holding steady')).toBeVisible();
  const bars = page.getByRole('slider', { name: 'Spending by month' });
  await bars.click({ position: { x: ((await bars.boundingBox()).width * 10.5) / 12, y: 20 } });
  await tap(page, 'Feb 2027 $1,480.00');
  await expect(button(page, 'Rent, Home, −$1,480.00')).toHaveCount(1);
});
