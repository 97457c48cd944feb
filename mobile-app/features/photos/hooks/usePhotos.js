import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useVaultQuery } from '../../../hooks/index.js';
import { loadJournalPhotos, loadPhotosOf } from '../services/index.js';

/** A query of the photos of one `owner`, of many `entryIds`, or with neither, of the whole journal. */
export function usePhotos({ owner, entryIds }) {
  const select = useCallback(
    (photos) => {
      const wanted = new Set(entryIds);
      return entryIds ? photos.filter((photo) => wanted.has(photo.owner.id)) : photos;
    },
    [entryIds],
  );
  const load = (vault) => (owner ? loadPhotosOf(vault, owner) : loadJournalPhotos(vault));
  return useVaultQuery(['photos', owner ?? 'all'], load, { select });
}

/** What a screen reader calls a photo: where it comes in its entry, and its caption. */
export function usePhotoLabel() {
  const { t } = useTranslation();
  return ({ caption }, index, total) => {
    const label = t('photos.numbered', { number: index + 1, total });
    return caption ? t('common.labelledValue', { label, value: caption }) : label;
  };
}
