import { fireEvent, render, screen } from '@testing-library/react-native';
import { getCurrentPositionAsync } from 'expo-location';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { location } from '../../../mobile-app/services/device/location.js';
import { map } from '../../../mobile-app/services/device/map.js';
import TileSurface from '../../../mobile-app/services/device/TileSurface.jsx';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

it('uses tiles only online, and on Android only with a maps key', async () => {
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: true, isInternetReachable: true });
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false, isInternetReachable: false });
  expect([await map.hasTiles(), await map.hasTiles()]).toEqual([Platform.OS === 'ios', false]);
});

it('reads back its own camera from a region that crosses the date line', () => {
  const onCameraChange = jest.fn();
  render(
    <TileSurface
      camera={{ lat: -17, lng: 179, zoom: 5 }}
      size={{ width: 358, height: 500 }}
      markers={[]}
      onCameraChange={onCameraChange}
    />,
  );
  const region = screen.root.props.initialRegion;
  fireEvent(screen.root, 'regionChangeComplete', { ...region, longitudeDelta: region.longitudeDelta - 360 });
  expect(onCameraChange).toHaveBeenCalledWith({ lat: -17, lng: 179, zoom: expect.closeTo(5) });
});

it('gives the phone’s position, or null when location is off', async () => {
  getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude: 0, longitude: 9 } });
  getCurrentPositionAsync.mockRejectedValueOnce(new Error('Location services are disabled'));
  expect([await location.current(), await location.current()]).toEqual([{ lat: 0, lng: 9 }, null]);
});
