import { useToday, useVaultQuery } from '../../../hooks/index.js';
import { loadBooks, loadCatalogue } from '../services/index.js';

export const useCatalogue = () => useVaultQuery(['spending', 'catalogue'], loadCatalogue);

/** Balances, goals and bills as they stand today. */
export function useBooks() {
  const today = useToday();
  return useVaultQuery(['spending', 'books', today], (vault) => loadBooks(vault, today));
}
