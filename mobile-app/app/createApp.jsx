import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Trouble } from '../components/index.js';
import { Overlays } from '../components/sheets/Overlays.jsx';
import { fontFiles } from '../constants/fontFiles.js';
import { ClockProvider } from '../context/ClockProvider.jsx';
import { DeviceProvider } from '../context/DeviceProvider.jsx';
import { FeaturesProvider } from '../context/FeaturesProvider.jsx';
import { FrameProvider } from '../context/FrameProvider.jsx';
import { LookProvider, useLook } from '../context/LookProvider.jsx';
import { PreferencesProvider } from '../context/PreferencesProvider.jsx';
import { DamagedFileScreen } from '../features/onboarding/index.js';
import { createTranslator } from '../i18n/index.js';
import { isDamagedDatabase } from '../utils/errors.js';
import { features } from './features.js';
import { Launch } from './Launch.jsx';

/** Builds the app on a set of device services: see `services/device/index.js`. */
export function createApp(device) {
  const i18n = createTranslator(device.locale.tag);
  return function Morrowleaf() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <I18nextProvider i18n={i18n}>
            <DeviceProvider device={device}>
              <FeaturesProvider features={features}>
                <PreferencesProvider>
                  <LookProvider>
                    <ClockProvider>
                      <Surface />
                    </ClockProvider>
                  </LookProvider>
                </PreferencesProvider>
              </FeaturesProvider>
            </DeviceProvider>
          </I18nextProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

function Surface() {
  const { scheme } = useLook();
  const [hasFonts, fontError] = useFonts(fontFiles);
  return (
    <FrameProvider>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary FallbackComponent={AppTrouble}>{(hasFonts || fontError) && <Launch />}</ErrorBoundary>
    </FrameProvider>
  );
}

function AppTrouble({ error, resetErrorBoundary }) {
  if (!isDamagedDatabase(error)) return <Trouble error={error} onRetry={resetErrorBoundary} />;
  return (
    <Overlays>
      <DamagedFileScreen onRestart={resetErrorBoundary} />
    </Overlays>
  );
}
