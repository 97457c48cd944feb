import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { bankNotifications } from '../../../mobile-app/services/device/bankNotifications.js';
import { excursions } from '../../../mobile-app/services/device/excursions.js';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

it('does nothing, quietly, where there is no listener', async () => {
  requireOptionalNativeModule.mockReturnValue(null);
  expect(bankNotifications.isSupported()).toBe(false);
  expect(await bankNotifications.hasAccess()).toBe(false);
  expect(await bankNotifications.waiting()).toEqual([]);
  await bankNotifications.clear();
  bankNotifications.subscribe(jest.fn())();
});

it('reads the queue, and stops listening when asked', async () => {
  const remove = jest.fn();
  const native = { waiting: async () => ['{"id":"1","text":"$4.75"}'], addListener: jest.fn(() => ({ remove })) };
  requireOptionalNativeModule.mockReturnValue(native);
  expect(await bankNotifications.waiting()).toEqual([{ id: '1', text: '$4.75' }]);

  const listener = jest.fn();
  bankNotifications.subscribe(listener)();
  expect(native.addListener).toHaveBeenCalledWith('onQueued', listener);
  expect(remove).toHaveBeenCalled();
});

it('counts the trip to Android’s settings as our own excursion', async () => {
  requireOptionalNativeModule.mockReturnValue({ openAccessSettings: async () => excursions.isUnderWay() });
  expect(await bankNotifications.openAccessSettings()).toBe(Platform.OS === 'android');
});
