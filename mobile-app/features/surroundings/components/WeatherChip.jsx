import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Notice, Sheet } from '../../../components/index.js';
import { usePermission } from '../../../hooks/index.js';
import { useWeatherText } from '../hooks/useWeatherText.js';
import { WeatherChooser } from './WeatherChooser.jsx';
import { weatherIcon } from './weatherIcons.js';

/** An entry's weather, which a tap sets, changes or removes by hand. `needsLocation` is what `useSurroundings` gave. */
export function WeatherChip({ value, needsLocation, onChange }) {
  const { t } = useTranslation();
  const weatherText = useWeatherText();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('surroundings.weather');
  const close = () => setIsOpen(false);

  function finish(weather) {
    close();
    onChange(weather);
  }

  return (
    <>
      <Chip
        icon={weatherIcon(value?.condition)}
        label={value ? weatherText(value) : label}
        spokenLabel={value ? t('common.labelledValue', { label, value: weatherText(value) }) : label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet open={isOpen} title={label} onClose={close}>
        {needsLocation && !value && <LocationOffer onAllowed={close} />}
        <WeatherChooser value={value} onChange={finish} />
      </Sheet>
    </>
  );
}

function LocationOffer({ onAllowed }) {
  const { t } = useTranslation();
  const { ensure } = usePermission('location');
  const allow = { label: t('surroundings.automatic.allow'), onPress: async () => (await ensure()) && onAllowed() };
  return <Notice icon={LocateFixed} message={t('surroundings.automatic.message')} actions={[allow]} />;
}
