import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useContributions,
  useDevice,
  useFormats,
  useNow,
  usePermission,
  useScreens,
  useUpkeep,
} from '../../../hooks/index.js';
import { reschedule } from '../services/index.js';

/** Keeps the system's notifications in step with the data, and opens what a tapped one is about. */
export function ReminderScheduler() {
  const { t } = useTranslation();
  const device = useDevice();
  const formats = useFormats();
  const screens = useScreens();
  const sources = useContributions('reminders');
  const tabs = useContributions('tab');
  const { isGranted } = usePermission('notifications');
  // While the app stays open, those that have fired make room for more.
  const [hour] = useNow().split(':');

  useUpkeep([isGranted, hour], (vault, signal) => reschedule({ vault, device, sources, t, formats }, signal));

  useEffect(
    () =>
      device.notifications.onOpen(({ screen, params }) => {
        const show = tabs.some(({ name }) => name === screen) ? screens.showTab : screens.open;
        show(screen, params);
      }),
    [device, screens, tabs],
  );

  return null;
}
