import { addMonths } from '../../../utils/dates/index.js';
import { budgetLines } from '../model/index.js';
import { loadBreakdowns } from './reports.js';

const MONTHS_OF_HISTORY = 6;

/** A month's budgets, with the spending of the months up to it. */
export async function loadBudgets(vault, month, today) {
  const [budgets, { catalogue, months }] = await Promise.all([
    vault.list('budget'),
    loadBreakdowns(vault, { from: addMonths(month, 1 - MONTHS_OF_HISTORY), to: month }, today),
  ]);
  return { catalogue, months, ...budgetLines({ budgets, catalogue, month, rows: months.at(-1).rows }) };
}

/** Sets a category's limit from a month onwards. Earlier months keep theirs, and 0 ends the budget. */
export const setBudget = (vault, fields) =>
  vault.write(async (write) => {
    const isReplaced = ({ categoryId, currency, fromMonth }) =>
      categoryId === fields.categoryId && currency === fields.currency && fromMonth >= fields.fromMonth;
    for (const { id } of (await write.list('budget')).filter(isReplaced)) await write.remove('budget', id);
    await write.save('budget', fields);
  });

/** Its budgets go with it, and its transactions show as uncategorised. */
export const deleteCategory = (vault, id) =>
  vault.write(async (write) => {
    const own = (await write.list('budget')).filter(({ categoryId }) => categoryId === id);
    for (const budget of own) await write.remove('budget', budget.id);
    await write.remove('category', id);
  });
