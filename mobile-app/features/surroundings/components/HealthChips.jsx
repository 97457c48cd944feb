import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/index.js';
import { useAction, useDevice, useDialogs, useFormats } from '../../../hooks/index.js';
import { useHealthAccess } from '../hooks/useHealthAccess.js';
import { joinHealth } from '../model/index.js';

/** The steps and sleep of an entry's `day`, or a chip that fetches them. */
export function HealthChips({ day, value, onChange }) {
  const { t } = useTranslation();
  const { health } = useDevice();
  const formats = useFormats();
  const dialogs = useDialogs();
  const act = useAction();
  const access = useHealthAccess();
  const title = t('surroundings.health.title');

  async function read() {
    if (!access.isOn && !(await access.turnOn())) return;
    const reading = await health.read(day);
    if (joinHealth(null, reading)) onChange(joinHealth(value, reading));
    else access.sayNothingCame();
  }

  const openMenu = () =>
    dialogs.menu({
      title,
      actions: [
        { label: t('surroundings.health.update'), icon: RefreshCw, onPress: () => act(read) },
        { label: t('surroundings.health.remove'), icon: X, onPress: () => onChange(null) },
      ],
    });

  if (!value) return <Chip icon={HeartPulse} label={title} onPress={() => act(read)} />;
  return (
    <>
      {value.steps != null && (
        <Chip icon={Footprints} label={t('surroundings.health.steps', { count: value.steps })} onPress={openMenu} />
      )}
      {value.sleepMin != null && (
        <Chip
          icon={Moon}
          label={t('surroundings.health.sleep', { duration: formats.duration(value.sleepMin) })}
          onPress={openMenu}
        />
      )}
    </>
  );
}
