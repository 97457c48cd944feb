import isEqual from 'fast-deep-equal';

import { derivedId } from '../../utils/ids.js';
import { recordOf } from './recordTypes.js';
import { storableFields } from './revisions.js';

export const covers = (vector, other) => Object.entries(other).every(([phone, edits]) => (vector[phone] ?? 0) >= edits);

export const isSameRevision = (first, second) => first.editId === second.editId && isEqual(first.vector, second.vector);

function joinVectors(first, second) {
  const joined = { ...first };
  for (const [phone, edits] of Object.entries(second)) joined[phone] = Math.max(joined[phone] ?? 0, edits);
  return joined;
}

// A phone whose storage was put back to an older copy counts the same edits twice. Time gives it away.
const supersedes = (revision, other) =>
  covers(revision.vector, other.vector) &&
  !covers(other.vector, revision.vector) &&
  revision.updatedAt >= other.updatedAt;

const isLater = (first, second) =>
  first.updatedAt === second.updatedAt ? first.editId > second.editId : first.updatedAt > second.updatedAt;

// After an earlier merge two vectors can clash although one side has built on the other's very edit.
const hasSeenEdit = (revision, { author, vector }) => revision.vector[author] >= vector[author];

const substanceOf = ({ fields }, { incidentalFields }) =>
  Object.fromEntries(Object.entries(fields).filter(([name]) => !incidentalFields.includes(name)));

const addsNothing = (loser, winner, type) =>
  loser.deleted ||
  loser.editId === winner.editId ||
  (hasSeenEdit(winner, loser) && !isEqual(winner.vector, loser.vector)) ||
  (!winner.deleted && isEqual(substanceOf(loser, type), substanceOf(winner, type)));

/** The revision that preserves a losing edit. Every phone makes the very same one. */
export function copyOfLoser(loser, typeNamed) {
  const kept = typeNamed(loser.type).keepLoser(recordOf(loser));
  if (!kept) return null;
  return {
    id: derivedId('conflict', loser.id, loser.editId),
    type: kept.type,
    updatedAt: loser.updatedAt,
    deleted: false,
    editId: loser.editId,
    // Any edit or deletion of the copy covers an empty vector, so making it again undoes neither.
    vector: {},
    fields: storableFields(typeNamed(kept.type), kept.fields),
  };
}

/**
 * Merges two revisions of one record, for sync and for imports alike.
 * @returns {{ winner: Revision, copy: Revision | null }} `winner` is `local` itself when nothing changes.
 */
export function mergeRevisions(local, incoming, typeNamed) {
  if (!local) return { winner: incoming, copy: null };
  if (isSameRevision(local, incoming) || supersedes(local, incoming)) return { winner: local, copy: null };
  if (supersedes(incoming, local)) return { winner: incoming, copy: null };

  const [later, loser] = isLater(incoming, local) ? [incoming, local] : [local, incoming];
  return {
    winner: { ...later, vector: joinVectors(local.vector, incoming.vector) },
    copy: addsNothing(loser, later, typeNamed(loser.type)) ? null : copyOfLoser(loser, typeNamed),
  };
}
