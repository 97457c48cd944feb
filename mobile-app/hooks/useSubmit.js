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

  async function save(values) {
    const { ok, value } = await act(() => onSave(values), savedMessage);
    if (ok) onSaved?.(value, values);
  }

  // In a long form the field at fault may be out of sight.
  const complain = () =>
    Object.keys(form.getValues()).length > 1 && show({ message: t('common.errors.checkFields'), isError: true });

  return async () => {
    if (isSaving.current) return;
    isSaving.current = true;
    try {
      await form.handleSubmit(save, complain)();
    } finally {
      isSaving.current = false;
    }
  };
}
