import { useTranslation } from 'react-i18next';

import { useFormats } from '../../hooks/useFormats.js';
import { describeRule } from '../../utils/repeats/index.js';

/** `(rrule, start?) => "Every month on the last Friday"` */
export function useRepeatWords() {
  const { t } = useTranslation();
  const formats = useFormats();
  return (rrule, start) => describeRule(rrule, start, { t, formats });
}
