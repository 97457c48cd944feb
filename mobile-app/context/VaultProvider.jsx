import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo } from 'react';

import { trackingReads } from '../services/vault/readTracker.js';

const Vault = createContext(null);

const overlap = (first, second) => [...first].some((type) => second.has(type));

/** Reloads a query whenever a record type that it read is written, so no screen lists its own. */
function connectQueries(vault) {
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
  const typesRead = new WeakMap();
  const reload = (predicate) => client.invalidateQueries({ predicate }, { cancelRefetch: false });

  async function loadTracked(queryKey, load) {
    const query = client.getQueryCache().find({ queryKey });
    const read = new Set();
    const written = new Set();
    typesRead.set(query, read);
    const stopListening = vault.subscribe(({ types }) => types.forEach((type) => written.add(type)));
    try {
      return await load(trackingReads(vault, read));
    } finally {
      // A load under way is not restarted, so one that a write overtook runs again once it settles.
      setTimeout(() => {
        stopListening();
        if (overlap(written, read)) reload((other) => other === query);
      });
    }
  }

  const listen = () =>
    vault.subscribe(({ types }) => reload((query) => typesRead.has(query) && overlap(types, typesRead.get(query))));

  return { vault, client, loadTracked, listen };
}

export function VaultProvider({ vault, children }) {
  const connection = useMemo(() => connectQueries(vault), [vault]);
  useEffect(() => connection.listen(), [connection]);
  return (
    <QueryClientProvider client={connection.client}>
      <Vault value={connection}>{children}</Vault>
    </QueryClientProvider>
  );
}

export const useVault = () => useContext(Vault).vault;

export const useTrackedLoader = () => useContext(Vault).loadTracked;
