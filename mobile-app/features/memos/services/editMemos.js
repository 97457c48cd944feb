import { removeAttachment, updateAttachment } from '../../../services/attachments/index.js';

export const memosOf = (entryId) => ({ type: 'entry', id: entryId, field: 'memos' });

export const updateMemo = (vault, entryId, { mediaId }, fields) =>
  updateAttachment(vault, memosOf(entryId), mediaId, fields);

export const removeMemo = (vault, entryId, { mediaId }) => removeAttachment(vault, memosOf(entryId), mediaId);
