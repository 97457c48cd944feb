import { loadBooks } from './books.js';
import { loadTransactions } from './listing.js';
import { enteredAt } from './transactions.js';

export async function loadGoal(vault, goalId, today) {
  const [{ goals }, listing] = await Promise.all([loadBooks(vault, today), loadTransactions(vault, { goalId })]);
  return { ...listing, goal: goals.find(({ id }) => id === goalId) ?? null };
}

/**
 * Moves money from an account into a goal, or with a negative amount, back. It leaves the balance
 * as it reaches the goal, which is why saving never raises safe-to-spend.
 */
export const contribute = (vault, goal, { accountId, amountMinor, now }) =>
  vault.write((write) =>
    write.save('transaction', {
      ...enteredAt(now),
      kind: 'transfer',
      amountMinor: -amountMinor,
      currency: goal.currency,
      accountId,
      goalId: goal.id,
    }),
  );
