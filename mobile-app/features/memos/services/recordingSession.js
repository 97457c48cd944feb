import pLimit from 'p-limit';

import { localWallClock } from '../../../utils/dates/index.js';
import { AppError } from '../../../utils/errors.js';
import { waveformOf } from '../model/index.js';
import { dropTake, keepTake, noteTake } from './takes.js';
import { createWatchedState } from './watchedState.js';

const LEVELS_PER_SECOND = 10;
const RECENT_LEVELS = 80;
const NOTE_EVERY_SECONDS = 3;
const UNHEARD_LEVEL = 0.3;
const IDLE = { phase: 'idle', seconds: 0, recentLevels: [], survivesLock: true, isTuckedAway: false };

/**
 * The one recording that can be under way. Its `phase` is "idle", "starting", "saving", "unsaved"
 * or the recorder's own state. It outlives every screen.
 */
function createRecordingSession({ recorder, clock }) {
  const { subscribe, current, change } = createWatchedState(IDLE);
  const inTurn = pLimit(1);
  let live = null;

  /** So that a recording recovered after a crash still has its waveform. */
  function noteWaveform(vault) {
    const { recording, note, levels } = live ?? {};
    return live && noteTake(vault, recording.takeId, { ...note, waveform: waveformOf(levels) }).catch(() => {});
  }

  function hear(vault, levels, { state, seconds, level }) {
    if (Math.floor(seconds / NOTE_EVERY_SECONDS) > Math.floor(current().seconds / NOTE_EVERY_SECONDS))
      inTurn(noteWaveform, vault);
    const slot = Math.floor(seconds * LEVELS_PER_SECOND);
    if (slot >= levels.length) {
      // Android tells no levels from behind the lock screen.
      const filler = slot - levels.length > LEVELS_PER_SECOND ? UNHEARD_LEVEL : level;
      while (levels.length < slot) levels.push(filler);
      levels.push(level);
      change({ recentLevels: levels.slice(-RECENT_LEVELS) });
    }
    change({ phase: state, seconds });
  }

  /** Stops the recorder, and hands the take to `settle`. If that fails, the take stays for another try. */
  const end = (settle) =>
    inTurn(async () => {
      if (!live) return null;
      const { recording, note, levels } = live;
      change({ phase: 'saving' });
      try {
        live.stopping ??= recording.stop().catch(() => {});
        await live.stopping;
        const take = (await recorder.takes()).find(({ id }) => id === recording.takeId);
        const result = take && (await settle(take, { ...note, waveform: waveformOf(levels) }));
        live = null;
        change(IDLE);
        return result;
      } catch (error) {
        change({ phase: 'unsaved' });
        throw error;
      }
    });

  return {
    subscribe,
    current,

    /** `entry` holds its `id`, and the fields that it begins with if it is not stored yet. */
    async start(vault, entry) {
      if (current().phase !== 'idle') return change({ isTuckedAway: false });
      change({ phase: 'starting' });
      return inTurn(async () => {
        const note = { entry, recordedAt: localWallClock(clock.now()) };
        const levels = [];
        try {
          live = { note, levels, recording: await recorder.start((status) => hear(vault, levels, status)) };
        } catch (cause) {
          change(IDLE);
          throw new AppError('memos.errors.microphone', {}, { cause });
        }
        change({ phase: 'recording', survivesLock: live.recording.survivesLock });
        await noteTake(vault, live.recording.takeId, note);
      });
    },

    /** Brings what `start` was told of its entry up to date. */
    updateEntry(entry) {
      if (live?.note.entry.id === entry.id) live.note.entry = entry;
    },
    pause: () => live?.recording.pause(),
    resume: () => live?.recording.resume(),
    tuckAway: (isTuckedAway) => change({ isTuckedAway }),

    /** @returns {Promise<string | null>} The entry that now holds the memo. */
    finish: (vault) => end((take, note) => keepTake({ vault, clock }, take, note)),
    discard: (vault) => end((take) => dropTake(vault, take)),

    /** Leaves no recording on this phone, whether under way or waiting to be recovered. */
    async erase() {
      await end((take) => take.release());
      for (const take of await recorder.takes()) await take.release();
    },

    /** Saves what a crash left behind. @returns {Promise<string[]>} The entries that gained a memo. */
    recover: (vault) =>
      inTurn(async () => {
        const entryIds = [];
        for (const take of await recorder.takes()) {
          if (take.id !== live?.recording.takeId) entryIds.push(await keepTake({ vault, clock }, take));
        }
        return entryIds.filter(Boolean);
      }),
  };
}

const sessions = new WeakMap();

export function recordingSessionOf(device) {
  if (!sessions.has(device.recorder)) sessions.set(device.recorder, createRecordingSession(device));
  return sessions.get(device.recorder);
}
