import { useEffect } from 'react';

import { useDevice, useVault } from '../../../hooks/index.js';
import { noteStoreAnswer } from '../services/index.js';

/** Learns of approvals and refunds, whether they happen while the app is open or closed. */
export function PurchaseWatcher() {
  const { appState, billing } = useDevice();
  const vault = useVault();
  useEffect(() => {
    // If the answer cannot be stored now, the next return to the app asks again.
    const check = () =>
      billing
        .status()
        .then((answer) => noteStoreAnswer(vault, answer))
        .catch(() => {});
    check();
    const stops = [billing.subscribe(check), appState.subscribe((state) => state === 'active' && check())];
    return () => stops.forEach((stop) => stop());
  }, [appState, billing, vault]);
  return null;
}
