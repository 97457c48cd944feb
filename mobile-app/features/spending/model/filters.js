import { nameKey } from '../../../utils/names.js';
import { isConfirmed, isSpending } from './ledger.js';

/** Stands for the category of spending that has none, or whose category was deleted. */
export const UNCATEGORISED = 'none';

/**
 * Each part is optional.
 * @typedef {object} TransactionFilter
 * @property {string} query
 * @property {string} kind
 * @property {string} categoryId
 * @property {string} accountId
 * @property {string} goalId
 * @property {string} merchant
 * @property {{ from: string, to: string }} period Months, both included.
 */

export const categoryKeyOf = ({ categoryId }, catalogue) => catalogue.category(categoryId)?.id ?? UNCATEGORISED;

/** Tests everything but the query and the period, which decide what is loaded. */
export function passesFilter(transaction, { kind, categoryId, accountId, goalId, merchant }, catalogue) {
  const wantsSpending = categoryId === UNCATEGORISED || Boolean(merchant);
  return (
    isConfirmed(transaction) &&
    (!wantsSpending || isSpending(transaction)) &&
    (!kind || transaction.kind === kind) &&
    (!categoryId || categoryKeyOf(transaction, catalogue) === categoryId) &&
    (!accountId || transaction.accountId === accountId || transaction.toAccountId === accountId) &&
    (!goalId || transaction.goalId === goalId) &&
    (!merchant || nameKey(transaction.merchant) === nameKey(merchant))
  );
}
