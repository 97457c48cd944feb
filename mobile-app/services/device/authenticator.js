import { authenticateAsync } from 'expo-local-authentication';
import { Platform } from 'react-native';

import { whileAway } from './excursions.js';

// Only this reply may open the lock unchecked. On iOS, "not_enrolled" is a phone with a passcode but no face.
const NO_PASSCODE = Platform.select({ ios: 'passcode_not_set', android: 'not_enrolled' });
// The last is iOS's "not interactive": the app left the front before the prompt could show.
const CANCELLED = /^((user|app|system)_cancel|user_fallback|timeout|unknown: -1004)/;

async function authenticate(promptMessage) {
  // Android would otherwise want a tap after it has recognised a face.
  const options = { promptMessage, disableDeviceFallback: false, requireConfirmation: false };
  const { success, error } = await whileAway(() => authenticateAsync(options));
  if (success) return 'passed';
  if (error === NO_PASSCODE) return 'unprotected';
  return CANCELLED.test(error) ? 'cancelled' : 'failed';
}

/**
 * Biometrics, with the phone's passcode as fallback. "unprotected" is a phone with neither.
 * @typedef {{ ask: (reason: string) => Promise<'passed' | 'failed' | 'cancelled' | 'unprotected'> }} Authenticator
 */
export const authenticator = {
  // Android rejects when the app has no window to show the prompt in. Nobody failed a check then.
  ask: (reason) => authenticate(reason).catch(() => 'cancelled'),
};
