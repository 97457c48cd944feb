import LockIcon from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { RowGroup, SelectRow, SwitchRow } from '../../../components/index.js';
import { useAction, useFormats } from '../../../hooks/index.js';
import { DELAY_MINUTES } from '../model/index.js';
import { useLock, useTurnLockOn } from './LockProvider.jsx';

export function LockSection() {
  const { t } = useTranslation();
  const formats = useFormats();
  const act = useAction();
  const turnOn = useTurnLockOn();
  const { isOn, delayMin, setDelay, turnOff } = useLock();
  const delays = DELAY_MINUTES.map((value) => ({
    value,
    label: value === 0 ? t('lock.atOnce') : t('lock.after', { duration: formats.duration(value) }),
  }));
  const toggle = (wanted) => (wanted ? turnOn() : act(() => turnOff(t('lock.confirmReason'))));
  return (
    <RowGroup title={t('lock.section')} note={t('lock.note')}>
      <SwitchRow
        icon={LockIcon}
        label={t('lock.switch')}
        detail={t('lock.switchDetail')}
        value={isOn}
        onChange={toggle}
      />
      {isOn && (
        <SelectRow
          icon={Timer}
          title={t('lock.delay')}
          options={delays}
          value={delayMin}
          onChange={(minutes) => act(() => setDelay(minutes, t('lock.confirmReason')))}
        />
      )}
    </RowGroup>
  );
}
