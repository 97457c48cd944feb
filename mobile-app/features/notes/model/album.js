import { z } from 'zod';

import { searchWords } from '../../../services/search/index.js';
import { defineRecordType } from '../../../services/vault/index.js';
import { derivedId } from '../../../utils/ids.js';
import { coverOf, photoMediaIds, photoSchema } from '../../photos/model/index.js';

export const captionsOf = (photos) => photos.map(({ caption }) => caption).filter(Boolean);

/** What cards and search need of a note's photos. */
function glanceOf({ noteId, photos }) {
  if (photos.length === 0) return undefined;
  return { noteId, thumbnailId: coverOf(photos).thumbnailId, words: searchWords(...captionsOf(photos)) };
}

// A note's photos are a record apart, so that adding one never collides with typing on another phone.
// Release 1.0 does not know this type, and so sweeps no media from a vault that holds one.
export const albumType = defineRecordType({
  name: 'noteAlbum',
  fields: { noteId: z.string(), photos: z.array(photoSchema).default([]) },
  describe: ({ photos }) => captionsOf(photos).join(', '),
  digests: { glance: glanceOf },
  mediaIds: ({ photos }) => photoMediaIds(photos),
});

/** @returns {import('../../photos/model/photo.js').PhotoOwner} */
export const albumOf = (noteId) => ({ type: 'noteAlbum', id: derivedId('noteAlbum', noteId) });
