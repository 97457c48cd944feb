import { z } from 'zod';

import { typedAmount } from '../../../utils/money/index.js';
import { tidyName } from '../../../utils/names.js';
import { formWithAmounts, picked } from './forms.js';

/** Transfers and corrections have neither a merchant nor a category. */
export const hasMerchant = ({ kind }) => kind !== 'transfer' && kind !== 'correction';

export const isBetweenAccounts = ({ kind, goalId }) => kind === 'transfer' && !goalId;

/** The currency that a transfer arrives in, where that is not the one it left in. */
export function arrivalCurrency(values, catalogue) {
  const currency = isBetweenAccounts(values) && catalogue.account(values.toAccountId)?.currency;
  return currency && currency !== catalogue.account(values.accountId).currency ? currency : null;
}

export function transactionForm(locale, catalogue) {
  const goesSomewhere = (values) =>
    !isBetweenAccounts(values) || (values.toAccountId && values.toAccountId !== values.accountId);
  const schema = z
    .looseObject({ date: picked })
    .refine(goesSomewhere, { path: ['toAccountId'], error: 'spending.editor.pickAnotherAccount' });

  return formWithAmounts(schema, locale, (values) => {
    const arrivesIn = arrivalCurrency(values, catalogue);
    return {
      amount: { currency: catalogue.account(values.accountId).currency },
      ...(arrivesIn && { received: { currency: arrivesIn } }),
    };
  });
}

const REPEATED = ['kind', 'amountMinor', 'currency', 'merchant', 'categoryId', 'accountId', 'toAccountId'];

/** The beginnings of a transaction like this one, for today. */
export const draftLike = (transaction) => Object.fromEntries(REPEATED.map((field) => [field, transaction[field]]));

/** Where a transfer must go when there is just one other account in its currency. */
function onlyOther(account, catalogue) {
  const others = catalogue.accountsIn(account.currency).filter(({ id }) => id !== account.id);
  return others.length === 1 ? others[0].id : null;
}

/** What the editor starts with, for a stored transaction or the beginnings of a new one. */
export function transactionValues(start, { catalogue, locale, today }) {
  const account =
    catalogue.account(start.accountId) ?? catalogue.accountsIn(start.currency)[0] ?? catalogue.accounts[0];
  const typed = (minor, currency) => (minor ? typedAmount(Math.abs(minor), { currency, locale }) : '');
  return {
    kind: start.kind ?? 'spend',
    // An amount that was detected in euros must not turn into dollars unseen.
    amount: start.currency === account.currency ? typed(start.amountMinor, account.currency) : '',
    received: typed(start.receivedMinor, catalogue.account(start.toAccountId)?.currency),
    merchant: start.merchant ?? '',
    categoryId: catalogue.category(start.categoryId)?.id ?? null,
    accountId: account.id,
    toAccountId: start.toAccountId ?? onlyOther(account, catalogue),
    goalId: start.goalId ?? null,
    date: start.date ?? today,
    notes: start.notes ?? '',
    source: start.source ?? 'manual',
    receipt: start.receiptMediaId ?? null,
  };
}

/** A record's fields from the checked form. A correction, or a goal's transfer, keeps the direction it had. */
export function transactionFields({ amount, received, receipt, ...values }, { catalogue, start }) {
  const keepsDirection = values.kind === 'correction' || values.goalId;
  const isIncoming = keepsDirection ? start.amountMinor > 0 : values.kind === 'income' || values.kind === 'refund';
  return {
    ...values,
    status: 'confirmed',
    amountMinor: isIncoming ? amount : -amount,
    currency: catalogue.account(values.accountId).currency,
    merchant: hasMerchant(values) ? tidyName(values.merchant) : '',
    categoryId: hasMerchant(values) ? values.categoryId : null,
    toAccountId: isBetweenAccounts(values) ? values.toAccountId : null,
    receivedMinor: arrivalCurrency(values, catalogue) ? received : null,
    notes: values.notes.trim(),
    receiptMediaId: receipt?.id ?? receipt,
  };
}
