import { useEffect, useRef } from 'react';

import { useDevice } from '../context/DeviceProvider.jsx';
import { useVault } from '../context/VaultProvider.jsx';
import { startUpkeep } from '../services/upkeep.js';
import { useLatest } from './useLatest.js';

/** Runs `work(vault, signal)` behind the scenes: on opening, when what it read is written, and when `key` changes. */
export function useUpkeep(key, work) {
  const vault = useVault();
  const { appState } = useDevice();
  const latestWork = useLatest(work);
  const upkeep = useRef(null);
  const keyText = JSON.stringify(key);

  useEffect(() => {
    upkeep.current = startUpkeep({ vault, appState, work: latestWork, onError: console.error });
    return upkeep.current.stop;
  }, [vault, appState, latestWork]);

  useEffect(() => upkeep.current.runSoon(), [keyText, vault]);
}
