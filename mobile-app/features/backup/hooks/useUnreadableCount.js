import { useSyncExternalStore } from 'react';

import { useVault } from '../../../hooks/index.js';

/** How many records have failed to open since launch, and are not yet repaired. */
export function useUnreadableCount() {
  const { damage } = useVault();
  return useSyncExternalStore(damage.subscribe, damage.records).length;
}
