import { useEffect } from 'react';

import { useAction, useDevice, useSetting, useVault } from '../../../../hooks/index.js';
import { detectionSetting, sourceAppsSetting } from '../../model/index.js';
import { collectNotifications } from '../../services/index.js';

/** Tells the phone which apps to listen to, and brings what it heard into Review. It draws nothing. */
export function BankWatcher() {
  const vault = useVault();
  const device = useDevice();
  const act = useAction();
  const [isOn] = useSetting(detectionSetting);
  const [apps] = useSetting(sourceAppsSetting);

  useEffect(() => {
    const { bankNotifications } = device;
    if (!isOn || apps.length === 0) {
      act(() => bankNotifications.clear());
      return undefined;
    }
    const collect = () => act(() => collectNotifications(vault, device));
    act(() => bankNotifications.watch(apps.map(({ id }) => id))).then(collect);
    return bankNotifications.subscribe(collect);
  }, [act, apps, device, isOn, vault]);

  return null;
}
