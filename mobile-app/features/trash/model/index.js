import { z } from 'zod';

import { LIVE } from '../../../services/vault/index.js';
import { clamp } from '../../../utils/collections.js';

/** The bucket of what waits in Recently deleted. */
export const TRASH = 'trash';

export const DAYS_IN_TRASH = 30;

const DAY_MS = 86_400_000;

const unlessTrashed = (rules = {}, isTrashed) =>
  Object.fromEntries(
    Object.entries(rules).map(([name, rule]) => [name, (input) => (isTrashed(input) ? undefined : rule(input))]),
  );

/**
 * Wraps what `defineRecordType` takes, for a type that Recently deleted can hold. It gains
 * `trashedAt`, and a trashed record moves to TRASH and out of every summary and digest.
 * It keeps its media. Only `vault.buckets` and `vault.scan` still see it.
 */
export const trashable = (definition) => ({
  ...definition,
  fields: { ...definition.fields, trashedAt: z.int().nullable().default(null) },
  bucket: (record) => (record.trashedAt ? TRASH : (definition.bucket?.(record) ?? LIVE)),
  summaries: unlessTrashed(definition.summaries, (records) => records[0].trashedAt),
  digests: unlessTrashed(definition.digests, (record) => record.trashedAt),
});

/** Whole days until a trashed record goes for good; none when its time is up. */
export const daysLeft = ({ trashedAt }, now) =>
  clamp(Math.ceil(DAYS_IN_TRASH - (now.getTime() - trashedAt) / DAY_MS), 0, DAYS_IN_TRASH);
