import { useEffect } from 'react';

import { useDevice } from '../context/DeviceProvider.jsx';
import { useLatest } from './useLatest.js';

/** Calls `listener` with "active", "inactive" or "background" as the app comes and goes. */
export function useAppState(listener) {
  const { appState } = useDevice();
  const hear = useLatest(listener);
  useEffect(() => appState.subscribe(hear), [appState, hear]);
}
