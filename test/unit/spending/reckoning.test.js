// Safe-to-spend and the forecast, against a day-by-day reckoning that shares no code with them.
import fc from 'fast-check';

import { loadForecast } from '../../../mobile-app/features/spending/services/index.js';
import { createTestBooks } from '../../support/testBooks.js';

const OPENING = 2_000_000;
const RULES = { once: null, weekly: 'FREQ=WEEKLY', monthly: 'FREQ=MONTHLY' };
const SIGNS = { spend: -1, refund: 1, income: 1, correction: -1, transfer: -1 };

// Days are counted from 1 January 2027.
const dateOf = (day) => new Date(Date.UTC(2027, 0, 1 + day));
const written = (day) => dateOf(day).toISOString().slice(0, 10);
const monthOf = (day) => dateOf(day).getUTCFullYear() * 12 + dateOf(day).getUTCMonth();
const span = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);
const total = (numbers) => numbers.reduce((sum, each) => sum + each, 0);

const minor = fc.integer({ min: 1, max: 90_000 });
const offset = (min, max) => fc.integer({ min, max });
const anyLife = fc.record({
  today: offset(100, 800),
  age: offset(0, 70),
  goal: fc.record({ minor, offset: offset(-40, 400) }),
  bills: fc.array(
    fc.record({
      minor,
      offset: offset(-50, 40),
      every: fc.constantFrom(...Object.keys(RULES)),
      isIncome: fc.boolean(),
      isFirstPaid: fc.boolean(),
    }),
    { maxLength: 4 },
  ),
  entries: fc.array(
    fc.record({
      minor,
      offset: offset(-70, 5),
      kind: fc.constantFrom(...Object.keys(SIGNS)),
      status: fc.constantFrom('confirmed', 'confirmed', 'review', 'dismissed'),
    }),
    { maxLength: 25, size: 'max' },
  ),
});

async function enter({ today, age, goal, bills, entries }) {
  const books = await createTestBooks({ today: written(today), openedOn: written(today - age), openingMinor: OPENING });
  const deadline = written(today + goal.offset);
  const { id: goalId } = await books.vault.save('goal', {
    name: 'Kyoto',
    currency: 'USD',
    targetMinor: goal.minor,
    deadline,
  });
  for (const { kind, status, ...entry } of entries) {
    const fields = { kind, status, amountMinor: SIGNS[kind] * entry.minor, date: written(today + entry.offset) };
    await books.record({ ...fields, goalId: kind === 'transfer' ? goalId : null });
  }
  for (const bill of bills) {
    const billDay = written(today + bill.offset);
    const { id: billId } = await books.addBill({
      amountMinor: bill.minor,
      isIncome: bill.isIncome,
      nextDue: billDay,
      rrule: RULES[bill.every],
    });
    if (bill.isFirstPaid)
      await books.record({ kind: bill.isIncome ? 'income' : 'spend', amountMinor: effectOf(bill), billId, billDay });
  }
  return books;
}

const effectOf = (bill) => (bill.isIncome ? bill.minor : -bill.minor);

function isOwedOn(day, bill, today) {
  const first = today + bill.offset;
  if (day <= first || bill.every === 'once') return day === first && !bill.isFirstPaid;
  if (bill.every === 'weekly') return (day - first) % 7 === 0;
  const [date, wanted] = [day, first].map((each) => dateOf(each).getUTCDate());
  return date === wanted || (date < wanted && monthOf(day + 1) > monthOf(day));
}

function reckon({ today, age, goal, bills, entries }) {
  const confirmed = entries
    .filter(({ status }) => status === 'confirmed')
    .map((each) => ({ ...each, day: today + each.offset }));
  const moved = (counts) => total(confirmed.filter(counts).map((each) => SIGNS[each.kind] * each.minor));
  const dues = (isIncome, from, to) =>
    total(
      bills
        .filter((bill) => bill.isIncome === isIncome)
        .map((bill) => bill.minor * span(from, to).filter((day) => isOwedOn(day, bill, today)).length),
    );
  const balanceOn = (last) =>
    OPENING + moved(({ day }) => day <= last) + total(bills.filter((bill) => bill.isFirstPaid).map(effectOf));

  const savedBefore = -moved(({ kind, day }) => kind === 'transfer' && monthOf(day) < monthOf(today));
  const savedSince = -moved(({ kind, day }) => kind === 'transfer' && day <= today) - savedBefore;
  const months = Math.max(1, monthOf(today + goal.offset) - monthOf(today) + 1);
  const contribution = Math.max(0, Math.ceil((goal.minor - savedBefore) / months) - savedSince);
  const daysLeft = span(today, today + 31).filter((day) => monthOf(day) === monthOf(today));
  const free = balanceOn(today) - dues(false, 0, daysLeft.at(-1)) - contribution;

  const history = Math.min(30, Math.max(age, ...confirmed.map((each) => -each.offset)) + 1);
  const isEveryday = ({ kind, day }) => ['spend', 'refund'].includes(kind) && day <= today && day > today - history;
  const spent = Math.max(0, -moved(isEveryday));
  return {
    dailyMinor: Math.max(0, Math.floor(free / daysLeft.length)),
    balances: span(today, today + 90).map(
      (day) =>
        balanceOn(day) -
        dues(false, today - 50, day) +
        dues(true, today, day) -
        Math.round((spent * (day - today)) / history),
    ),
  };
}

it('gives the safe-to-spend and the forecast that a plain reckoning does', () =>
  fc.assert(
    fc.asyncProperty(anyLife, async (life) => {
      const books = await enter(life);
      const [{ dailyMinor }, { balances }] = [await books.safe(), await loadForecast(books.vault, books.today)];
      expect({ dailyMinor, balances }).toEqual(reckon(life));
    }),
    { numRuns: 60 },
  ));
