import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

import { haptics } from '../../../mobile-app/services/device/haptics.js';
import { links } from '../../../mobile-app/services/device/links.js';
import { wakeLock } from '../../../mobile-app/services/device/wakeLock.js';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-haptics', () => {
  const refusing = () => jest.fn(() => Promise.reject(new Error('No haptic engine')));
  return {
    ...jest.requireActual('expo-haptics/src/Haptics.types'),
    impactAsync: refusing(),
    selectionAsync: refusing(),
    notificationAsync: refusing(),
    performAndroidHapticsAsync: refusing(),
  };
});

describe('the wake lock', () => {
  it('keeps the screen on until the last of its holders lets go, however often another does', () => {
    const tags = new Set();
    activateKeepAwakeAsync.mockImplementation(async (tag) => tags.add(tag));
    deactivateKeepAwake.mockImplementation(async (tag) => tags.delete(tag));
    const [endBackup, endMemo] = [wakeLock.hold(), wakeLock.hold()];
    endBackup();
    endBackup();
    expect(tags.size).toBe(1);
    endMemo();
    expect(tags.size).toBe(0);
  });

  it('lets the work go on while the app has no window', () => {
    for (const call of [activateKeepAwakeAsync, deactivateKeepAwake]) call.mockRejectedValue(new Error('No activity'));
    expect(wakeLock.hold()()).toBeUndefined();
  });
});

it.each([
  [29, 'virtual-key'],
  [30, 'confirm'],
])('haptics use the touch feedback that Android %i has, and never its motor', (version, success) => {
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  for (const feel of Object.values(haptics)) feel();
  const isAndroid = Platform.OS === 'android';
  expect(Haptics.performAndroidHapticsAsync.mock.calls.flat()).toEqual(
    isAndroid ? ['virtual-key', 'clock-tick', success] : [],
  );
  expect(Haptics.impactAsync.mock.calls).toEqual(isAndroid ? [] : [['light']]);
});

it('the link that launched the app is heard once, and later ones as they come', () => {
  getLinkingURL.mockReturnValue('morrowleaf://first');
  clearInitialURL.mockImplementation(() => getLinkingURL.mockReturnValue(null));
  addEventListener.mockReturnValue({ remove() {} });
  const listener = jest.fn();
  links.onOpen(listener)();
  links.onOpen(listener);
  addEventListener.mock.lastCall[1]({ url: 'morrowleaf://second' });
  expect(listener.mock.calls.flat()).toEqual(['morrowleaf://first', 'morrowleaf://second']);
});
