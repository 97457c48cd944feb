import { readFile } from 'node:fs/promises';

import { sampleReceipts } from '../support/receipts.js';
import {
  button,
  chooseFiles,
  expect,
  expectNothingInTheClear,
  field,
  option,
  sheet,
  shown,
  tap,
  test,
} from './support/index.js';
import { expectSafeToSpend, goBackTo, startWithAnAccount, startWithTheSample } from './support/spending.js';

/** A photograph of a till roll, drawn in the page. */
async function pictureOf(page, text) {
  const dataUrl = await page.evaluate((rows) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: rows.length * 64 + 120 });
    const brush = Object.assign(canvas.getContext('2d'), { fillStyle: 'white', font: '40px Inter-Regular' });
    brush.fillRect(0, 0, canvas.width, canvas.height);
    brush.fillStyle = 'black';
    rows.forEach((row, index) => {
      const [label, amount = ''] = row.split('  ');
      brush.fillText(label, 60, 100 + index * 64);
      brush.fillText(amount, 840 - brush.measureText(amount).width, 100 + index * 64);
    });
    return canvas.toDataURL();
  }, text.split('\n'));
  return { name: 'receipt.png', mimeType: 'image/png', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

test('a coffee takes three taps the second time, and fills its budget', async ({ page }) => {
  await startWithAnAccount(page);
  await tap(page, 'Budgets');
  await tap(page, 'Coffee');
  await field(page, 'Monthly limit').fill('9');
  await tap(page, 'Save budget');
  await expect(button(page, /^Coffee, \$9 left/)).toBeVisible();
  await goBackTo(page, 'Spending');

  await tap(page, 'New transaction');
  await field(page, 'Amount').fill('4,75');
  await field(page, 'Merchant').fill('Fernwood Roastery');
  await field(page, 'Notes').fill('With Priya after the run');
  await tap(page, /^Category/);
  await option(page, 'Coffee').click();
  await tap(page, 'Save');
  await expectSafeToSpend(page, '$99.52');

  await tap(page, 'New transaction');
  await expect(field(page, 'Amount')).toBeFocused();
  await page.keyboard.type('5');
  await tap(page, 'Fernwood Roastery');
  await tap(page, 'Save');
  await expect(button(page, /^Coffee, \$0\.75 over/)).toBeVisible();
  await expect(button(page, /Spent today: \$9\.75/)).toBeVisible();
  await expectNothingInTheClear(page, ['Marigold account', 'Fernwood Roastery', 'With Priya after the run']);
});

test('an ambiguous amount is asked about, and a failed save keeps what was typed', async ({ page }) => {
  await startWithAnAccount(page);
  await tap(page, 'New transaction');
  await field(page, 'Amount').fill('1.250');
  await tap(page, 'Save');
  await expect(shown(page, 'Which amount did you mean?')).toBeVisible();
  await tap(page, '$1,250.00');

  await page.evaluate(() => window.standIns.disk.isFull.set(true));
  await tap(page, 'Save');
  await expect(shown(page, /Couldn’t save/)).toBeVisible();
  await page.evaluate(() => window.standIns.disk.isFull.set(false));
  await tap(page, 'Save');
  await expectSafeToSpend(page, '$0.00');
  await expect(shown(page, '$250.00 short this month')).toBeVisible();
});

test('a scanned receipt fills in the editor, and stays attached', async ({ page }) => {
  test.slow();
  await startWithAnAccount(page);
  await tap(page, 'New transaction');
  await chooseFiles(page, () => tap(page, 'Scan receipt'), await pictureOf(page, sampleReceipts[0].text));
  await expect(field(page, 'Amount')).toHaveValue('23.41', { timeout: 120_000 });
  await expect(field(page, 'Merchant')).toHaveValue('Bramble Market');
  await expect(button(page, 'Date: Thu, Mar 4')).toBeVisible();
  await tap(page, 'Save');

  await tap(page, 'History');
  await tap(page, 'Bramble Market, Uncategorised, −$23.41');
  await expect(button(page, /^Receipt/).locator('img')).toBeVisible();
  await expectNothingInTheClear(page, ['Bramble Market', Buffer.from('\xff\xd8\xff\xe0\x00\x10JFIF', 'latin1')]);
});

test('with the camera refused and a receipt that cannot be read, the rest still works', async ({ page }) => {
  await startWithAnAccount(page);
  await page.evaluate(() => {
    window.standIns.permissions.knobs.camera.set('denied');
    window.standIns.textRecognition.health.set('failing');
  });
  await tap(page, 'New transaction');
  await tap(page, 'Scan receipt');
  await expect(shown(page, /The camera is off/)).toBeVisible();
  await tap(page, 'Not now');

  await chooseFiles(page, () => tap(page, 'Choose a photo of a receipt'), await pictureOf(page, 'smudge'));
  await expect(shown(page, /It couldn’t be read/)).toBeVisible();
  await expect(field(page, 'Amount')).toHaveValue('');
  await field(page, 'Amount').fill('10');
  await tap(page, 'Date: Pick a date');
  await tap(page, 'Yesterday');
  await tap(page, 'Save');
  await expectSafeToSpend(page, '$99.00');
});

test('money moves to an account in another currency, which is shown apart', async ({ page }) => {
  await startWithAnAccount(page);
  await tap(page, 'Accounts');
  await tap(page, 'New account');
  await field(page, 'Balance today').fill('0');
  await field(page, 'Name').fill('Yen');
  await tap(page, /^Currency/);
  await field(sheet(page), 'Search').fill('yen');
  await option(page, /^JPY/).click();
  await tap(page, 'Save');

  await tap(page, /^Marigold account/);
  await tap(page, 'Transfer money');
  await field(page, 'Amount').fill('100');
  await tap(page, 'To: Choose');
  await option(page, 'Yen').click();
  await field(page, 'Amount received').fill('15,200');
  await tap(page, 'Save');
  await expect(button(page, 'Yen, Bank, ¥15,200')).toBeVisible();

  await tap(page, 'Marigold account, Bank, $900.00');
  await tap(page, 'Correct the balance');
  await field(page, 'Balance today').fill('880');
  await tap(sheet(page), 'Save');
  await expect(button(page, 'Marigold account, Bank, $880.00')).toBeVisible();
  await goBackTo(page, 'Spending');
  await expect(button(page, /^Safe to spend today: \$88\.00, Spent today: \$0\.00/)).toBeVisible();
});

test('transactions are searched, filtered, deleted with Undo and exported without premium', async ({ page }) => {
  await startWithTheSample(page);
  await tap(page, 'Search transactions');
  await field(page, 'Search transactions').fill('runners');
  await tap(page, 'Type');
  await tap(sheet(page), 'Refund');
  await expect(button(page, /^Forest Park Runners/)).toHaveCount(1);

  await tap(page, /^Forest Park Runners/);
  await tap(page, 'Delete');
  await expect(shown(page, 'Nothing matches')).toBeVisible();
  await tap(page, 'Undo');
  await expect(button(page, /^Forest Park Runners/)).toBeVisible();

  await tap(page, 'More');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, /^Export as CSV/)]);
  const [, ...rows] = (await readFile(await download.path(), 'utf8')).split('\r\n');
  expect(rows).toEqual(['2027-03-20,Refund,Forest Park Runners,Shopping,Everyday,24.00,USD,,,"Socks, wrong size"']);
});

