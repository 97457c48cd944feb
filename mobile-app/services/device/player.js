import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

const STATUS_MS = 100;
const STATUS_EVENT = 'playbackStatusUpdate';

function loaded(native) {
  let subscription;
  return new Promise((resolve, reject) => {
    const check = ({ isLoaded, error }) => (error ? reject(new Error(error)) : isLoaded && resolve());
    subscription = native.addListener(STATUS_EVENT, check);
    check(native.currentStatus);
  }).finally(() => subscription.remove());
}

/**
 * @typedef {object} Player
 * @property {(file: PlainFile, onStatus: (status: PlayerStatus) => void) => Promise<Sound>} open
 *   It rejects what it cannot play. Keep the file until the sound is closed.
 *
 * @typedef {{ position: number, duration: number, isPlaying: boolean, hasEnded: boolean }} PlayerStatus In seconds.
 * @typedef {{ play, pause, seekTo: (seconds: number) => Promise, setRate: (rate: number) => void, close }} Sound
 */
export const player = {
  async open({ uri }, onStatus) {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    const native = createAudioPlayer({ uri }, { updateInterval: STATUS_MS });
    function free() {
      native.remove();
      native.release();
    }
    try {
      await loaded(native);
    } catch (error) {
      free();
      throw error;
    }

    const subscription = native.addListener(STATUS_EVENT, ({ currentTime, duration, playing, didJustFinish }) =>
      onStatus({ position: currentTime, duration, isPlaying: playing, hasEnded: didJustFinish }),
    );
    return {
      play: () => native.play(),
      pause: () => native.pause(),
      seekTo: (seconds) => native.seekTo(seconds, 0, 0),
      setRate: (rate) => native.setPlaybackRate(rate, 'high'),
      close() {
        subscription.remove();
        native.pause();
        free();
      },
    };
  },
};
