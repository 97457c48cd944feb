import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useDevice, useVault } from '../../../hooks/index.js';
import { moveToTrash } from '../services/index.js';

/** `trash(type, ids)` moves one record, or a list of them, to Recently deleted and offers Undo. It gives `{ ok }`. */
export function useMoveToTrash() {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const { clock } = useDevice();
  return useCallback(
    (type, ids) => act(() => moveToTrash(vault, type, ids, clock.now()), t('trash.moved')),
    [act, vault, clock, t],
  );
}
