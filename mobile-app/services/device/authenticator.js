import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { whileAway } from './excursions.js';

const CANCELS = ['user_cancel', 'app_cancel', 'system_cancel', 'user_fallback', 'timeout'];

async function authenticate(promptMessage) {
  // Asked first, since "not_enrolled" can also mean a phone with a passcode but no fingerprint.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unprotected';
  const { success, error } = await whileAway(() => authenticateAsync({ promptMessage, disableDeviceFallback: false }));
  if (success) return 'passed';
  if (error === 'passcode_not_set') return 'unprotected';
  return CANCELS.includes(error) ? 'cancelled' : 'failed';
}

/**
 * Biometrics, with the phone's passcode as fallback. "unprotected" is a phone with neither.
 * @typedef {{ ask: (reason: string) => Promise<'passed' | 'failed' | 'cancelled' | 'unprotected'> }} Authenticator
 */
export const authenticator = {
  // Android rejects when the app has no window to show the prompt in. Nobody failed a check then.
  ask: (reason) => authenticate(reason).catch(() => 'cancelled'),
};
