import { useTranslation } from 'react-i18next';

import { useVaultQuery } from '../../../hooks/index.js';
import { loadAllPhotos, loadEntryPhotos } from '../services/index.js';

/** A query of one entry's photos, or without an id, of all. */
export const usePhotos = (entryId) =>
  useVaultQuery(['photos', entryId ?? 'all'], (vault) =>
    entryId ? loadEntryPhotos(vault, entryId) : loadAllPhotos(vault),
  );

/** What a screen reader calls a photo: where it comes in its entry, and its caption. */
export function usePhotoLabel() {
  const { t } = useTranslation();
  return ({ caption }, index, total) => {
    const label = t('photos.numbered', { number: index + 1, total });
    return caption ? t('common.labelledValue', { label, value: caption }) : label;
  };
}
