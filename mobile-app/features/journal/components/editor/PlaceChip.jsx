import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../../components/index.js';
import { useVaultSnapshot } from '../../../../hooks/index.js';
import { PlaceSheet, usePlaces } from '../../../places/index.js';
import { loadUsualPlaceIds } from '../../services/index.js';

export function PlaceChip({ value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { data: usualIds } = useVaultSnapshot(loadUsualPlaceIds);
  const name = usePlaces().labelOf(value);
  const label = t('journal.editor.place');
  return (
    <>
      <Chip
        icon={MapPin}
        label={name ?? label}
        spokenLabel={name ? t('common.labelledValue', { label, value: name }) : t('journal.editor.addPlace')}
        onPress={() => setIsOpen(true)}
      />
      <PlaceSheet
        open={isOpen}
        onClose={() => setIsOpen(false)}
        value={value}
        usualIds={usualIds}
        onChange={onChange}
      />
    </>
  );
}
