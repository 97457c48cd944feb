import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../context/SnackbarProvider.jsx';
import { AppError, Cancelled } from '../utils/errors.js';
import { useErrorText } from './useErrorText.js';

/**
 * `act(work, doneMessage?)` runs what a person asked for, and tells them if it failed.
 * With a message it confirms, and offers Undo if the work returned `undo`, as `vault.write` does.
 * It never throws: it gives `{ ok, value }`.
 */
export function useAction() {
  const { t } = useTranslation();
  const show = useSnackbar();
  const errorText = useErrorText();

  const attempt = useCallback(
    async (work) => {
      try {
        return { ok: true, value: await work() };
      } catch (error) {
        if (error instanceof Cancelled) return { ok: false };
        if (!(error instanceof AppError)) console.error(error);
        show({ message: errorText(error), isError: true });
        return { ok: false };
      }
    },
    [show, errorText],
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
