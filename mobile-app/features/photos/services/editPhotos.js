import { editAttachments, removeAttachment, updateAttachment } from '../../../services/attachments/index.js';
import { sortBy } from '../../../utils/collections.js';
import { withCover } from '../model/index.js';

export const photosOf = (owner) => ({ ...owner, field: 'photos' });

export const captionPhoto = (vault, { owner, mediaId }, caption) =>
  updateAttachment(vault, photosOf(owner), mediaId, { caption });

export const chooseCover = (vault, { owner, mediaId }) =>
  editAttachments(vault, photosOf(owner), (photos) => withCover(photos, mediaId));

/** Photos that arrived since `mediaIds` was read stay at the end. */
export const orderPhotos = (vault, owner, mediaIds) =>
  editAttachments(vault, photosOf(owner), (photos) =>
    sortBy(photos, ({ mediaId }) => (mediaIds.includes(mediaId) ? mediaIds.indexOf(mediaId) : Infinity)),
  );

export const removePhoto = (vault, { owner, mediaId }) => removeAttachment(vault, photosOf(owner), mediaId);
