import Constants from 'expo-constants';
import { getNetworkStateAsync } from 'expo-network';
import { lazy } from 'react';
import { Platform } from 'react-native';

/**
 * The platform's map view. It shows places only: no search, geocoding or directions.
 * @typedef {object} PlatformMap
 * @property {() => Promise<boolean>} hasTiles When false, the app draws its own outlines.
 * @property {MapSurface} [TileSurface]
 *
 * @callback MapSurface A component.
 * @param {{ camera, size, markers: { key, lat, lng, element, label, onPress }[], still, scheme, onCameraChange }} props
 */
export const map = {
  async hasTiles() {
    // Google's map view crashes without a key.
    if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapsKey) return false;
    const { isConnected, isInternetReachable } = await getNetworkStateAsync().catch(() => ({}));
    return Boolean(isConnected && isInternetReachable);
  },
  TileSurface: lazy(() => import('./TileSurface.jsx')),
};
