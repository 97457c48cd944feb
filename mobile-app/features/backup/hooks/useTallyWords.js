import { useTranslation } from 'react-i18next';

import { useFormats } from '../../../hooks/index.js';
import { tally } from '../model/tally.js';

/** Gives words for counts by record type, such as "3 notes, 1 other record". With nothing to count, they are empty. */
export function useTallyWords() {
  const { t } = useTranslation();
  const formats = useFormats();
  const inWords = ({ kind, count }) =>
    t('backup.counted', { number: formats.number(count), kind: t(`backup.kinds.${kind}`, { count }) });

  return function tallyWords(countsByType) {
    const { named, others } = tally(countsByType);
    const rest = { kind: named.some(({ count }) => count > 0) ? 'others' : 'records', count: others };
    return [...named, rest]
      .filter(({ count }) => count > 0)
      .map(inWords)
      .join(t('backup.listSeparator'));
  };
}
