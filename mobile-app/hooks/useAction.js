import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../context/SnackbarProvider.jsx';
import { useFailureMessage } from './useFailureMessage.js';

/**
 * `act(work, doneMessage?)` runs what a person asked for, and tells them if it failed.
 * With a message it confirms, and offers Undo if the work returned `undo`, as `vault.write` does.
 * It never throws: it gives `{ ok, value }`.
 */
export function useAction() {
  const { t } = useTranslation();
  const show = useSnackbar();
  const showFailure = useFailureMessage();

  const attempt = useCallback(
    async (work) => {
      try {
        return { ok: true, value: await work() };
      } catch (error) {
        showFailure(error);
        return { ok: false };
      }
    },
    [showFailure],
  );

  return useCallback(
    async (work, doneMessage) => {
      const outcome = await attempt(work);
      if (outcome.ok && doneMessage) {
        const undo = outcome.value?.undo;
        show({
          message: typeof doneMessage === 'function' ? doneMessage(outcome.value) : doneMessage,
          action: undo && { label: t('common.undo'), onPress: () => attempt(undo) },
        });
      }
      return outcome;
    },
    [attempt, show, t],
  );
}
