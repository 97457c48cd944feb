import { createAudioPlayer } from 'expo-audio';

import { player } from '../../../mobile-app/services/device/player.js';
import { createListeners } from '../../../mobile-app/utils/listeners.js';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function nativeThatTells(firstStatus) {
  const { subscribe, tell } = createListeners();
  const native = {
    tell,
    currentStatus: {},
    addListener: (_, listener) => ({ remove: subscribe(listener) }),
    pause() {},
    remove() {},
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(native);
  setTimeout(() => tell(firstStatus));
  return native;
}

it('waits for the sound to load, reports it, and falls silent once closed', async () => {
  const native = nativeThatTells({ isLoaded: true });
  const onStatus = jest.fn();
  const sound = await player.open({ uri: 'file:///memo.m4a' }, onStatus);
  native.tell({ currentTime: 3, duration: 9, playing: true, didJustFinish: false });
  sound.close();
  native.tell({ currentTime: 4 });
  expect(onStatus.mock.calls).toEqual([[{ position: 3, duration: 9, isPlaying: true, hasEnded: false }]]);
  expect(native.release).toHaveBeenCalled();
});

it('rejects and frees a sound that will not load', async () => {
  const native = nativeThatTells({ error: 'Unsupported' });
  await expect(player.open({ uri: 'file:///memo.webm' })).rejects.toThrow('Unsupported');
  expect(native.release).toHaveBeenCalled();
});
