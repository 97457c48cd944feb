import Archive from 'lucide-react-native/icons/archive';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice, useIsOnScreen, useOffer, useToday, useVault } from '../../../hooks/index.js';
import { claimReminder } from '../services/reminder.js';

/** Looks each day, since a phone can keep the app running for weeks, and never behind the lock. */
export function BackupReminder() {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const vault = useVault();
  const offer = useOffer();
  const today = useToday();
  const isUnlocked = useIsOnScreen();
  useEffect(() => {
    if (!isUnlocked) return;
    const remind = (isDue) =>
      isDue &&
      offer({
        message: t('backup.overdue.message'),
        icon: Archive,
        label: t('backup.overdue.action'),
        screen: 'ExportBackup',
      });
    claimReminder(vault, clock.now()).then(remind, console.warn);
  }, [vault, clock, offer, t, today, isUnlocked]);
  return null;
}
