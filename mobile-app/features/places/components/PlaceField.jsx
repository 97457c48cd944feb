import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Column, PickerField } from '../../../components/index.js';
import { PinMap } from '../../../components/map/index.js';
import { makeStyles } from '../../../hooks/index.js';
import { usePlaces } from '../hooks/usePlaces.js';
import { isPinned } from '../model/index.js';
import { PinSheet, PlaceSheet } from './PlaceSheet.jsx';

/** A form's place, over a small map of it. `value` is its id, or null. One with no id yet goes by its `unsaved` name. */
export function PlaceField({ value, unsaved, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const places = usePlaces();
  const [sheet, setSheet] = useState(null);
  const pins = useMemo(() => [places.get(value)].filter(isPinned), [places, value]);
  const place = places.get(value) ?? (unsaved && { name: unsaved });
  const close = () => setSheet(null);
  return (
    <Column gap="sm">
      <PickerField
        label={t('places.place')}
        icon={MapPin}
        text={places.labelOf(value) ?? unsaved}
        onPress={() => setSheet('choose')}
        onClear={() => onChange(null)}
      />
      {pins.length > 0 && <PinMap still pins={pins} style={styles.map} />}
      {place && pins.length === 0 && (
        <ActionButton
          variant="soft"
          compact
          icon={MapPinPlus}
          label={t('places.pin')}
          onPress={() => setSheet('pin')}
        />
      )}
      <PlaceSheet open={sheet === 'choose'} onClose={close} value={value} onChange={onChange} />
      <PinSheet place={sheet === 'pin' && place} onClose={close} onSaved={onChange} />
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  map: { height: 140, borderRadius: radius.md, borderWidth: 1, borderColor: colors.border },
}));
