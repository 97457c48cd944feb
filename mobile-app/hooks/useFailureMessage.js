import { useCallback } from 'react';

import { useSnackbar } from '../context/SnackbarProvider.jsx';
import { AppError, Cancelled } from '../utils/errors.js';
import { useErrorText } from './useErrorText.js';

/** Gives a function that tells the person of an error, unless they cancelled. One that nobody foresaw is logged too. */
export function useFailureMessage() {
  const show = useSnackbar();
  const errorText = useErrorText();
  return useCallback(
    (error) => {
      if (error instanceof Cancelled) return;
      if (!(error instanceof AppError)) console.error(error);
      show({ message: errorText(error), isError: true });
    },
    [show, errorText],
  );
}
