import { z } from 'zod';

import { parseAmount, plainFigures } from '../../../utils/money/index.js';
import { nameKey } from '../../../utils/names.js';

const HIGHEST_APR = 1000;

const name = z.string().trim().min(1, 'common.errors.required');

/** Something that must be picked. Unlike a wrong type, its absence lets the other checks run. */
export const picked = z.any().refine(Boolean, 'common.errors.required');

function amountProblem(text, { currency, locale, least = 1, most = Infinity, optional }) {
  const { minor, choices, problem } = parseAmount(text, { currency, locale });
  if (problem) return optional && problem === 'empty' ? null : problem;
  if (choices) return 'ambiguous';
  if (minor > most) return 'moreThanThereIs';
  if (minor < least) return least > 0 ? 'notAboveZero' : 'negative';
  return null;
}

/**
 * A form's schema in which some fields are typed amounts, which it turns into minor units.
 * @param {(values) => Object<string, { currency, least?, most?, optional? }>} amountsOf The rules
 *   for each such field. They get the form's values, since a currency can depend on another field.
 */
export const formWithAmounts = (schema, locale, amountsOf) =>
  schema
    .superRefine((values, context) => {
      for (const [field, rules] of Object.entries(amountsOf(values))) {
        const problem = amountProblem(values[field], { ...rules, locale });
        if (problem) context.addIssue({ code: 'custom', path: [field], message: `money.problems.${problem}` });
      }
    })
    .transform((values) => {
      const toMinor = ([field, { currency }]) => [field, parseAmount(values[field], { currency, locale }).minor ?? 0];
      return { ...values, ...Object.fromEntries(Object.entries(amountsOf(values)).map(toMinor)) };
    });

/** A phone's number pad has no minus, so a switch says that a balance is owed. */
export const signedBalance = ({ amount, isOwed }) => (isOwed ? 0 - Math.abs(amount) : amount);

export const amountForm = (locale, rules) => formWithAmounts(z.looseObject({}), locale, () => ({ amount: rules }));

export const accountForm = (locale) =>
  formWithAmounts(z.looseObject({ name }), locale, ({ currency }) => ({ amount: { currency, least: -Infinity } }));

export const billForm = (locale, catalogue) =>
  formWithAmounts(z.looseObject({ name, nextDue: picked }), locale, ({ accountId }) => ({
    amountMinor: { currency: catalogue.account(accountId).currency },
  }));

export const goalForm = (locale, currency) =>
  formWithAmounts(z.looseObject({ name }), locale, () => ({
    targetMinor: { currency },
    openingMinor: { currency, least: 0, optional: true },
  }));

const toRate = (text) => Number(/^(\d*[.,]?\d+) ?%?$/.exec(plainFigures(text).trim())?.[1].replace(',', '.'));
const aprPct = z.string().refine((text) => toRate(text) <= HIGHEST_APR, 'spending.debts.badRate');

export const debtForm = (locale, currency) =>
  formWithAmounts(z.looseObject({ name, aprPct }), locale, () => ({
    balanceMinor: { currency, least: 0 },
    minPaymentMinor: { currency, least: 0 },
  })).transform((values) => ({ ...values, aprPct: toRate(values.aprPct) }));

export const categoryForm = (others) =>
  z.looseObject({
    name: name.refine(
      (text) => !others.some((other) => nameKey(other.name) === nameKey(text)),
      'spending.categories.taken',
    ),
  });
