import pLimit from 'p-limit';

import { plainCopyOf } from '../../../services/attachments/index.js';
import { clamp } from '../../../utils/collections.js';
import { AppError } from '../../../utils/errors.js';
import { createWatchedState } from './watchedState.js';

const RATES = [1, 1.5, 2];
const MEMORY = 'memoPlayback';
const REMEMBER_EVERY_SECONDS = 5;
const CLOSED = { openId: null, isLoading: false, isPlaying: false, duration: 0 };

/**
 * Plays one memo at a time, and remembers on this phone where each was left. The player can only
 * read a file, so the open memo has a plaintext copy, until it ends or is closed.
 */
function createPlayback({ vault, player, files }) {
  const { subscribe, current, change } = createWatchedState({ ...CLOSED, rate: 1, positions: {} });
  const inTurn = pLimit(1);
  let open = null;

  inTurn(async () => change((await vault.state.read(MEMORY)) ?? {}));

  // A lost place is no reason to stop listening.
  const remember = () =>
    vault.state.write(MEMORY, { rate: current().rate, positions: current().positions }).catch(() => {});
  const positionOf = (mediaId) => current().positions[mediaId] ?? 0;
  const place = (mediaId, seconds) =>
    change({ positions: { ...current().positions, [mediaId]: seconds || undefined } });

  function hear(mediaId, { position, duration, isPlaying, hasEnded }) {
    if (open?.mediaId !== mediaId || open.isSeeking) return;
    const isDue =
      Math.floor(position / REMEMBER_EVERY_SECONDS) !== Math.floor(positionOf(mediaId) / REMEMBER_EVERY_SECONDS);
    change({ isPlaying, duration });
    place(mediaId, hasEnded ? 0 : position);
    if (hasEnded) shut();
    else if (isDue) remember();
  }

  async function shut() {
    const closing = open;
    open = null;
    change(CLOSED);
    closing?.sound.close();
    if (closing) await Promise.all([closing.file.release(), remember()]);
  }

  async function moveSound(seconds) {
    const moving = Object.assign(open, { isSeeking: true });
    await moving.sound.seekTo(seconds).finally(() => (moving.isSeeking = false));
  }

  async function load(mediaId) {
    change({ openId: mediaId, isLoading: true });
    let file;
    try {
      file = await plainCopyOf(files, await vault.media.open(mediaId), 'memo');
      open = { mediaId, file, sound: await player.open(file, (status) => hear(mediaId, status)) };
    } catch (cause) {
      change(CLOSED);
      await file?.release();
      throw cause instanceof AppError ? cause : new AppError('memos.errors.unplayable', {}, { cause });
    }
    await moveSound(positionOf(mediaId));
  }

  return {
    subscribe,
    current,

    play: ({ mediaId }) =>
      inTurn(async () => {
        if (open?.mediaId !== mediaId) await shut().then(() => load(mediaId));
        open.sound.setRate(current().rate);
        open.sound.play();
        change({ isLoading: false, isPlaying: true });
      }),

    pause: () =>
      inTurn(() => {
        open?.sound.pause();
        change({ isPlaying: false });
        return remember();
      }),

    /** Also for a memo that is not open: it will start from there. */
    seekTo: ({ mediaId, durationSec }, seconds) =>
      inTurn(async () => {
        place(mediaId, clamp(seconds, 0, durationSec));
        if (open?.mediaId === mediaId) await moveSound(positionOf(mediaId));
        await remember();
      }),

    nextRate() {
      change({ rate: RATES[(RATES.indexOf(current().rate) + 1) % RATES.length] });
      if (current().isPlaying) open.sound.setRate(current().rate);
      return remember();
    },

    /** Closes that memo if it is open, or with no id, whichever is. */
    close: (mediaId) => inTurn(() => (!mediaId || open?.mediaId === mediaId) && shut()),
  };
}

const playbacks = new WeakMap();

export function playbackOf(vault, device) {
  if (!playbacks.has(vault)) playbacks.set(vault, createPlayback({ ...device, vault }));
  return playbacks.get(vault);
}
