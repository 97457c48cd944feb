import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { isDamagedDatabase } from '../utils/errors.js';

const keyOf = (error) => (isDamagedDatabase(error) ? 'common.errors.databaseDamaged' : error?.messageKey);

/** Words for any failure: an AppError's own, or a general apology. */
export function useErrorText() {
  const { t } = useTranslation();
  return useCallback((error) => t(keyOf(error) ?? 'common.errors.unexpected', error?.values), [t]);
}
