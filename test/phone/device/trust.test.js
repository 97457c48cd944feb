import { requireNativeModule } from 'expo';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import * as screenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createTranslator } from '../../../mobile-app/i18n/index.js';
import { ads } from '../../../mobile-app/services/device/ads.js';
import { authenticator } from '../../../mobile-app/services/device/authenticator.js';
import { billing } from '../../../mobile-app/services/device/billing.js';
import { screenPrivacy } from '../../../mobile-app/services/device/screenPrivacy.js';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0 },
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

it.each([
  [3, { success: true }, 'passed'],
  [3, { error: 'user_cancel' }, 'cancelled'],
  [3, { error: 'lockout' }, 'failed'],
  [1, { error: 'not_enrolled' }, 'failed'],
  [0, { error: 'not_enrolled' }, 'unprotected'],
  [1, { error: 'passcode_not_set' }, 'unprotected'],
])('at security level %i, reads %j as %s', async (level, result, outcome) => {
  getEnrolledLevelAsync.mockResolvedValue(level);
  authenticateAsync.mockResolvedValue(result);
  expect(await authenticator.ask('Unlock')).toBe(outcome);
});

it('hides the app in the switcher by the one means that this platform has', () => {
  screenPrivacy.set(true);
  expect(screenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(Number(Platform.OS === 'ios'));
  expect(screenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(Number(Platform.OS === 'android'));
});

it('passes on the store’s answer, and never reads a broken store as a refund', async () => {
  requireNativeModule.mockReturnValue({
    purchase: async () => 'pending',
    status: () => Promise.reject(new Error()),
    price: () => Promise.reject(new Error()),
  });
  expect([await billing.purchasePremium(), await billing.status(), await billing.price()]).toEqual([
    'pending',
    'failed',
    null,
  ]);
});

it.each(['planner', 'journal', 'notes', 'spending', 'pdfs'])('has words for each ad card on %s', (list) => {
  const i18n = createTranslator();
  const cards = ['2027-03-10', '2027-03-11', '2027-03-12'].map((day) => ads.cardFor(list, day));
  expect(cards.filter(({ titleKey, messageKey }) => i18n.exists(titleKey) && i18n.exists(messageKey))).toHaveLength(3);
});
