import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';

import { Column, PermissionPrompt, RowGroup, SwitchRow } from '../../../components/index.js';
import { usePermission, useSetting } from '../../../hooks/index.js';
import { useHealthAccess } from '../hooks/useHealthAccess.js';
import { autoPlaceSetting } from '../model/index.js';

export function SurroundingsSection() {
  const { t } = useTranslation();
  const health = useHealthAccess();
  const permission = usePermission('location');
  const [wantsPlace, setWantsPlace] = useSetting(autoPlaceSetting);

  async function choosePlace(wanted) {
    await setWantsPlace(wanted);
    if (wanted) await permission.ensure();
  }

  return (
    <Column gap="sm">
      <RowGroup title={t('surroundings.settings.title')}>
        <SwitchRow
          icon={LocateFixed}
          label={t('surroundings.settings.place')}
          value={wantsPlace && permission.isGranted}
          onChange={choosePlace}
        />
        <SwitchRow
          icon={HeartPulse}
          label={t('surroundings.health.title')}
          value={health.isOn}
          onChange={health.isOn ? health.turnOff : health.turnOn}
        />
      </RowGroup>
      {wantsPlace && <PermissionPrompt name="location" />}
    </Column>
  );
}
