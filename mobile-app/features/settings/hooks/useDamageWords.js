import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useVault } from '../../../hooks/index.js';
import { groupBy } from '../../../utils/collections.js';
import { useTallyWords } from '../../backup/index.js';

/** Says which records have failed to open since launch and are not yet repaired. With none, it is null. */
export function useDamageWords() {
  const { t } = useTranslation();
  const { damage } = useVault();
  const tallyWords = useTallyWords();
  const records = useSyncExternalStore(damage.subscribe, damage.records);
  if (records.length === 0) return null;
  // A tally leaves media out, and here they must count.
  const byType = groupBy(records, ({ type }) => (type === 'media' ? 'file' : type));
  const counts = Object.fromEntries([...byType].map(([type, some]) => [type, some.length]));
  return t('settings.damage.title', { records: tallyWords(counts) });
}
