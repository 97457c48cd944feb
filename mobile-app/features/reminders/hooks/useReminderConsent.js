import { useTranslation } from 'react-i18next';

import { useDialogs, useLatest, usePermission, useSetting } from '../../../hooks/index.js';
import { reminderTitlesSetting } from '../model/index.js';

/**
 * Call the result when a person sets a reminder. It asks for the permission if it has to, offers
 * titles the first time, and gives true if reminders can reach them.
 */
export function useReminderConsent() {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const { ensure } = usePermission('notifications');
  const [showTitles, setShowTitles] = useSetting(reminderTitlesSetting);

  const offerTitles = () =>
    confirm({
      title: t('reminders.offer.title'),
      message: t('reminders.offer.message'),
      confirmLabel: t('reminders.offer.confirm'),
      cancelLabel: t('reminders.offer.cancel'),
    });

  return useLatest(async () => {
    if (!(await ensure())) return false;
    if (showTitles === null) await setShowTitles(await offerTitles());
    return true;
  });
}
