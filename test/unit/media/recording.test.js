import { clockText, waveformOf } from '../../../mobile-app/features/memos/model/index.js';
import { recordingSessionOf } from '../../../mobile-app/features/memos/services/index.js';
import { sourceOfBytes } from '../../../mobile-app/utils/bytes.js';
import { range } from '../../../mobile-app/utils/collections.js';
import { createMediaDevice, fillDisk, soundOf } from '../../support/mediaDevice.js';

const ENTRY = { id: 'walk', day: '2027-03-02', time: '07:10' };
let device;
let vault;
let disk;
let recorder;
let session;

function createRecorder() {
  const takeOf = ([id, durationSec]) => ({
    id,
    open: async () => (durationSec > 0 ? { ...sourceOfBytes(soundOf(id)), mimeType: 'audio/mp4', durationSec } : null),
    release: async () => disk.delete(id),
  });
  const made = {
    takes: async () => [...disk].map(takeOf),
    async start(onStatus) {
      const takeId = vault.newId();
      disk.set(takeId, 0);
      made.reach = (seconds, level = 0.5, state = 'recording') => {
        disk.set(takeId, seconds);
        onStatus({ state, seconds, level });
      };
      return { takeId, survivesLock: true, stop: async () => {} };
    },
  };
  return made;
}

async function launch() {
  vault = await device.restart();
  recorder = createRecorder();
  session = recordingSessionOf({ ...device, recorder });
}

async function recordFor(seconds) {
  await session.start(vault, ENTRY);
  recorder.reach(seconds);
}

const memos = async () => (await vault.get('entry', ENTRY.id))?.memos;

beforeEach(async () => {
  device = await createMediaDevice();
  disk = new Map();
  await launch();
});

test('memos gather in an entry that was not stored yet, and their takes are deleted', async () => {
  for (const seconds of [5, 8]) {
    await recordFor(seconds);
    await session.finish(vault);
  }
  expect(await vault.get('entry', ENTRY.id)).toMatchObject({
    ...ENTRY,
    memos: [{ durationSec: 5, recordedAt: '2027-03-10T09:30' }, { durationSec: 8 }],
  });
  expect(disk.size).toBe(0);
});

test('a memo whose entry was deleted during the recording does not follow it there', async () => {
  await recordFor(5);
  await vault.save('entry', { ...ENTRY, trashedAt: 1 });
  const entry = await vault.get('entry', await session.finish(vault));
  expect(entry).toMatchObject({ day: ENTRY.day, trashedAt: null, memos: [{ durationSec: 5 }] });
  expect(await memos()).toEqual([]);
});

test('an entry that a memo begins has the place that it was given during the recording', async () => {
  await recordFor(5);
  session.updateEntry({ ...ENTRY, placeId: 'ridge' });
  session.updateEntry({ ...ENTRY, id: 'another' });
  await session.finish(vault);
  expect(await vault.get('entry', ENTRY.id)).toMatchObject({ placeId: 'ridge' });
});

test('double taps make one recording and one memo', async () => {
  await Promise.all([session.start(vault, ENTRY), session.start(vault, ENTRY)]);
  recorder.reach(2);
  await Promise.all([session.finish(vault), session.finish(vault)]);
  expect([(await memos()).length, disk.size]).toEqual([1, 0]);
});

test('an hour behind the lock screen, ended by a call, is kept whole', async () => {
  await recordFor(1);
  recorder.reach(3600, 0, 'interrupted');
  expect(session.current()).toMatchObject({ phase: 'interrupted', seconds: 3600 });
  await session.finish(vault);
  expect(await memos()).toMatchObject([{ durationSec: 3600, waveform: { length: 64 } }]);
});

test('after a kill the next launch recovers the recording into its entry, with its waveform', async () => {
  await recordFor(40);
  expect(await session.recover(vault)).toEqual([]);
  await launch();
  expect(await session.recover(vault)).toEqual([ENTRY.id]);
  expect(await memos()).toMatchObject([{ durationSec: 40, waveform: { length: 64 } }]);
  expect(disk.size).toBe(0);
});

test('a kill between saving and deleting the take adds nothing twice', async () => {
  await recordFor(4);
  const before = new Map(disk);
  const mend = fillDisk(disk, 'delete');
  await session.finish(vault).catch(mend);
  expect([...disk]).toEqual([...before]);
  await launch();
  await session.recover(vault);
  expect([(await memos()).length, disk.size]).toEqual([1, 0]);
});

test('a take that nothing explains becomes an entry of today', async () => {
  disk.set('stray', 9);
  const [id] = await session.recover(vault);
  expect(await vault.get('entry', id)).toMatchObject({ day: '2027-03-10', memos: [{ durationSec: 9 }] });
});

test('on a full disk the recording waits for another try', async () => {
  await recordFor(6);
  const freeSpace = fillDisk(device.chunks, 'write');
  await expect(session.finish(vault)).rejects.toThrow('common.errors.notSaved');
  expect(session.current().phase).toBe('unsaved');
  freeSpace();
  await session.finish(vault);
  expect(await memos()).toMatchObject([{ durationSec: 6 }]);
});

test.each([
  ['finish', 0],
  ['discard', 7],
  ['erase', 7],
])('%s after %i s leaves nothing behind', async (ending, seconds) => {
  await recordFor(seconds);
  await session[ending](vault);
  expect([await memos(), disk.size, session.current().phase]).toEqual([undefined, 0, 'idle']);
});

test('a busy microphone says so, and can be tried again', async () => {
  recorder.start = () => Promise.reject(new Error('busy'));
  await expect(session.start(vault, ENTRY)).rejects.toThrow('memos.errors.microphone');
  expect(session.current().phase).toBe('idle');
});

test('a waveform shows where the voice was, and does not blow silence up', () => {
  const waveform = waveformOf(range(640).map((index) => (index < 320 ? 0 : 0.6)));
  expect([waveform[31], waveform[32]]).toEqual([0, 100]);
  expect(Math.max(...waveformOf([0.03]))).toBe(10);
});

test('lengths read as a clock', () => {
  expect([0, 59.9, 750, 3725].map(clockText)).toEqual(['0:00', '0:59', '12:30', '1:02:05']);
});
