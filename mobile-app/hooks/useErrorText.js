import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Words for any failure: an AppError's own, or a general apology. */
export function useErrorText() {
  const { t } = useTranslation();
  return useCallback((error) => t(error?.messageKey ?? 'common.errors.unexpected', error?.values), [t]);
}
