import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useDevice, useFormats, useSnackbar, useToday, useVault } from '../../../../hooks/index.js';
import { wallClock } from '../../../../utils/dates/index.js';
import { useReminderConsent } from '../../../reminders/index.js';
import { useTimelyReminder } from '../../hooks/useTimelyReminder.js';
import { scheduleOf } from '../../model/schedule.js';
import { addItem } from '../../services/itemDrafts.js';

/** Gives `save(draft)`, which saves once however often it is called, and then calls `onSaved`. */
export function useSaveDraft(onSaved) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const vault = useVault();
  const act = useAction();
  const show = useSnackbar();
  const formats = useFormats();
  const today = useToday();
  const askForReminders = useReminderConsent();
  const withTimelyReminder = useTimelyReminder();
  const isSpent = useRef(false);

  function confirmation({ result }) {
    const { kind, day, time } = scheduleOf(result);
    if (!day) return t('quickAdd.added');
    const when = time ? formats.relativeMoment(wallClock(day, time), today) : formats.relativeDay(day, today);
    return t(`quickAdd.addedFor.${kind}`, { when });
  }

  return async (draft) => {
    if (isSpent.current) return;
    isSpent.current = true;
    const { ok, value } = await act(async () => addItem(vault, await withTimelyReminder(draft)), confirmation);
    isSpent.current = ok;
    if (!ok) return;
    haptics.success();
    onSaved();
    if (value.result.reminderMin !== null && !(await askForReminders())) {
      show({ message: t('common.permissionOff.notifications'), isError: true });
    }
  };
}
