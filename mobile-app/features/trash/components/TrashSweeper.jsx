import { useEffect } from 'react';

import { useContributions, useDevice, useToday, useVault } from '../../../hooks/index.js';
import { eraseExpired } from '../services/index.js';

/** Erases what has waited its 30 days, at launch and as each day begins. A failure waits for the next. */
export function TrashSweeper() {
  const vault = useVault();
  const kinds = useContributions('trash');
  const { clock } = useDevice();
  const today = useToday();
  useEffect(() => {
    eraseExpired(vault, kinds, clock.now()).catch(() => {});
  }, [vault, kinds, clock, today]);
  return null;
}
