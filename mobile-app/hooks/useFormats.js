import { useTranslation } from 'react-i18next';

import { useDevice } from '../context/DeviceProvider.jsx';
import { createFormats } from '../utils/formats.js';

const formatsByLocale = new WeakMap();

/** Days, times, durations and sizes in the phone's locale. See `createFormats`. */
export function useFormats() {
  const { locale } = useDevice();
  const { t } = useTranslation();
  if (!formatsByLocale.has(locale)) formatsByLocale.set(locale, createFormats(locale, t));
  return formatsByLocale.get(locale);
}
