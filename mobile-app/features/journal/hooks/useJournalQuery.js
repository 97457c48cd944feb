import { keepPreviousData } from '@tanstack/react-query';

import { useVaultQuery } from '../../../hooks/index.js';

import { findRows } from '../services/index.js';

// Every letter of a search is a query of its own, so old ones are not kept for long.
const KEPT_MS = 20_000;

/** A query whose last answer stays on show while the next loads, so that a list never blinks or loses its place. */
export const useJournalQuery = (key, load, options) =>
  useVaultQuery(['journal', ...key], load, {
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: KEPT_MS,
    ...options,
  });

export const useRowsQuery = (filters, options) =>
  useJournalQuery(['rows', filters], (vault) => findRows(vault, filters), options);
