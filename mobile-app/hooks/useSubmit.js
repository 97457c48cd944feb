import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../context/SnackbarProvider.jsx';
import { useAction } from './useAction.js';

/**
 * A form's Save: checks it, runs `onSave(values)` through `act`, then `onSaved(result, values)`.
 * A failure leaves the form as it was typed, and a second tap meanwhile does nothing.
 */
export function useSubmit(form, { onSave, onSaved, savedMessage }) {
  const { t } = useTranslation();
  const act = useAction();
  const show = useSnackbar();
  const isSaving = useRef(false);
  const hasFailed = useRef(false);

  async function save(values) {
    const { ok, value } = await act(() => onSave(values), savedMessage);
    hasFailed.current = !ok;
    if (ok) onSaved?.(value, values);
  }

  function complain() {
    hasFailed.current = true;
    // In a long form the field at fault may be out of sight.
    if (Object.keys(form.getValues()).length > 1) show({ message: t('common.errors.checkFields'), isError: true });
  }

  return async () => {
    if (isSaving.current) return;
    isSaving.current = true;
    // The last try's complaint must not outlive this one.
    if (hasFailed.current) show(null);
    try {
      await form.handleSubmit(save, complain)();
    } finally {
      isSaving.current = false;
    }
  };
}
