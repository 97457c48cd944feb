import { DefaultTheme, NavigationContainer, StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { useMemo } from 'react';

import { Overlays } from '../components/sheets/Overlays.jsx';
import { SettingsProvider } from '../context/SettingsProvider.jsx';
import { VaultProvider } from '../context/VaultProvider.jsx';
import { QuickAddProvider } from '../features/planner/index.js';
import { useContributions, useLook } from '../hooks/index.js';
import { DrawerNavigator } from './navigators/DrawerNavigator.jsx';
import { useReadAhead } from './useReadAhead.js';

/** The app itself, once there is an open vault. A `firstScreen` opens over the Planner. */
export function OpenApp({ vault, firstScreen }) {
  const navigation = useNavigationContainerRef();
  const { colors, scheme } = useLook();
  const background = useContributions('background');
  useReadAhead(vault);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, scheme],
  );
  return (
    <VaultProvider vault={vault}>
      <SettingsProvider>
        <NavigationContainer
          ref={navigation}
          onReady={() => firstScreen && navigation.dispatch(StackActions.push(firstScreen))}
          theme={theme}
          documentTitle={{ enabled: false }}
        >
          <Overlays>
            <QuickAddProvider>
              <DrawerNavigator />
              {background.map((Worker, index) => (
                <Worker key={index} />
              ))}
            </QuickAddProvider>
          </Overlays>
        </NavigationContainer>
      </SettingsProvider>
    </VaultProvider>
  );
}
