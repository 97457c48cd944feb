import { createAudioPlayer, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { player } from '../../../mobile-app/services/device/player.js';
import { createListeners } from '../../../mobile-app/utils/listeners.js';
import { moveAppTo } from '../appStates.js';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));
jest.useFakeTimers();

function nativeWith(currentStatus) {
  const { subscribe, tell } = createListeners();
  const native = {
    tell,
    currentStatus,
    addListener: (_, listener) => ({ remove: subscribe(listener) }),
    play() {},
    pause: jest.fn(),
    remove() {},
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(native);
  return native;
}

async function open() {
  const native = nativeWith({});
  const onStatus = jest.fn();
  const opening = player.open({ uri: 'file:///memo.m4a' }, onStatus);
  await jest.advanceTimersByTimeAsync(1);
  native.tell({ isLoaded: true });
  return { native, onStatus, sound: await opening };
}

it('waits for the sound to load, reports it, and falls silent once closed', async () => {
  const { native, onStatus, sound } = await open();
  native.tell({ currentTime: 3, duration: 9, playing: true, didJustFinish: false });
  sound.close();
  native.tell({ currentTime: 4 });
  expect(onStatus.mock.calls).toEqual([[{ position: 3, duration: 9, isPlaying: true, hasEnded: false }]]);
  expect(native.release).toHaveBeenCalled();
});

it('ends iOS’s audio session itself, at once, and never turns Android’s sound off', async () => {
  setIsAudioActiveAsync.mockClear();
  (await open()).sound.close();
  expect(createAudioPlayer.mock.lastCall[1].keepAudioSessionActive).toBe(true);
  expect(setIsAudioActiveAsync.mock.calls).toEqual(Platform.OS === 'ios' ? [[false]] : []);
});

it('stays silent when the library plays again on a return to the app', async () => {
  const { native, onStatus, sound } = await open();
  ['background', 'active'].forEach(moveAppTo);
  native.tell({ playing: true });
  expect([native.muted, onStatus.mock.lastCall[0].isPlaying]).toEqual([true, false]);
  sound.play();
  native.tell({ playing: true });
  expect([native.muted, onStatus.mock.lastCall[0].isPlaying]).toEqual([false, true]);
  expect(native.pause).toHaveBeenCalledTimes(1);
});

it.each([
  [{ error: 'Unsupported' }, 'Unsupported'],
  [{}, 'never loaded'],
])('rejects and frees a sound whose status stays %j', async (status, message) => {
  const native = nativeWith(status);
  const refusal = expect(player.open({ uri: 'file:///memo.webm' })).rejects.toThrow(message);
  await jest.runAllTimersAsync();
  await refusal;
  expect(native.release).toHaveBeenCalled();
});
