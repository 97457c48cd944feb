import { AppError, Cancelled } from '../../../utils/errors.js';
import { mediaTypeOf } from '../../../utils/mediaTypes.js';
import { storePhoto } from '../../photos/services/index.js';

const NOT_SAVED = 'common.errors.notSaved';

function diskFailure(cause) {
  throw new AppError(NOT_SAVED, {}, { cause });
}

const STORES = {
  async photo(tools, copy, { words, moment, position }) {
    const { photo, media } = await storePhoto(tools, copy, { keepOriginal: true });
    return { media, photo: { ...photo, caption: words, takenAt: moment, position } };
  },

  async audio({ vault }, copy, { words, moment, durationSec }) {
    if (!copy.mimeType?.startsWith('audio/')) return { trouble: 'unreadable' };
    const media = await vault.media.store(copy, { kind: 'audio', mimeType: copy.mimeType });
    return { media: [media], memo: { mediaId: media.id, title: words, recordedAt: moment, durationSec } };
  },
};

export const canImport = ({ kind, file }) => Boolean(STORES[kind] && file);

/**
 * Unpacks one attachment and encrypts it. It throws only for what must stop the import:
 * a full disk, or Cancel.
 * @returns {Promise<{ media: object[], photo?: object, memo?: object } | { trouble: string }>}
 */
export async function importAttachment(tools, attachment, onPiece) {
  if (!canImport(attachment)) return { trouble: STORES[attachment.kind] ? 'missing' : attachment.kind };
  const copy = await tools.files.create('import', 'application/octet-stream').catch(diskFailure);
  try {
    await attachment.file.pour(async (bytes) => {
      await copy.append(bytes).catch(diskFailure);
      await onPiece(bytes.length);
    });
    copy.mimeType = await mediaTypeOf(copy);
    return await STORES[attachment.kind](tools, copy, attachment);
  } catch (error) {
    if (error instanceof Cancelled || error.messageKey === NOT_SAVED) throw error;
    return { trouble: 'unreadable' };
  } finally {
    await copy.release();
  }
}
