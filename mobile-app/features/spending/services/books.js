import { readSetting } from '../../../services/settings/index.js';
import { LIVE } from '../../../services/vault/index.js';
import { sortBy, sortByName, sumBy } from '../../../utils/collections.js';
import { addDays, monthOf } from '../../../utils/dates/index.js';
import {
  AVERAGED_DAYS,
  balanceOf,
  breakdownOf,
  budgetLines,
  countedBy,
  createBillSchedule,
  createCatalogue,
  eachMonth,
  everydaySpending,
  FORECAST_DAYS,
  forecastBalance,
  goalStanding,
  homeCurrencySetting,
  isSpending,
  ledgerOf,
  newestFirst,
  safeToSpend,
} from '../model/index.js';

const RECENT_COUNT = 5;
const UPCOMING_DAYS = 31;

/** @param store The vault, or one of its writes. */
export async function loadCatalogue(store) {
  const [accounts, categories, goals, homeCurrency] = await Promise.all([
    store.list('account'),
    store.list('category'),
    store.list('goal'),
    readSetting(store, homeCurrencySetting),
  ]);
  return createCatalogue({ accounts, categories, goals, homeCurrency });
}

/** Every transaction of the months that two days span. */
export async function loadMonthsAround(store, fromDay, toDay) {
  const months = eachMonth(monthOf(fromDay), monthOf(toDay));
  return (await Promise.all(months.map((month) => store.list('transaction', month)))).flat();
}

/** Where everything stands today. It opens this month's transactions, and only summaries of the rest. */
export async function loadBooks(vault, today) {
  const month = monthOf(today);
  const [catalogue, bills, goals, ledgers, thisMonth] = await Promise.all([
    loadCatalogue(vault),
    vault.list('bill'),
    vault.list('goal'),
    vault.summary('transaction', 'ledger'),
    vault.list('transaction', month),
  ]);
  const { currency } = catalogue;
  const counted = countedBy(today, thisMonth);
  const earlierMonths = [...ledgers.keys()].filter((bucket) => bucket !== LIVE && bucket < month);
  const earlier = earlierMonths.map((each) => ledgers.get(each));
  const toDate = [...earlier, ledgerOf(counted)];
  const accounts = catalogue.accounts.map((account) => ({ ...account, balanceMinor: balanceOf(account, toDate) }));
  const standingOf = (goal) =>
    goalStanding(goal, { atMonthStart: balanceOf(goal, earlier), now: balanceOf(goal, toDate) }, today);
  const firstDays = [
    today,
    ...accounts.map(({ openedOn }) => openedOn),
    ...toDate.flatMap(({ firstDay }) => firstDay ?? []),
  ];

  return {
    catalogue,
    currency,
    accounts,
    balanceMinor: sumBy(accounts, (account) => (catalogue.isSpendable(account) ? account.balanceMinor : 0)),
    goals: sortBy(sortByName(goals), ({ deadline }) => deadline ?? 'never').map((goal) => ({
      ...goal,
      ...standingOf(goal),
    })),
    schedule: createBillSchedule(
      bills,
      [...ledgers.values()].flatMap(({ payments }) => payments),
    ),
    firstDay: sortBy(firstDays, (day) => day)[0],
    counted,
    earlierMonths,
  };
}

/** All that the Spending tab shows. */
export async function loadOverview(vault, today) {
  const [books, budgets, waiting] = await Promise.all([
    loadBooks(vault, today),
    vault.list('budget'),
    vault.list('transaction'),
  ]);
  const { catalogue, currency, counted } = books;
  const dues = books.schedule.unpaidThrough(addDays(today, UPCOMING_DAYS));
  const spending = counted.filter((each) => isSpending(each) && each.currency === currency);
  return {
    catalogue,
    safe: safeToSpend(books, today),
    spentTodayMinor: everydaySpending(
      currency,
      counted.filter(({ date }) => date === today),
    ),
    budgets: budgetLines({ budgets, catalogue, month: monthOf(today), rows: breakdownOf(spending) }).budgeted,
    dues,
    nextDue: dues[0] ?? books.schedule.firstAfter(today),
    recent: await loadRecent(vault, books, today),
    reviewCount: waiting.length,
  };
}

async function loadRecent(vault, { counted, earlierMonths }, today) {
  const recent = [...counted];
  for (const month of [...earlierMonths].reverse()) {
    if (recent.length >= RECENT_COUNT) break;
    recent.push(...countedBy(today, await vault.list('transaction', month)));
  }
  return newestFirst(recent).slice(0, RECENT_COUNT);
}

export async function loadForecast(vault, today) {
  const [books, transactions] = await Promise.all([
    loadBooks(vault, today),
    loadMonthsAround(vault, addDays(today, 1 - AVERAGED_DAYS), addDays(today, FORECAST_DAYS)),
  ]);
  return { catalogue: books.catalogue, ...forecastBalance(books, transactions, today) };
}
