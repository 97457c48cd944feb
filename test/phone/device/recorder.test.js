import { requireOptionalNativeModule } from 'expo';
import { AudioModule, requestNotificationPermissionsAsync, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { recorder } from '../../../mobile-app/services/device/recorder.js';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/src/RecordingConstants'),
  AudioModule: { AudioRecorder: jest.fn() },
  requestNotificationPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn((uri) => ({ name: uri.split('/').pop() })) }));
jest.mock('../../../mobile-app/services/device/plainFiles.js', () => ({}));
jest.useFakeTimers();

const isAndroid = Platform.OS === 'android';

async function start(quirks) {
  const events = {};
  const addListener = (name, listener) => ({ listener: (events[name] = listener), remove: () => delete events[name] });
  const native = {
    uri: 'file:///Audio/recording-1.aac',
    addListener,
    prepareToRecordAsync: async () => {},
    record: () => (native.isRecording = true),
    pause: () => (native.isRecording = false),
    getStatus: () => ({ isRecording: native.isRecording, durationMillis: 2500, metering: -11 }),
    stop: jest.fn(),
    release: jest.fn(),
    ...quirks,
  };
  AudioModule.AudioRecorder.mockReturnValue(native);
  requireOptionalNativeModule.mockReturnValue(isAndroid ? { addListener, take: () => true, giveUp() {} } : null);
  const onStatus = jest.fn();
  function status() {
    jest.advanceTimersByTime(100);
    return onStatus.mock.lastCall[0];
  }
  return { native, events, status, recording: await recorder.start(onStatus) };
}

afterEach(() => jest.clearAllTimers());

it('records behind the lock screen, in a format that plays when cut, outside the cache', async () => {
  const { recording, status } = await start();
  expect(AudioModule.AudioRecorder.mock.lastCall[0]).toMatchObject({
    directory: 'document',
    extension: '.aac',
    outputFormat: isAndroid ? 'aac_adts' : 'aac ',
    isMeteringEnabled: true,
  });
  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({ allowsBackgroundRecording: true });
  expect([recording.takeId, status()]).toEqual(['recording-1.aac', { state: 'recording', seconds: 2.5, level: 0.8 }]);
});

it.each([
  [32, true],
  [33, !isAndroid],
])('still records when Android %i has its notifications off', async (version, survivesLock) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  requestNotificationPermissionsAsync.mockResolvedValue({ granted: false });
  expect((await start()).recording.survivesLock).toBe(survivesLock);
});

it('fails when the microphone silently refuses, and gives other apps their sound back', async () => {
  const release = jest.fn();
  setIsAudioActiveAsync.mockClear();
  await expect(start({ record() {}, release })).rejects.toThrow('in use');
  expect(release).toHaveBeenCalled();
  expect(setIsAudioActiveAsync.mock.calls).toEqual(isAndroid ? [] : [[false]]);
});

it('stays paused after a call until the person resumes', async () => {
  const { native, events, recording, status } = await start();
  (isAndroid ? events.onLost : native.pause)();
  expect(status().state).toBe('interrupted');
  native.record();
  expect([status().state, native.isRecording]).toEqual(['interrupted', false]);
  recording.resume();
  expect([status().state, native.isRecording]).toEqual(['recording', true]);
});

it('neither pauses nor stops what the system has ended', async () => {
  const { native, events, recording, status } = await start({ pause: jest.fn() });
  events.recordingStatusUpdate({ isFinished: true });
  expect(status().state).toBe('ended');
  await recording.stop();
  expect(native.pause).not.toHaveBeenCalled();
  expect(native.stop).not.toHaveBeenCalled();
  expect(native.release).toHaveBeenCalled();
  expect([events, jest.getTimerCount()]).toEqual([{}, 0]);
});
