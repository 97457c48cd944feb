import { keepPreviousData } from '@tanstack/react-query';

import { useToday, useVaultQuery } from '../../../hooks/index.js';
import { loadReport } from '../services/index.js';

export function useReport(period) {
  const today = useToday();
  return useVaultQuery(['spending', 'report', period, today], (vault) => loadReport(vault, period, today), {
    placeholderData: keepPreviousData,
  });
}
