import { editAttachments, removeAttachment, updateAttachment } from '../../../services/attachments/index.js';
import { sortBy } from '../../../utils/collections.js';
import { withCover } from '../model/index.js';

export const photosOf = (entryId) => ({ type: 'entry', id: entryId, field: 'photos' });

export const captionPhoto = (vault, { entryId, mediaId }, caption) =>
  updateAttachment(vault, photosOf(entryId), mediaId, { caption });

export const chooseCover = (vault, { entryId, mediaId }) =>
  editAttachments(vault, photosOf(entryId), (photos) => withCover(photos, mediaId));

/** Photos that arrived since `mediaIds` was read stay at the end. */
export const orderPhotos = (vault, entryId, mediaIds) =>
  editAttachments(vault, photosOf(entryId), (photos) =>
    sortBy(photos, ({ mediaId }) => (mediaIds.includes(mediaId) ? mediaIds.indexOf(mediaId) : Infinity)),
  );

export const removePhoto = (vault, { entryId, mediaId }) => removeAttachment(vault, photosOf(entryId), mediaId);
