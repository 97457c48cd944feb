import { z } from 'zod';

import { defineRecordType, LIVE } from '../../../services/vault/index.js';
import { docSchema } from '../../../utils/richText/index.js';

export const VERSIONS_KEPT = 50;

const SNAPSHOT_GAP_MS = 5 * 60_000;

export const versionType = defineRecordType({
  name: 'noteVersion',
  fields: {
    noteId: z.string(),
    title: z.string().default(''),
    body: docSchema,
    savedAt: z.int(),
    reason: z.enum(['edit', 'beforeRestore', 'restore', 'conflict']).default('edit'),
    words: z.int().default(0),
    // Words, against the version before.
    added: z.int().default(0),
    removed: z.int().default(0),
  },
  describe: (version) => version.title,
  // A losing edit stays out of its note's bucket: there it would be pruned, and no list would know of it.
  bucket: ({ reason, noteId }) => (reason === 'conflict' ? LIVE : noteId),
  longFields: ['body'],
});

/** At most one in five minutes. A version dated far ahead, by a phone with a wrong clock, holds none up. */
export const isSnapshotDue = (versions, at) =>
  versions.every(({ savedAt }) => Math.abs(at - savedAt) >= SNAPSHOT_GAP_MS);

/**
 * The date for the snapshot that a text missed when it was `editedAt`. If that was too soon after
 * the `latest` version it takes the next free turn, unless the session that begins `now` needs that.
 */
export function missedSnapshotAt(latest, editedAt, now) {
  const nextTurn = (latest?.savedAt ?? 0) + SNAPSHOT_GAP_MS;
  return nextTurn + SNAPSHOT_GAP_MS <= now ? Math.max(editedAt, nextTurn) : editedAt;
}
