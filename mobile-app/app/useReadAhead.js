import { useEffect } from 'react';

import { loadListed } from '../features/planner/services/index.js';
import { useDevice } from '../hooks/index.js';
import { localDay } from '../utils/dates/index.js';

// Long enough for the first screen to have loaded.
const WAIT_MS = 1500;

// The screen that needs the data tries again, and tells of a failure.
const ignore = () => {};

async function openSummaries(vault) {
  for (const type of vault.recordTypes) {
    for (const name of Object.keys(type.summaries)) await vault.summary(type.name, name);
  }
}

/** Opens the planner's items while its screen is being built, and later the figures over all history, one by one. */
export function useReadAhead(vault) {
  const { clock } = useDevice();
  useEffect(() => {
    loadListed(vault, localDay(clock.now())).catch(ignore);
    const timer = setTimeout(() => openSummaries(vault).catch(ignore), WAIT_MS);
    return () => clearTimeout(timer);
  }, [vault, clock]);
}
