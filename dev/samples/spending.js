import { addAccount, setExtraPayment, starterCategoryId } from '../../mobile-app/features/spending/services/index.js';
import { range, sortBy, sumBy } from '../../mobile-app/utils/collections.js';
import { addDays, addMonths, eachDay, firstDayOf, monthOf, twoDigits } from '../../mobile-app/utils/dates/index.js';
import { occurrencesBetween } from '../../mobile-app/utils/repeats/index.js';
import { BILLS, BUDGETS, DEBTS, GOALS, HAUNTS, SHOP_WORDS } from './household.js';
import { saveAll } from './saveAll.js';

const HOUR_MS = 3_600_000;
const currency = 'USD';

/** This week, after six quieter months that give the reports something to compare. */
export async function week({ vault, now, today, random }) {
  const from = firstDayOf(addMonths(monthOf(today), -6));
  const { everyday, euros, standing } = await setUpHousehold(vault, from, today);
  const visits = eachDay(from, today).flatMap((date, index, days) =>
    HAUNTS.filter(({ every }, offset) => (days.length - 1 - index) % every === offset % every).map((haunt) =>
      visit(haunt, date, random),
    ),
  );
  const detected = (merchant, amountMinor, hoursAgo) => {
    const postedAt = now.getTime() - hoursAgo * HOUR_MS;
    const delivery = { appName: 'Cascade Credit Union', fingerprint: vault.newId(), postedAt };
    return {
      kind: 'spend',
      accountId: null,
      date: today,
      merchant,
      amountMinor,
      createdAt: postedAt,
      source: 'notification',
      status: 'review',
      delivery,
    };
  };
  const thisWeek = [
    {
      kind: 'refund',
      date: addDays(today, -2),
      merchant: 'Forest Park Runners',
      categoryId: starterCategoryId('shopping'),
      amountMinor: 2400,
      notes: 'Socks, wrong size',
    },
    { kind: 'transfer', date: addDays(today, -5), amountMinor: -5500, toAccountId: euros.id, receivedMinor: 5000 },
    detected('Sellwood Nursery', -3850, 1),
    detected(HAUNTS[0].merchant, -HAUNTS[0].least, 2),
  ];
  await saveHistory(vault, everyday, [...standing, ...visits, ...thisWeek]);
}

export async function seeded({ vault, today, random, sizes }) {
  const from = firstDayOf(monthOf(addDays(today, -sizes.days)));
  const { everyday, standing } = await setUpHousehold(vault, from, today, sizes.households);
  const days = eachDay(from, today);
  const shops = SHOP_WORDS.flatMap((word) =>
    HAUNTS.map((haunt) => ({ ...haunt, merchant: haunt.merchant.replace(/^\S+/, word), least: 100, most: 1100 })),
  );
  const count = sizes.transactions - standing.length;
  const visits = range(count).map((index) =>
    visit(random.pick(shops), days[Math.floor((index * days.length) / count)], random),
  );
  await saveHistory(vault, everyday, [...standing, ...visits]);
}

const visit = ({ merchant, category, least, most }, date, random) => ({
  kind: 'spend',
  date,
  merchant,
  categoryId: starterCategoryId(category),
  amountMinor: -random.integer(least, most),
});

/** "spending.starters.eatingOut" is "Eating out". The app's strings do not load in plain Node. */
const nameFromKey = (key) =>
  key.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`).replace(/^.*\.(.)/, (_, first) => first.toUpperCase());

const repeated = (things, count) =>
  range(count).flatMap((copy) =>
    things.map((thing) => (copy ? { ...thing, name: `${thing.name} ${copy + 1}` } : thing)),
  );

/** Saves everything but transactions, and returns those that bills and goals have made since `from`. */
async function setUpHousehold(vault, from, today, copies = 1) {
  const opened = { openingMinor: 0, openedOn: from, currency };
  const { result: everyday } = await addAccount(vault, { ...opened, name: 'Everyday' }, nameFromKey);
  const purses = [
    { ...opened, name: 'Wallet', kind: 'cash', openingMinor: 6400 },
    { ...opened, name: 'Euros from Lisbon', kind: 'cash', currency: 'EUR', openingMinor: 3550 },
  ];
  const [, euros] = await saveAll(vault, 'account', repeated(purses, copies));
  const budgets = Object.entries(BUDGETS).map(([key, limitMinor]) => ({
    categoryId: starterCategoryId(key),
    currency,
    fromMonth: monthOf(from),
    limitMinor,
  }));
  await saveAll(vault, 'budget', budgets);
  await setExtraPayment(vault, currency, 15_000);
  await saveAll(
    vault,
    'debt',
    repeated(DEBTS, copies).map((debt) => ({ ...debt, currency })),
  );
  const payments = await addBills(vault, repeated(BILLS, copies), { account: everyday, from, today });
  const savings = await addGoals(vault, repeated(GOALS, copies), today);
  return { everyday, euros, standing: [...payments, ...savings] };
}

async function addBills(vault, samples, { account, from, today }) {
  const bills = samples.map(({ category, dayOfMonth, ...bill }) => ({
    rrule: 'FREQ=MONTHLY',
    ...bill,
    currency,
    accountId: account.id,
    categoryId: starterCategoryId(category),
    firstDue: `${monthOf(from)}-${twoDigits(dayOfMonth)}`,
    settledBefore: today,
    paymentSeed: vault.newId(),
  }));
  return (await saveAll(vault, 'bill', bills)).flatMap(
    ({ id, name, isIncome, amountMinor, categoryId, rrule, firstDue }) =>
      occurrencesBetween(rrule, firstDue, from, addDays(today, -1)).map((date) => ({
        kind: isIncome ? 'income' : 'spend',
        amountMinor: isIncome ? amountMinor : -amountMinor,
        merchant: name,
        categoryId,
        date,
        billId: id,
        billDay: date,
      })),
  );
}

async function addGoals(vault, samples, today) {
  const monthStart = (offset) => firstDayOf(addMonths(monthOf(today), offset));
  const fields = samples.map(({ monthsAway, putIn, ...goal }) => ({
    ...goal,
    currency,
    deadline: monthsAway ? monthStart(monthsAway) : null,
  }));
  return (await saveAll(vault, 'goal', fields)).flatMap(({ id }, index) =>
    samples[index].putIn.map(([monthsAgo, minor]) => ({
      kind: 'transfer',
      goalId: id,
      amountMinor: -minor,
      date: monthStart(-monthsAgo),
    })),
  );
}

/** Opens the account with whatever leaves a believable balance today. */
async function saveHistory(vault, account, transactions) {
  const saved = await saveAll(
    vault,
    'transaction',
    sortBy(transactions, ({ date }) => date).map((each) => ({ accountId: account.id, currency, ...each })),
  );
  const moved = sumBy(saved, ({ status, amountMinor }) => (status === 'confirmed' ? amountMinor : 0));
  await vault.update('account', account.id, { openingMinor: 231_840 - moved });
}
