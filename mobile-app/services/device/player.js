import { createAudioPlayer } from 'expo-audio';

import { appState } from './appState.js';
import { claimAudio, releaseAudio } from './audioSession.js';

const STATUS_EVENT = 'playbackStatusUpdate';
const SLOWEST_LOAD_MS = 10_000;
// Left to itself, iOS's player ends the audio session just after a pause, and with it a recording that has begun.
const OPTIONS = { updateInterval: 100, keepAudioSessionActive: true };

function loaded(native) {
  let subscription;
  let timer;
  return new Promise((resolve, reject) => {
    const check = ({ isLoaded, error }) => (error ? reject(new Error(error)) : isLoaded && resolve());
    subscription = native.addListener(STATUS_EVENT, check);
    timer = setTimeout(check, SLOWEST_LOAD_MS, { error: 'The sound never loaded' });
    check(native.currentStatus);
  }).finally(() => {
    subscription.remove();
    clearTimeout(timer);
  });
}

function free(native) {
  native.pause();
  native.remove();
  native.release();
  releaseAudio();
}

function soundOf(native, onStatus) {
  // expo-audio pauses in the background and plays again on return, which would be over the lock screen.
  let wasLeft = false;
  function noteLeft(isLeft) {
    wasLeft = isLeft;
    native.muted = isLeft;
  }
  const stopWatchingApp = appState.subscribe((state) => state === 'background' && noteLeft(true));

  const subscription = native.addListener(STATUS_EVENT, ({ currentTime, duration, playing, didJustFinish }) => {
    if (playing && wasLeft) native.pause();
    onStatus({ position: currentTime, duration, isPlaying: playing && !wasLeft, hasEnded: didJustFinish });
  });

  return {
    play() {
      if (wasLeft) noteLeft(false);
      native.play();
    },
    pause: () => native.pause(),
    seekTo: (seconds) => native.seekTo(seconds, 0, 0),
    setRate: (rate) => native.setPlaybackRate(rate, 'high'),
    close() {
      stopWatchingApp();
      subscription.remove();
      free(native);
    },
  };
}

/**
 * @typedef {object} Player
 * @property {(file: PlainFile, onStatus: (status: PlayerStatus) => void) => Promise<Sound>} open
 *   It rejects what it cannot play. Keep the file until the sound is closed. On iOS it ends any recording.
 *
 * @typedef {{ position: number, duration: number, isPlaying: boolean, hasEnded: boolean }} PlayerStatus In seconds.
 * @typedef {{ play, pause, seekTo: (seconds: number) => Promise, setRate: (rate: number) => void, close }} Sound
 *   Leaving the app pauses it.
 */
export const player = {
  async open({ uri }, onStatus) {
    await claimAudio();
    const native = createAudioPlayer({ uri }, OPTIONS);
    try {
      await loaded(native);
    } catch (error) {
      free(native);
      throw error;
    }
    return soundOf(native, onStatus);
  },
};
