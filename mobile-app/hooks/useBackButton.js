import { useEffect } from 'react';

import { useDevice } from '../context/DeviceProvider.jsx';
import { usePresenceWatch } from '../context/PresenceProvider.jsx';
import { useLatest } from './useLatest.js';

/** Takes Android's back button while `active` and on screen. */
export function useBackButton(active, onPress) {
  const { backButton } = useDevice();
  const { isOnScreen } = usePresenceWatch();
  const press = useLatest(onPress);
  useEffect(() => {
    if (!active) return undefined;
    return backButton.subscribe(() => {
      if (!isOnScreen()) return false;
      press();
      return true;
    });
  }, [active, backButton, isOnScreen, press]);
}
