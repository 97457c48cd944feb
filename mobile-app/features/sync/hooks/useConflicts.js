import { useVaultQuery } from '../../../hooks/index.js';
import { listConflicts } from '../services/conflicts.js';

export const useConflicts = () => useVaultQuery(['sync', 'conflicts'], listConflicts);
