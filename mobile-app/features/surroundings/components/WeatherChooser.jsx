import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  AppText,
  ChoiceGrid,
  Column,
  Glyph,
  Row,
  SheetFooter,
  Stepper,
  Tappable,
} from '../../../components/index.js';
import { makeStyles, useDevice, useFormats, useLook } from '../../../hooks/index.js';
import { CONDITIONS } from '../model/index.js';
import { weatherIcon } from './weatherIcons.js';

const MILD = { condition: 'clear', tempC: 15 };
// In Celsius, as weather is stored, but round in the scale that shows.
const SCALES = {
  celsius: { degree: 1, shortcuts: [-10, 0, 10, 20, 30] },
  fahrenheit: { degree: 5 / 9, shortcuts: [10, 30, 50, 70, 90].map((degrees) => ((degrees - 32) * 5) / 9) },
};

export function WeatherChooser({ value, onChange }) {
  const { t } = useTranslation();
  const [condition, setCondition] = useState(value?.condition ?? MILD.condition);
  const [tempC, setTempC] = useState(value?.tempC ?? MILD.tempC);
  return (
    <>
      <Conditions value={condition} onChange={setCondition} />
      <Temperature value={tempC} onChange={setTempC} />
      {value && (
        <ActionButton variant="plainDanger" label={t('surroundings.removeWeather')} onPress={() => onChange(null)} />
      )}
      <SheetFooter>
        <ActionButton
          label={t('common.done')}
          onPress={() => onChange({ condition, tempC: Math.round(tempC * 10) / 10 })}
        />
      </SheetFooter>
    </>
  );
}

function Conditions({ value, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row wrap role="radiogroup" aria-label={t('surroundings.weather')} style={styles.grid}>
      {CONDITIONS.map((condition) => {
        const isChosen = condition === value;
        const tone = isChosen ? 'accent' : 'secondary';
        return (
          <Tappable
            key={condition}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(condition)}
            style={[styles.tile, isChosen && styles.chosen]}
          >
            <Glyph icon={weatherIcon(condition)} size={24} tone={tone} />
            <AppText variant="badge" tone={tone} centered>
              {t(`surroundings.conditions.${condition}`)}
            </AppText>
          </Tappable>
        );
      })}
    </Row>
  );
}

function Temperature({ value, onChange }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { degree, shortcuts } = SCALES[useDevice().locale.temperatureUnit] ?? SCALES.celsius;
  const label = t('surroundings.temperature');
  const options = shortcuts.map((tempC) => ({ value: tempC, label: formats.temperature(tempC) }));
  return (
    <Column gap="sm">
      <Stepper
        label={label}
        variant="display"
        value={value}
        text={formats.temperature(value)}
        min={-70}
        max={60}
        step={degree}
        onChange={onChange}
      />
      <ChoiceGrid
        label={label}
        options={options}
        columns={useLook().largeText ? 3 : 5}
        value={value}
        onChange={onChange}
      />
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.tint },
}));
