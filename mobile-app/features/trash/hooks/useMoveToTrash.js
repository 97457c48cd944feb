import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useDevice, useVault } from '../../../hooks/index.js';
import { moveToTrash } from '../services/index.js';

/** `trash(type, id)` moves a record to Recently deleted and offers Undo. It gives `{ ok }`. */
export function useMoveToTrash() {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const { clock } = useDevice();
  return useCallback(
    (type, id) => act(() => moveToTrash(vault, type, id, clock.now()), t('trash.moved')),
    [act, vault, clock, t],
  );
}
