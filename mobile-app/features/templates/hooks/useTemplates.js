import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useVaultQuery } from '../../../hooks/index.js';
import { PLACEHOLDERS } from '../model/index.js';
import { loadTemplates } from '../services/index.js';

export function useTemplatesQuery() {
  const { t } = useTranslation();
  return useVaultQuery(['templates'], (vault) => loadTemplates(vault, t));
}

export function usePlaceholderLabels() {
  const { t } = useTranslation();
  return useMemo(
    () => Object.fromEntries(PLACEHOLDERS.map((name) => [name, t(`templates.placeholders.${name}`)])),
    [t],
  );
}
