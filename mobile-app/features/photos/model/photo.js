import { z } from 'zod';

import { wallClockSchema } from '../../../utils/dates/index.js';

/**
 * The record whose `photos` hold a photo: an entry, or a note's album.
 * @typedef {{ type: string, id: string }} PhotoOwner
 */

/** @returns {PhotoOwner} */
export const entryOwner = (id) => ({ type: 'entry', id });

/** One of those `photos`. It is known by its `mediaId`. */
export const photoSchema = z.looseObject({
  mediaId: z.string(),
  thumbnailId: z.string(),
  /** Width over height, once upright. */
  aspect: z.number().positive(),
  caption: z.string().default(''),
  isCover: z.boolean().default(false),
  takenAt: wallClockSchema.nullable().default(null),
  position: z.object({ lat: z.number(), lng: z.number() }).nullable().default(null),
});

export const photoMediaIds = (photos) => photos.flatMap(({ mediaId, thumbnailId }) => [mediaId, thumbnailId]);

/** The photo that stands for the rest: the chosen one, or else the first. */
export const coverOf = (photos) => photos.find(({ isCover }) => isCover) ?? photos[0];

export const withCover = (photos, mediaId) => photos.map((photo) => ({ ...photo, isCover: photo.mediaId === mediaId }));

/** What the grid of all photos needs of an entry. */
export function photoDigest({ day, time, photos }) {
  if (photos.length === 0) return undefined;
  return {
    day,
    time,
    photos: photos.map(({ mediaId, thumbnailId, aspect, caption }) => ({ mediaId, thumbnailId, aspect, caption })),
  };
}
