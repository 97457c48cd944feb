import Archive from 'lucide-react-native/icons/archive';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice, useIsOnScreen, useOffer, useToday, useVault } from '../../../hooks/index.js';
import { useUnreadableCount } from '../hooks/useUnreadableCount.js';
import { claimReminder } from '../services/reminder.js';

const UPKEEP_DELAY_MS = 20_000;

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

/** Says once that a record would not open. Settings goes on saying it. */
export function DamageAlert() {
  const { t } = useTranslation();
  const count = useUnreadableCount();
  const offer = useOffer();
  const hasTold = useRef(false);
  useEffect(() => {
    if (count === 0 || hasTold.current) return;
    hasTold.current = true;
    offer({
      message: t('backup.damage.title', { count }),
      isError: true,
      label: t('backup.damage.action'),
      screen: 'Settings',
    });
  }, [count, offer, t]);
  return null;
}

/** Takes up what a newer release wrote at once, and sweeps unused media when launch is well over. */
export function VaultUpkeep() {
  const vault = useVault();
  const today = useToday();
  useEffect(() => void vault.transfer.adoptParked().catch(console.warn), [vault]);
  useEffect(() => {
    const timer = setTimeout(() => vault.media.sweep().catch(console.warn), UPKEEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [vault, today]);
  return null;
}
