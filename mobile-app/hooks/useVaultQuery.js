import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { useIsOnScreen } from '../context/PresenceProvider.jsx';
import { useTrackedLoader, useVault } from '../context/VaultProvider.jsx';

/**
 * Reads from the vault, and again whenever a record type that `load(vault)` touched is written.
 * A covered screen waits until it shows. `key` holds everything that `load` depends on, and
 * `options` are react-query's.
 */
export function useVaultQuery(key, load, { enabled = true, ...options } = {}) {
  const loadTracked = useTrackedLoader();
  return useQuery({
    queryKey: key,
    queryFn: () => loadTracked(key, load),
    enabled: useIsOnScreen() && enabled,
    ...options,
  });
}

/** Reads once, as the component mounts. For editors, whose text must not move under the writer. */
export function useVaultSnapshot(load) {
  const vault = useVault();
  return useQuery({ queryKey: ['snapshot', useId()], queryFn: () => load(vault), gcTime: 0 });
}
