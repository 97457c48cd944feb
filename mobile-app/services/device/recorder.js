import { requireOptionalNativeModule } from 'expo';
import { AudioModule, AudioQuality, IOSOutputFormat, requestNotificationPermissionsAsync } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { m4aOf } from '../../utils/audio/index.js';
import { clamp } from '../../utils/collections.js';
import { claimAudio, releaseAudio } from './audioSession.js';
import { whileAway } from './excursions.js';
import { plainFileAt } from './plainFiles.js';

const STATUS_MS = 100;
const SILENCE_DB = -55;
const FIRST_ANDROID_THAT_ASKS_TO_NOTIFY = 33;
const isAndroid = Platform.OS === 'android';

// Not the cache, which the system may empty before a recording is recovered.
const takesFolder = () => new Directory(Paths.document, isAndroid ? 'Audio' : 'ExpoAudio');

// ADTS, since an M4A file that was never finished does not play. iOS chooses that by the extension.
const recordingOptions = () => ({
  directory: 'document',
  extension: '.aac',
  sampleRate: 44100,
  numberOfChannels: 1,
  bitRate: 64000,
  isMeteringEnabled: true,
  ...(isAndroid
    ? { outputFormat: 'aac_adts', audioEncoder: 'aac' }
    : { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH }),
});

/** Android records behind the lock screen only under a notification. Without one, it pauses there. */
async function mayRecordUnseen() {
  if (!isAndroid || Platform.Version < FIRST_ANDROID_THAT_ASKS_TO_NOTIFY) return true;
  return (await whileAway(requestNotificationPermissionsAsync)).granted;
}

async function free(native) {
  native.release();
  await releaseAudio();
}

function follow(native, onStatus) {
  // iOS pauses a recorder for a call by itself. Android only silences it, but takes the audio focus.
  const focus = requireOptionalNativeModule('AudioFocus');
  let state = 'recording';
  let seconds = 0;

  function report() {
    const { isRecording, durationMillis, metering = SILENCE_DB } = native.getStatus();
    if (state === 'recording' && !isRecording) state = 'interrupted';
    // expo-audio resumes every recorder after a call, and only the person may do that.
    // Android calls one that has failed "recording" still, and throws if that is paused.
    else if (isRecording && state !== 'recording' && state !== 'ended') native.pause();
    seconds = Math.max(seconds, durationMillis / 1000);
    onStatus({ state, seconds, level: clamp(1 - metering / SILENCE_DB, 0, 1) });
  }

  function become(next) {
    if (state === 'ended') return;
    state = next;
    report();
  }

  const timer = setInterval(report, STATUS_MS);
  const subscriptions = [
    native.addListener('recordingStatusUpdate', ({ isFinished }) => isFinished && become('ended')),
    focus?.addListener('onLost', () => state === 'recording' && become('interrupted')),
  ];
  focus?.take();

  return {
    pause: () => become('paused'),
    resume() {
      if (focus?.take() === false) return;
      native.record();
      // During a call, iOS refuses without saying so.
      if (native.isRecording) become('recording');
    },
    async stop() {
      clearInterval(timer);
      for (const subscription of subscriptions) subscription?.remove();
      focus?.giveUp();
      try {
        if (state !== 'ended') await native.stop();
      } finally {
        await free(native);
      }
    },
  };
}

/**
 * @typedef {object} Recorder
 * @property {(onStatus: (status: RecorderStatus) => void) => Promise<Recording>} start
 * @property {() => Promise<Take[]>} takes The plaintext recordings on disk: finished, cut short by
 *   a crash, or still being made.
 *
 * @typedef {object} RecorderStatus Told about ten times a second.
 * @property {'recording' | 'paused' | 'interrupted' | 'ended'} state The last two are the system's doing.
 * @property {number} seconds
 * @property {number} level From 0 to 1.
 *
 * @typedef {{ takeId: string, survivesLock: boolean, pause, resume, stop: () => Promise }} Recording
 *
 * @typedef {object} Take
 * @property {string} id
 * @property {() => Promise<ByteSource & { mimeType, durationSec } | null>} open Null if it holds no sound.
 * @property {() => Promise} release Deletes it.
 */
export const recorder = {
  async start(onStatus) {
    const survivesLock = await mayRecordUnseen();
    await claimAudio({ allowsRecording: true, allowsBackgroundRecording: survivesLock });
    const native = new AudioModule.AudioRecorder(recordingOptions());
    try {
      await native.prepareToRecordAsync();
      native.record();
      if (!native.isRecording) throw new Error('The microphone is in use');
    } catch (error) {
      await free(native);
      throw error;
    }
    return { takeId: new File(native.uri).name, survivesLock, ...follow(native, onStatus) };
  },

  takes: async () =>
    (takesFolder().exists ? takesFolder().list() : []).map(({ uri }) => {
      const file = plainFileAt(uri);
      return { id: file.name, open: () => m4aOf(file), release: file.release };
    }),
};
