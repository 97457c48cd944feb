import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import { whileAway } from './excursions.js';

const PERMISSIONS = {
  camera: { read: getCameraPermissionsAsync, ask: requestCameraPermissionsAsync },
  microphone: { read: getRecordingPermissionsAsync, ask: requestRecordingPermissionsAsync },
  location: { read: getForegroundPermissionsAsync, ask: requestForegroundPermissionsAsync },
  notifications: {
    read: getPermissionsAsync,
    ask: () => requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  },
};

function statusOf({ status, granted, canAskAgain }) {
  // Android can hold the permission to notify and still have the app's notifications turned off.
  if (granted) return status === 'denied' ? 'denied' : 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/**
 * For "camera", "microphone", "location" and "notifications".
 * @typedef {object} Permissions
 * @property {(name: string) => Promise<'granted' | 'denied' | 'undetermined'>} status
 * @property {(name: string) => Promise<'granted' | 'denied'>} request
 * @property {() => Promise} openSettings
 */
export const permissions = {
  status: async (name) => statusOf(await PERMISSIONS[name].read()),
  request: async (name) => (statusOf(await whileAway(PERMISSIONS[name].ask)) === 'granted' ? 'granted' : 'denied'),
  openSettings: () => openSettings(),
};
