import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useDevice, useFormats, useSnackbar, useToday, useVault } from '../../../../hooks/index.js';
import { wallClock } from '../../../../utils/dates/index.js';
import { useReminderConsent } from '../../../reminders/index.js';
import { addItem } from '../../services/quickAdd.js';

/** Gives `save(item, understood)`, which saves once however often it is called, and then calls `onSaved`. */
export function useSaveDraft(onSaved) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const vault = useVault();
  const act = useAction();
  const show = useSnackbar();
  const formats = useFormats();
  const today = useToday();
  const askForReminders = useReminderConsent();
  const isSpent = useRef(false);

  function confirmation({ kind, date, time }) {
    if (!date) return t('quickAdd.added');
    const when = time ? formats.relativeMoment(wallClock(date, time), today) : formats.relativeDay(date, today);
    return t(`quickAdd.addedFor.${kind}`, { when });
  }

  return async (item, understood) => {
    if (isSpent.current) return;
    isSpent.current = true;
    const { ok } = await act(() => addItem(vault, item), confirmation(understood));
    isSpent.current = ok;
    if (!ok) return;
    haptics.success();
    onSaved();
    if (item.reminderMin !== null && !(await askForReminders())) {
      show({ message: t('common.permissionOff.notifications'), isError: true });
    }
  };
}
