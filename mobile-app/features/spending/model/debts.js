import { sortBy, sumBy } from '../../../utils/collections.js';

export const STRATEGIES = ['snowball', 'avalanche'];

const LONGEST_PLAN_MONTHS = 1200;
// Rates are taken to four decimals, so that interest is worked out in whole numbers.
const RATE_SCALE = 10_000;
const MONTHLY_DIVISOR = BigInt(12 * 100 * RATE_SCALE);

const bySize = (debt) => debt.balanceMinor;
const byRate = (debt) => -debt.aprPct;
const TARGET_ORDER = { snowball: [bySize, byRate], avalanche: [byRate, bySize] };

/** Balance × APR ÷ 12, rounded half up. */
export function monthlyInterest({ balanceMinor, aprPct }) {
  const scaled = BigInt(balanceMinor) * BigInt(Math.round(aprPct * RATE_SCALE));
  return Number((scaled + MONTHLY_DIVISOR / BigInt(2)) / MONTHLY_DIVISOR);
}

/** Whether a debt's own payment leaves it no smaller. */
export const isNeverPaidOff = (debt) => debt.balanceMinor > 0 && debt.minPaymentMinor <= monthlyInterest(debt);

/**
 * Pays the same total every month: each minimum, then the rest to one target after another.
 * @param {{ balanceMinor: number, aprPct: number, minPaymentMinor: number }[]} debts
 * @returns {{ months: number, interestMinor: number, clearedAfter: number[], balances: number[] } | null}
 *   `clearedAfter` holds the months that each debt takes, and `balances` what is owed after each
 *   month, from now. Null when a hundred years would not clear them.
 */
export function planDebtPayoff(debts, { strategy, extraMinor = 0 }) {
  const owed = debts.map((debt) => ({ ...debt, months: 0 }));
  const targets = sortBy(owed, ...TARGET_ORDER[strategy]);
  const monthlyMinor = sumBy(debts, (debt) => debt.minPaymentMinor) + extraMinor;
  const balances = [sumBy(owed, bySize)];
  let interestMinor = 0;

  while (balances.at(-1) > 0) {
    if (balances.length > LONGEST_PLAN_MONTHS || !Number.isSafeInteger(balances.at(-1))) return null;
    interestMinor += payOneMonth(targets.filter(bySize), monthlyMinor);
    balances.push(sumBy(owed, bySize));
  }
  return { months: balances.length - 1, interestMinor, clearedAfter: owed.map(({ months }) => months), balances };
}

/** For the debts that are `planned` in a currency: each strategy's plan, and the chosen one's `withoutExtra`. */
export function comparePlans(debts, { currency, strategy, extraMinor }) {
  const planned = debts.filter((debt) => debt.currency === currency);
  return {
    planned,
    plans: Object.fromEntries(
      STRATEGIES.map((each) => [each, planDebtPayoff(planned, { strategy: each, extraMinor })]),
    ),
    withoutExtra: extraMinor > 0 ? planDebtPayoff(planned, { strategy }) : null,
  };
}

/** Moves the debts on by a month, and returns the interest that they were charged. */
function payOneMonth(targets, monthlyMinor) {
  const charged = sumBy(targets, monthlyInterest);
  let left = monthlyMinor;
  function pay(debt, most) {
    const payment = Math.min(debt.balanceMinor, most);
    debt.balanceMinor -= payment;
    left -= payment;
  }

  for (const debt of targets) {
    debt.balanceMinor += monthlyInterest(debt);
    debt.months += 1;
    pay(debt, debt.minPaymentMinor);
  }
  for (const debt of targets) pay(debt, left);
  return charged;
}
