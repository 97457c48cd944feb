import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { excursions } from '../../../mobile-app/services/device/excursions.js';
import { permissions } from '../../../mobile-app/services/device/permissions.js';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: true, canAskAgain: true, status: 'denied' }, 'denied'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads %j as %s', async (reply, status) => {
  getCameraPermissionsAsync.mockResolvedValue(reply);
  expect(await permissions.status('camera')).toBe(status);
});

it('counts the system’s question as our own excursion on Android, where it sends the app to the background', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const asking = permissions.request('camera');
  expect(excursions.isUnderWay()).toBe(Platform.OS === 'android');
  expect(await asking).toBe('granted');
  expect(excursions.isUnderWay()).toBe(false);
});
