import HardDrive from 'lucide-react-native/icons/hard-drive';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../../components/index.js';
import { useDevice, useFormats, useLook, useScreens } from '../../../hooks/index.js';
import { useDamageWords } from '../hooks/useDamageWords.js';
import { useStorageUsed } from '../hooks/useStorageUsed.js';

export function AboutSection() {
  const { t } = useTranslation();
  const { appInfo } = useDevice();
  const { colors } = useLook();
  const formats = useFormats();
  const screens = useScreens();
  const damageWords = useDamageWords();
  const { data: used } = useStorageUsed();
  return (
    <RowGroup title={t('settings.about')}>
      <ListRow
        icon={HardDrive}
        title={t('settings.storage.title')}
        value={used && formats.fileSize(used.bytes)}
        onPress={() => screens.open('Storage')}
        {...(damageWords && { icon: TriangleAlert, color: colors.warning, detail: damageWords })}
      />
      <ListRow icon={ShieldCheck} title={t('settings.privacy.title')} onPress={() => screens.open('WhatLeaves')} />
      <ListRow icon={Heart} title={t('settings.credits.title')} onPress={() => screens.open('Credits')} />
      <ListRow icon={Scale} title={t('settings.licences')} onPress={() => screens.open('Licences')} />
      <ListRow icon={Info} title={t('settings.version')} value={appInfo.version} />
    </RowGroup>
  );
}
