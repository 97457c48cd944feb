import { z } from 'zod';

import { derivedId } from '../../utils/ids.js';
import { isFileId } from './mediaStore.js';
import { covers, mergeRevisions } from './merge.js';
import { defineRecordType } from './recordTypes.js';
import { nextRevision, revisionSchema, understood } from './revisions.js';
import { changeBetween } from './transaction.js';

/** Holds what a newer release wrote about one record, untouched, until this phone can use it. */
export const parkedType = defineRecordType({
  name: 'parked',
  local: true,
  fields: { revisions: z.array(revisionSchema) },
  longFields: ['revisions'],
  describe: ({ id }) => id,
});

/** Whether an import can offer this record back. A losing edit that was discarded stays so. */
export function wasDeletedSince(local, incoming, typeNamed) {
  if (!local?.deleted || local.type !== incoming.type || incoming.deleted || incoming.fields.conflictOf) return false;
  return mergeRevisions(local, incoming, typeNamed).winner.deleted;
}

/** Splits revisions from elsewhere into those to merge and those to park, and drops what may not travel. */
export function sortArrivals(revisions, types) {
  const usable = [];
  const strange = [];
  for (const revision of revisions) {
    const type = types.get(revision.type);
    if (type?.local || (revision.type === 'media' && !isFileId(revision.id))) continue;
    const checked = understood(revision, type);
    if (checked) usable.push(checked);
    else strange.push(revision);
  }
  return { usable, strange };
}

/**
 * Works out what revisions from a server or a backup change here. It stores nothing.
 * @param {(ids: string[]) => Promise<Map<string, Revision>>} options.lookUp What this phone holds.
 * @param {boolean} [options.bringBack] Undoes deletions that were made since those revisions.
 * @returns {Promise<{ changes: Change[], merged: Map<string, Revision> }>} `merged` holds the
 *   outcome for each id that was merged, whether or not it changed.
 */
export async function planMerge(revisions, { types, typeNamed, editor }, { lookUp, bringBack = false }) {
  const { usable, strange } = sortArrivals(revisions, types);
  const parkingId = ({ id }) => derivedId(parkedType.name, id);
  const stored = await lookUp([...usable.map(({ id }) => id), ...strange.map(parkingId)]);
  const changes = new Map();
  const merged = new Map();
  const copies = [];
  const latest = (id) => changes.get(id)?.revision ?? stored.get(id);
  const stage = (revision) => changes.set(revision.id, changeBetween(stored.get(revision.id), revision, typeNamed));

  for (const incoming of usable) {
    const local = latest(incoming.id);
    if (local && local.type !== incoming.type) continue;
    const { winner, copy } = mergeRevisions(local, incoming, typeNamed);
    if (bringBack && wasDeletedSince(local, incoming, typeNamed)) {
      stage(nextRevision(winner, { fields: incoming.fields }, editor));
    } else {
      if (winner !== local) stage(winner);
      if (copy) copies.push(copy);
    }
    merged.set(incoming.id, latest(incoming.id));
  }

  const earlierCopies = await lookUp(copies.map(({ id }) => id));
  for (const copy of copies) if (!latest(copy.id) && !earlierCopies.has(copy.id)) stage(copy);

  for (const incoming of strange) {
    const last = latest(parkingId(incoming)) ?? { id: parkingId(incoming), type: parkedType.name };
    const parked = last.fields?.revisions ?? [];
    if (parked.some(({ vector }) => covers(vector, incoming.vector))) continue;
    const rivals = parked.filter(({ vector }) => !covers(incoming.vector, vector));
    stage(nextRevision(last, { fields: { revisions: [...rivals, incoming] } }, editor));
  }

  return { changes: [...changes.values()], merged };
}
