import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../../hooks/index.js';
import { CONDITIONS } from '../model/index.js';

/** Gives `(weather) => "Clear, 18°C"`. */
export function useWeatherText() {
  const { t } = useTranslation();
  const formats = useFormats();
  return useCallback(
    ({ condition, tempC }) =>
      [
        CONDITIONS.includes(condition) ? t(`surroundings.conditions.${condition}`) : condition,
        tempC != null && formats.temperature(tempC),
      ]
        .filter(Boolean)
        .join(', '),
    [formats, t],
  );
}
