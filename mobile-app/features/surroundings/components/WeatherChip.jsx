import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Chip, ChipRow, Column, Sheet, Stepper } from '../../../components/index.js';
import { useDevice, useFormats } from '../../../hooks/index.js';
import { useWeatherText } from '../hooks/useWeatherText.js';
import { CONDITIONS } from '../model/index.js';
import { weatherIcon } from './weatherIcons.js';

const MILD = { condition: 'clear', tempC: 15 };
const SHORTCUTS_C = [-10, 0, 10, 20, 30];

/** An entry's weather, which a tap sets, changes or removes by hand. */
export function WeatherChip({ value, onChange }) {
  const { t } = useTranslation();
  const weatherText = useWeatherText();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('surroundings.weather');

  function finish(weather) {
    setIsOpen(false);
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
      <Sheet open={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <WeatherChooser value={value} onChange={finish} />
      </Sheet>
    </>
  );
}

function WeatherChooser({ value, onChange }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const oneDegree = useDevice().locale.temperatureUnit === 'fahrenheit' ? 5 / 9 : 1;
  const [condition, setCondition] = useState(value?.condition ?? MILD.condition);
  const [tempC, setTempC] = useState(value?.tempC ?? MILD.tempC);
  return (
    <>
      <ChipRow>
        {CONDITIONS.map((each) => (
          <Chip
            key={each}
            icon={weatherIcon(each)}
            label={t(`surroundings.conditions.${each}`)}
            selected={each === condition}
            onPress={() => setCondition(each)}
          />
        ))}
      </ChipRow>
      <Stepper
        label={t('surroundings.temperature')}
        variant="display"
        value={tempC}
        text={formats.temperature(tempC)}
        min={-70}
        max={60}
        step={oneDegree}
        onChange={setTempC}
      />
      <ChipRow>
        {SHORTCUTS_C.map((each) => (
          <Chip key={each} label={formats.temperature(each)} onPress={() => setTempC(each)} />
        ))}
      </ChipRow>
      <Column gap="sm">
        <ActionButton
          label={t('common.done')}
          onPress={() => onChange({ condition, tempC: Math.round(tempC * 10) / 10 })}
        />
        {value && (
          <ActionButton variant="plainDanger" label={t('surroundings.removeWeather')} onPress={() => onChange(null)} />
        )}
      </Column>
    </>
  );
}