test('a statement is imported once, and one category goes to all of a merchant’s spending', async ({ page }) => {
  const rows = ['Date;Payee;Amount', '20.03.2027;Quince Deli;-12,50', '21.03.2027;Quince Deli;-7,50'];
  const choose = (name, text) =>
    chooseFiles(page, () => tap(page, name), { name: 'March.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
  await startWithAnAccount(page);
  await tap(page, 'History');
  await tap(page, 'Import a statement');
  await choose('Choose a file', 'eggs, flour');
  await expect(shown(page, /^No transactions were found/)).toBeVisible();
  await choose('Choose a file', rows.join('\n'));
  await tap(page, 'Add 2 transactions');

  await tap(page, 'Quince Deli, Uncategorised, −$7.50');
  await tap(page, /^Category:/);
  await option(page, 'Groceries').click();
  await expect(page.getByRole('switch', { name: 'Use for 1 more from here' })).toBeChecked();
  await tap(page, 'Save');
  await expect(button(page, /^Quince Deli, Groceries/)).toHaveCount(2);

  await tap(page, 'More');
  await tap(page, 'Import a statement');
  await choose('Choose a file', [...rows, '22.03.2027;Kiosk;-2'].join('\n'));
  await tap(page, 'Add 1 transaction');
  await expect(button(page, /^Kiosk/)).toBeVisible();
  await goBackTo(page, 'Spending');
  await expectSafeToSpend(page, '$100.00');
  await expectNothingInTheClear(page, ['Quince Deli']);
});
