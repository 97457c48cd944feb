import isEqual from 'fast-deep-equal';

import { sumBy } from '../../utils/collections.js';
import { parkedType } from './arrivals.js';
import { SYNC_PROGRESS } from './replica.js';
import { nextRevision } from './revisions.js';
import { changeBetween } from './transaction.js';

const UNUSED_SINCE = 'unusedMedia';
const DAY_MS = 24 * 60 * 60 * 1000;
const RECORD_GRACE_MS = DAY_MS;
/** How long a phone that syncs keeps the file, for an edit that another phone has yet to send. */
const SYNCED_FILE_GRACE_MS = 30 * DAY_MS;

/**
 * Removes the media that no record uses. A file must stay unused for a day, and never goes during
 * the run of the app that stored or dropped it. Its tombstone keeps its key, so any phone that
 * still has the file brings it back if a record turns out to need it.
 */
export function createMediaSweep(parts) {
  const { tables, reader, summaries, committer, state, chunks, types, typeNamed, editor, heldMedia, inWriteTurn } =
    parts;
  const typesWithMedia = [...types.values()].filter(({ mediaIds }) => mediaIds);

  async function idsInUse() {
    const ids = new Set();
    for (const { name } of typesWithMedia) {
      for (const byRecord of (await summaries.readInTurn(`${name}.media`)).values()) {
        for (const id of Object.values(byRecord).flat()) ids.add(id);
      }
    }
    return ids;
  }

  /** False while any record is parked, of an unknown type, or left out of the summaries as unreadable. */
  async function knowsEveryUse() {
    const counts = await tables.all('SELECT type, count(bucket) AS count FROM records GROUP BY type HAVING count > 0');
    for (const { type, count } of counts) {
      if (type === parkedType.name || !types.has(type)) return false;
      if (!typeNamed(type).mediaIds) continue;
      if (count !== sumBy([...(await summaries.readInTurn(`${type}.count`)).values()], Number)) return false;
    }
    return true;
  }

  async function mediaIdsWhere(condition) {
    return (await tables.all(`SELECT id FROM records WHERE type = 'media' AND ${condition}`)).map(({ id }) => id);
  }

  async function setDeleted(ids, deleted) {
    const revisions = [...(await reader.revisions(ids)).values()];
    await committer.commit(
      revisions.map((last) => changeBetween(last, nextRevision(last, { ...last, deleted }, editor), typeNamed)),
    );
  }

  async function reviveUsed() {
    const deleted = await mediaIdsWhere('bucket IS NULL');
    if (deleted.length === 0) return;
    const used = await idsInUse();
    const needed = [];
    for (const id of deleted) if (used.has(id) && (await chunks.read(id, 0))) needed.push(id);
    await setDeleted(needed, false);
  }

  /** @returns {Promise<(id: string) => number>} How long a file has been seen to be unused. */
  async function noteUnused(ids) {
    const now = editor.clock.now().getTime();
    const earlier = (await state.read(UNUSED_SINCE)) ?? {};
    const since = Object.fromEntries(ids.map((id) => [id, Math.min(earlier[id] ?? now, now)]));
    if (!isEqual(since, earlier)) await state.write(UNUSED_SINCE, since);
    return (id) => now - (since[id] ?? now);
  }

  async function sweep({ isCaughtUp = false } = {}) {
    await reviveUsed();
    if (!(await knowsEveryUse())) return;
    const [used, live, files] = [await idsInUse(), await mediaIdsWhere('bucket NOT NULL'), await chunks.fileIds()];
    const unusedFor = await noteUnused([...live, ...files].filter((id) => !used.has(id) && !heldMedia.has(id)));

    // Halfway through a first sync, media can be here before the records that use them.
    const isDue = (id) => unusedFor(id) >= RECORD_GRACE_MS && (isCaughtUp || files.includes(id));
    await setDeleted(live.filter(isDue), true);

    const grace = (await state.read(SYNC_PROGRESS)) ? SYNCED_FILE_GRACE_MS : RECORD_GRACE_MS;
    for (const id of files) if (unusedFor(id) >= grace && !heldMedia.has(id)) await chunks.remove(id);
  }

  return {
    /** `isCaughtUp` says that sync has just brought in everything that the server holds. */
    sweep: (options) => inWriteTurn(() => sweep(options)),
    reviveUsed: () => inWriteTurn(reviveUsed),
  };
}
