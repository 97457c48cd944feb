import { useState } from 'react';

import { useBackButton, useLatest } from '../../../hooks/index.js';
import { toggled } from '../../../utils/collections.js';

/** The `ids` of the notes picked to move or delete together. They are null until the first `toggle`. */
export function useSelection() {
  const [ids, setIds] = useState(null);
  const end = () => setIds(null);
  const toggle = useLatest((id) => setIds((last) => toggled(last ?? [], id)));
  useBackButton(ids !== null, end);
  return { ids, toggle, end };
}
