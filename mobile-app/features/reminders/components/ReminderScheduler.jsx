import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useContributions,
  useDevice,
  useFormats,
  useIsOnScreen,
  useNow,
  useOpenFromOutside,
  usePermission,
  useUpkeep,
} from '../../../hooks/index.js';
import { reschedule } from '../services/index.js';

/** Keeps the system's notifications in step with the data, and opens what a tapped one is about. */
export function ReminderScheduler() {
  const { t } = useTranslation();
  const device = useDevice();
  const formats = useFormats();
  const open = useOpenFromOutside();
  const sources = useContributions('reminders');
  const isUnlocked = useIsOnScreen();
  const { ensure, isGranted, isDenied } = usePermission('notifications');
  // While the app stays open, those that have fired make room for more.
  const [hour] = useNow().split(':');

  useUpkeep([isGranted, isUnlocked, hour], async (vault, signal) => {
    const { needsPermission } = await reschedule({ vault, device, sources, t, formats }, signal);
    // A backup or a sync can bring reminders to a phone that was never asked.
    const canAsk = !isDenied && isUnlocked && device.appState.current() === 'active';
    if (needsPermission && canAsk) await ensure();
  });

  useEffect(() => device.notifications.onOpen(({ screen, params }) => open(screen, params)), [device, open]);

  return null;
}
