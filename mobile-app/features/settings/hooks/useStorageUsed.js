import { useDevice, useVaultQuery } from '../../../hooks/index.js';
import { loadStorageUsed } from '../services/index.js';

export function useStorageUsed() {
  const { database } = useDevice();
  return useVaultQuery(['settings', 'storage'], (vault) => loadStorageUsed(vault, database), { staleTime: 0 });
}
