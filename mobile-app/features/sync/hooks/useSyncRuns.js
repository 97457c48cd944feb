import { useQuery } from '@tanstack/react-query';

import { useSyncLink } from './useSyncLink.js';

const RETRIES = 5;
const FIRST_RETRY_MS = 1000;
const POLL_MS = 60_000;
const POLL_WHEN_REFUSED_MS = 10 * 60_000;

const BACKOFF = {
  retry: (failures, error) => Boolean(error.isPassing) && failures < RETRIES,
  // With jitter, so that phones do not all return together when a server does.
  retryDelay: (failures) => FIRST_RETRY_MS * 2 ** failures * (1 + Math.random() / 2),
};

function pollInterval({ state: { error } }) {
  if (error?.reason === 'signedOut') return false;
  return error && !error.isPassing ? POLL_WHEN_REFUSED_MS : POLL_MS;
}

/** The two runs of sync as queries. The worker drives them; everyone else only watches. */
export function useSyncRuns({ drives = false } = {}) {
  const { keyOf, getClient } = useSyncLink();
  const runOf = (method) => ({
    ...BACKOFF,
    queryKey: keyOf(method),
    queryFn: ({ signal }) => getClient().then((client) => client[method](signal).then(() => null)),
    staleTime: 0,
    enabled: false,
  });
  return {
    records: useQuery({ ...runOf('syncRecords'), enabled: drives, refetchInterval: pollInterval }),
    files: useQuery(runOf('syncFiles')),
  };
}
