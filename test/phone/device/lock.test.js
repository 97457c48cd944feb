import { requireNativeModule } from 'expo-modules-core';
import { authenticateAsync } from 'expo-local-authentication';
import { Platform } from 'react-native';

import { authenticator } from '../../../mobile-app/services/device/authenticator.js';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

const onlyOn = (platform, outcome) => (Platform.OS === platform ? outcome : 'failed');

it.each([
  [{ success: true }, 'passed'],
  [{ error: 'user_cancel' }, 'cancelled'],
  [{ error: 'unknown: -1004, User interaction is required.' }, 'cancelled'],
  [{ error: 'lockout' }, 'failed'],
  [{ error: 'not_available' }, 'failed'],
  [{ error: 'not_enrolled' }, onlyOn('android', 'unprotected')],
  [{ error: 'passcode_not_set' }, onlyOn('ios', 'unprotected')],
])('reads %j as %s', async (result, outcome) => {
  authenticateAsync.mockResolvedValue(result);
  expect(await authenticator.ask('Unlock')).toBe(outcome);
});

it('counts a prompt that could not show against nobody', async () => {
  authenticateAsync.mockRejectedValue(new Error('The current activity is no longer available'));
  expect(await authenticator.ask('Unlock')).toBe('cancelled');
});

it('hides the app in the switcher, also in a new window, until it is told not to', async () => {
  let isHidden = false;
  const [hide, show] = [async () => void (isHidden = true), async () => void (isHidden = false)];
  const native = Platform.select({
    ios: { enableAppSwitcherProtection: hide, disableAppSwitcherProtection: show },
    android: { preventScreenCapture: hide, allowScreenCapture: show },
  });
  const findInPreset = requireNativeModule;
  jest.requireMock('expo-modules-core').requireNativeModule = (name) =>
    name === 'ExpoScreenCapture' ? native : findInPreset(name);
  const { screenPrivacy } = await import('../../../mobile-app/services/device/screenPrivacy.js');

  await screenPrivacy.set(true);
  isHidden = false;
  await screenPrivacy.set(true);
  expect(isHidden).toBe(true);
  await screenPrivacy.set(false);
  expect(isHidden).toBe(false);
});
