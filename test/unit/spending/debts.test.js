import fc from 'fast-check';

import {
  isNeverPaidOff,
  monthlyInterest,
  planDebtPayoff,
  STRATEGIES,
} from '../../../mobile-app/features/spending/model/index.js';
import { sumBy } from '../../../mobile-app/utils/collections.js';

const debt = (balanceMinor, aprPct, minPaymentMinor) => ({ balanceMinor, aprPct, minPaymentMinor });

const anyDebts = fc.array(
  fc
    .tuple(fc.integer({ min: 1, max: 2_000_000 }), fc.nat(3600), fc.nat(40_000))
    .map(([balance, rate, payment]) => debt(balance, rate / 100, payment)),
  { minLength: 1, maxLength: 5 },
);
const anyOptions = fc.record({ strategy: fc.constantFrom(...STRATEGIES), extraMinor: fc.nat(50_000) });

it('rounds interest half up, also where floating point falls just short of the half', () => {
  expect([debt(50, 12), debt(49, 12), debt(6000, 4.1), debt(2000, 5.1)].map(monthlyInterest)).toEqual([1, 0, 21, 9]);
});

it.each([
  ['snowball', 21, 83_039],
  ['avalanche', 20, 69_727],
])('plans a %s', (strategy, months, interestMinor) => {
  const plan = planDebtPayoff([debt(100_000, 6, 5000), debt(300_000, 24, 9000)], { strategy, extraMinor: 10_000 });
  expect(plan).toMatchObject({ months, interestMinor });
});

it('never pays off a debt whose payment only meets its interest, unless another payment rolls on to it', () => {
  const stuck = debt(500_000, 24, 10_000);
  expect(isNeverPaidOff(stuck)).toBe(true);
  expect(isNeverPaidOff({ ...stuck, minPaymentMinor: 10_001 })).toBe(false);
  expect(planDebtPayoff([stuck], { strategy: 'snowball' })).toBeNull();
  expect(planDebtPayoff([debt(50_000, 0, 10_000), stuck], { strategy: 'snowball' })).toMatchObject({
    clearedAfter: [5, 41],
    interestMinor: 250_057,
  });
});

it('copes with nothing owed, and with a debt that runs away', () => {
  expect(planDebtPayoff([debt(0, 20, 0)], { strategy: 'avalanche' })).toMatchObject({ months: 0, interestMinor: 0 });
  expect(planDebtPayoff([debt(100_000, 1000, 1)], { strategy: 'avalanche' })).toBeNull();
});

it('pays the whole monthly sum in every month but the last', () => {
  fc.assert(
    fc.property(anyDebts, anyOptions, (debts, options) => {
      const plan = planDebtPayoff(debts, options);
      fc.pre(plan !== null);
      const monthly = sumBy(debts, (each) => each.minPaymentMinor) + options.extraMinor;
      expect(Math.ceil((plan.balances[0] + plan.interestMinor) / monthly)).toBe(plan.months);
      expect(Math.max(...plan.clearedAfter)).toBe(plan.months);
    }),
  );
});

it('never takes longer or costs more when more is paid', () => {
  fc.assert(
    fc.property(anyDebts, anyOptions, fc.nat(20_000), (debts, options, more) => {
      const plan = planDebtPayoff(debts, options);
      fc.pre(plan !== null);
      const faster = planDebtPayoff(debts, { ...options, extraMinor: options.extraMinor + more });
      return faster.months <= plan.months && faster.interestMinor <= plan.interestMinor;
    }),
  );
});
