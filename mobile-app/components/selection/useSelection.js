import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackButton } from '../../hooks/useBackButton.js';
import { useLatest } from '../../hooks/useLatest.js';
import { toggled } from '../../utils/collections.js';

/** The `ids` of the rows picked to be acted on together, and their count in `words`. Both are null until the first `toggle`. */
export function useSelection() {
  const { t } = useTranslation();
  const [ids, setIds] = useState(null);
  const end = useLatest(() => setIds(null));
  const toggle = useLatest((id) => setIds((last) => toggled(last ?? [], id)));
  useBackButton(ids !== null, end);
  return useMemo(
    () => ({ ids, words: ids && t('common.selection.count', { count: ids.length }), setIds, toggle, end }),
    [ids, t, toggle, end],
  );
}
