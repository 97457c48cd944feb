import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useId } from 'react';

import { usePresenceWatch } from '../context/PresenceProvider.jsx';
import { useTrackedLoader, useVault } from '../context/VaultProvider.jsx';
import { useLatest } from './useLatest.js';

/**
 * Reads from the vault, and again whenever a record type that `load(vault)` touched is written.
 * A covered screen waits until it shows. `key` holds everything that `load` depends on, and
 * `options` are react-query's.
 */
export function useVaultQuery(key, load, { enabled = true, ...options } = {}) {
  const loadTracked = useTrackedLoader();
  const client = useQueryClient();
  const { isOnScreen, onShow } = usePresenceWatch();
  const query = { queryKey: key, queryFn: () => loadTracked(key, load), ...options };
  // A failure reaches the screen through the query's own state.
  const loadIfStale = useLatest(() => enabled && client.query(query).catch(() => {}));
  useEffect(() => onShow(loadIfStale), [onShow, loadIfStale]);
  return useQuery({ ...query, enabled: () => enabled && isOnScreen() });
}

/** Reads once, as the component mounts. For editors, whose text must not move under the writer. */
export function useVaultSnapshot(load) {
  const vault = useVault();
  return useQuery({ queryKey: ['snapshot', useId()], queryFn: () => load(vault), gcTime: 0 });
}
