import { useEffect } from 'react';

import { useDevice } from '../context/DeviceProvider.jsx';
import { useLatest } from './useLatest.js';

/** Takes Android's back button while `active`. */
export function useBackButton(active, onPress) {
  const { backButton } = useDevice();
  const press = useLatest(onPress);
  useEffect(() => {
    if (!active) return undefined;
    return backButton.subscribe(() => {
      press();
      return true;
    });
  }, [active, backButton, press]);
}
