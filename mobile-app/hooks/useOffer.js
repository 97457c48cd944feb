import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';

import { useSnackbar } from '../context/SnackbarProvider.jsx';
import { useLatest } from './useLatest.js';
import { useScreens } from './useScreens.js';

/** `offer({ message, icon?, isError?, label, screen })` shows a passing message with a way to a screen, unless that is in front. */
export function useOffer() {
  const container = useContext(NavigationContainerRefContext);
  const show = useSnackbar();
  const screens = useScreens();
  return useLatest(({ label, screen, ...snack }) => {
    if (container.getCurrentRoute()?.name !== screen)
      show({ ...snack, action: { label, onPress: () => screens.open(screen) } });
  });
}
