import { sampleMemo } from '../../../dev/samples/sounds.js';
import { playbackOf } from '../../../mobile-app/features/memos/services/index.js';
import { createMediaDevice } from '../../support/mediaDevice.js';

let device;
let sounds;
let playback;
let first;
let second;

const player = {
  async open(file, onStatus) {
    const sound = {
      tell: (status) => onStatus({ isPlaying: true, duration: 30, ...status }),
      play: () => (sound.isPlaying = true),
      pause: () => (sound.isPlaying = false),
      close: () => sound.pause(),
      seekTo: async (seconds) => (sound.position = seconds),
      setRate: (rate) => (sound.rate = rate),
    };
    sounds.push(sound);
    return sound;
  },
};

beforeEach(async () => {
  device = { ...(await createMediaDevice()), player: { ...player } };
  sounds = [];
  playback = playbackOf(device.vault, device);
  [first, second] = await Promise.all([30, 2].map((durationSec) => sampleMemo(device.vault, { durationSec })));
});

test('one memo plays at a time, and only that one has a plaintext copy', async () => {
  await Promise.all([playback.play(first), playback.play(second)]);
  expect(sounds.map(({ isPlaying }) => isPlaying)).toEqual([false, true]);
  expect([...device.plaintext].map(({ name }) => name)).toEqual(['memo.wav']);
  await playback.close();
  expect(device.plaintext.size).toBe(0);
});

test('the place and the speed are remembered through a restart', async () => {
  await playback.play(first);
  await playback.nextRate();
  sounds[0].tell({ position: 12.5 });
  await playback.pause();
  await playbackOf(await device.restart(), device).play(first);
  expect(sounds[1]).toMatchObject({ position: 12.5, rate: 1.5 });
});

test('skipping stays inside the memo, and one that ended starts again from the top', async () => {
  await playback.seekTo(first, 45);
  await playback.play(first);
  expect(sounds[0].position).toBe(30);
  sounds[0].tell({ position: 30, hasEnded: true });
  expect(device.plaintext.size).toBe(0);
  await playback.play(first);
  expect(sounds[1].position).toBe(0);
});

test('a memo that cannot be played says why, and leaves no copy', async () => {
  device.player.open = () => Promise.reject(new Error('codec'));
  await expect(playback.play(first)).rejects.toThrow('memos.errors.unplayable');
  await device.chunks.remove(second.mediaId);
  await expect(playback.play(second)).rejects.toThrow('common.errors.fileMissing');
  expect([device.plaintext.size, playback.current().openId]).toEqual([0, null]);
});
