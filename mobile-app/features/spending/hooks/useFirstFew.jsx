import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components/index.js';

const AT_A_TIME = 12;

/** The start of a long list, and a `moreRow` that shows more of it. */
export function useFirstFew(items) {
  const { t } = useTranslation();
  const [count, setCount] = useState(AT_A_TIME);
  return {
    shown: items.slice(0, count),
    moreRow: items.length > count && (
      <ActionButton variant="plain" label={t('common.showMore')} onPress={() => setCount(count * 2)} />
    ),
  };
}
