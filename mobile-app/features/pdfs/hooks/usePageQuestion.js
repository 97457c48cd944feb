import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../../hooks/index.js';
import { positionTyped } from '../model/pages.js';

/** Asks for a page's number, and gives its position (from 0), or null if there was no answer. */
export function usePageQuestion() {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  return async (count, words) => {
    const text = await dialogs.askText({
      ...words,
      label: t('pdfs.goTo.label'),
      placeholder: t('pdfs.pages.range', { first: 1, last: count }),
      inputMode: 'numeric',
      validate: (typed) => positionTyped(typed, count) === null && t('pdfs.goTo.outOfRange', { last: count }),
    });
    return positionTyped(text, count);
  };
}
