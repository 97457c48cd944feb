import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice, useFormats, useToday, useUpkeep } from '../../../hooks/index.js';
import { useIsLockOn } from '../../lock/index.js';
import { createPublisher, loadSnapshot } from '../services/index.js';

/** Writes the widgets' snapshot after each change. */
export function WidgetFeed() {
  const { t } = useTranslation();
  const device = useDevice();
  const formats = useFormats();
  const today = useToday();
  const isPrivate = useIsLockOn();
  const publish = useMemo(() => createPublisher(device), [device]);

  useUpkeep([today, isPrivate], async (vault, signal) =>
    publish(await loadSnapshot(vault, { today, isPrivate, t, formats }), signal),
  );

  return null;
}
