import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useHideError, useSnackbar } from '../context/SnackbarProvider.jsx';
import { useAction } from './useAction.js';
import { useLatest } from './useLatest.js';

/**
 * A form's Save: checks it, runs `onSave(values)` through `act`, then `onSaved(result, values)`.
 * A failure leaves the form as it was typed, and a second tap meanwhile does nothing.
 */
export function useSubmit(form, { onSave, onSaved, savedMessage }) {
  const { t } = useTranslation();
  const act = useAction();
  const show = useSnackbar();
  const hideError = useHideError();
  const isSaving = useRef(false);
  const hasFailed = useRef(false);

  // A complaint lasts only until the next try, or until the form is left.
  const withdrawComplaint = useLatest(() => hasFailed.current && hideError());
  useEffect(() => withdrawComplaint, [withdrawComplaint]);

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
    withdrawComplaint();
    try {
      await form.handleSubmit(save, complain)();
    } finally {
      isSaving.current = false;
    }
  };
}
