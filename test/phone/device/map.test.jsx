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
jest.useFakeTimers();

it('uses tiles only online, and on Android only with a maps key', async () => {
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: true, isInternetReachable: true });
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false, isInternetReachable: false });
  expect([await map.hasTiles(), await map.hasTiles()]).toEqual([Platform.OS === 'ios', false]);
});

describe('the tiles', () => {
  const camera = { lat: -17, lng: 179, zoom: 5 };
  const size = { width: 358, height: 500 };

  function openMap(markers = []) {
    const native = { animateToRegion: jest.fn(), redraw: jest.fn() };
    const props = { camera, size, markers, onCameraChange: jest.fn() };
    render(<TileSurface {...props} />, { createNodeMock: () => native });
    const { initialRegion } = screen.root.props;
    return {
      ...native,
      ...props,
      initialRegion,
      comeToRest: (change) => fireEvent(screen.root, 'regionChangeComplete', { ...initialRegion, ...change }),
      moveTo: (next) => screen.rerender(<TileSurface {...props} camera={next} />),
    };
  }

  it('report a drag, even across the date line, but not where they opened', () => {
    const { initialRegion, comeToRest, onCameraChange } = openMap();
    comeToRest();
    comeToRest({ longitude: -179, longitudeDelta: initialRegion.longitudeDelta - 360 });
    expect(onCameraChange.mock.calls).toEqual([[{ lat: -17, lng: -179, zoom: expect.closeTo(5) }]]);
  });

  it('make a move that came before they were ready, and the move back', () => {
    const { initialRegion, moveTo, animateToRegion } = openMap();
    moveTo({ ...camera, lng: 10 });
    expect(animateToRegion).toHaveBeenCalledTimes(Number(Platform.OS === 'ios'));
    fireEvent(screen.root, 'mapReady');
    moveTo(camera);
    expect(animateToRegion.mock.calls.map(([region]) => region)).toMatchObject([{ longitude: 10 }, initialRegion]);
  });

  it('draw a pin again on Android, once its photo has had time to load', () => {
    const { redraw } = openMap([{ key: 'home', ...camera }]);
    jest.runAllTimers();
    expect(redraw.mock.calls.length > 0).toBe(Platform.OS === 'android');
  });
});

it('gives the phone’s position, or null when location is off', async () => {
  getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude: 0, longitude: 9 } });
  getCurrentPositionAsync.mockRejectedValueOnce(new Error('Location services are disabled'));
  expect([await location.current(), await location.current()]).toEqual([{ lat: 0, lng: 9 }, null]);
});

it('gives up on a fix that never comes', async () => {
  getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
  const asking = location.current();
  await jest.runAllTimersAsync();
  expect(await asking).toBeNull();
});
