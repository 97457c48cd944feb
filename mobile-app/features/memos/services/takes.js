// A take is the recorder's plaintext file. It is deleted only once its memo is safely stored, so
// finishing a recording and recovering one after a crash are the same step.
import { addAttachment } from '../../../services/attachments/index.js';
import { dayOf, localWallClock, timeOf } from '../../../utils/dates/index.js';
import { derivedId } from '../../../utils/ids.js';
import { memosOf } from './editMemos.js';

const NOTES = 'memoTakes';

const readNotes = async (vault) => (await vault.state.read(NOTES)) ?? {};

/** Keeps, sealed, what a take needs to become a memo: its `entry`, `recordedAt` and `waveform`. */
export const noteTake = async (vault, takeId, note) =>
  vault.state.write(NOTES, { ...(await readNotes(vault)), [takeId]: note });

function noteForNewEntry({ vault, clock }) {
  const now = localWallClock(clock.now());
  return { entry: { id: vault.newId(), day: dayOf(now), time: timeOf(now) } };
}

/** If its entry was deleted during the recording, the memo begins one of its own. */
async function attach(vault, sound, takeId, { entry, ...details }) {
  const stored = await vault.get('entry', entry.id);
  if (stored?.memos.some((memo) => memo.takeId === takeId)) return entry.id;
  if (stored?.trashedAt)
    return attach(vault, sound, takeId, { ...details, entry: { ...entry, id: derivedId(entry.id, takeId) } });

  const media = await vault.media.store(sound, { kind: 'audio', mimeType: sound.mimeType });
  const item = { ...details, mediaId: media.id, durationSec: sound.durationSec, takeId };
  await addAttachment(vault, memosOf(entry.id), { item, media: [media], seed: entry });
  return entry.id;
}

export async function dropTake(vault, take) {
  await take.release();
  await noteTake(vault, take.id, undefined);
}

/** Encrypts a take into its entry. It gives that entry's id, or null if the take held no sound. */
export async function keepTake({ vault, clock }, take, knownNote) {
  const note = knownNote ?? (await readNotes(vault))[take.id] ?? noteForNewEntry({ vault, clock });
  const sound = await take.open();
  const entryId = sound && (await attach(vault, sound, take.id, note));
  await dropTake(vault, take);
  return entryId;
}
