import { useState } from 'react';

import { useVaultQuery } from '../../../hooks/index.js';
import { isSpending } from '../model/index.js';
import { findUncategorised } from '../services/index.js';

/**
 * Once an uncategorised transaction is given a category, the others from its merchant can have it too.
 * `ids` are theirs, for as long as the person agrees.
 */
export function useFellows(start, values, catalogue) {
  const [isOn, setIsOn] = useState(true);
  const lacksCategory = Boolean(start.id && start.merchant) && !catalogue.category(start.categoryId);
  const { data = [] } = useVaultQuery(
    ['spending', 'uncategorised', start.merchant],
    (vault) => findUncategorised(vault, start.merchant),
    { enabled: lacksCategory, gcTime: 0 },
  );
  const ids = lacksCategory && values.categoryId && isSpending(values) ? data.filter((id) => id !== start.id) : [];
  return { count: ids.length, isOn, setIsOn, ids: isOn ? ids : [] };
}
