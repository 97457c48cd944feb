import { useTranslation } from 'react-i18next';

import { useAction, useDialogs, useSnackbar } from '../../../hooks/index.js';
import { codeField } from '../model/forms.js';
import { useSyncLink } from './useSyncLink.js';

export const CODE_INPUT = { inputMode: 'numeric', autoComplete: 'one-time-code' };

/** Signing out and deleting the account, each with its questions. */
export function useLeaving() {
  const { t } = useTranslation();
  const { link, account } = useSyncLink();
  const dialogs = useDialogs();
  const show = useSnackbar();
  const act = useAction();

  return {
    async signOut() {
      const isSure = await dialogs.confirm({
        title: t('sync.account.signOutTitle'),
        message: t('sync.account.signOutMessage'),
        confirmLabel: t('sync.account.signOut'),
      });
      if (isSure) await act(account.signOut);
    },

    /** @param {{ title: string, message: string }} question */
    async deleteAccount(question) {
      const isSure = await dialogs.confirm({ ...question, confirmLabel: t('sync.signIn.send'), danger: true });
      if (!isSure || !(await act(() => account.requestCode(link))).ok) return;
      const isDeleted = await dialogs.askText({
        ...CODE_INPUT,
        title: t('sync.account.delete'),
        message: t('sync.signIn.codeMessage', { email: link.email }),
        label: t('sync.signIn.code'),
        confirmLabel: t('sync.account.deleteConfirm'),
        danger: true,
        validate: (text) => !codeField.safeParse(text).success && t('sync.problems.code'),
        submit: (text) => account.deleteAccount(codeField.parse(text)),
      });
      if (isDeleted) show({ message: t('sync.account.deleted') });
    },
  };
}
