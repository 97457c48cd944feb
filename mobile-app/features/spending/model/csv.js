import Papa from 'papaparse';

import { typedAmount } from '../../../utils/money/index.js';

const COLUMNS = ['date', 'kind', 'merchant', 'category', 'account', 'amount', 'currency', 'to', 'received', 'notes'];
// Without it, Excel takes UTF-8 for an older encoding.
const BYTE_ORDER_MARK = '\ufeff';

// A spreadsheet that splits on semicolons or tabs starts a new cell in the middle of ours, quoted or not.
const FORMULA_START = /(?<=^|[;\t\r\n])(?=[\s"\p{Cc}\p{Cf}]*[=+\-@＝＋－＠])/gu;

const asText = (text) => (text ?? '').replace(FORMULA_START, "'");

/** Transactions for a spreadsheet. Amounts stay numbers, and no text can run as a formula. */
export function transactionsCsv(transactions, { catalogue, t }) {
  const data = transactions.map((each) => {
    const target = catalogue.account(each.toAccountId) ?? catalogue.goal(each.goalId);
    return [
      each.date,
      t(`spending.kinds.${each.kind}`),
      asText(each.merchant),
      asText(catalogue.category(each.categoryId)?.name),
      asText(catalogue.account(each.accountId)?.name),
      typedAmount(each.amountMinor, each),
      each.currency,
      asText(target?.name),
      target ? typedAmount(each.receivedMinor ?? -each.amountMinor, target) : '',
      asText(each.notes),
    ];
  });
  return BYTE_ORDER_MARK + Papa.unparse({ fields: COLUMNS.map((column) => t(`spending.csv.${column}`)), data });
}
