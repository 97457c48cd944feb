import { useEffect } from 'react';

// Long enough for the first screen to have loaded.
const WAIT_MS = 1500;

async function openSummaries(vault) {
  for (const type of vault.recordTypes) {
    for (const name of Object.keys(type.summaries)) await vault.summary(type.name, name);
  }
}

/** Opens the figures over all history one by one after launch, so that years of them never delay a tab. */
export function useWarmSummaries(vault) {
  useEffect(() => {
    // The screen that needs one tries again, and tells of a failure.
    const timer = setTimeout(() => openSummaries(vault).catch(() => {}), WAIT_MS);
    return () => clearTimeout(timer);
  }, [vault]);
}
