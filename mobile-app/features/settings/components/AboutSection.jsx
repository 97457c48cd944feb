import HardDrive from 'lucide-react-native/icons/hard-drive';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../../components/index.js';
import { useEraseEverything } from '../../../context/EraseProvider.jsx';
import { useDevice, useDialogs, useFormats, useScreens, useVaultQuery } from '../../../hooks/index.js';
import { nameKey } from '../../../utils/names.js';
import { useConfirmIdentity } from '../../lock/index.js';
import { loadStorageUsed } from '../services/index.js';

export function AboutSection() {
  const { t } = useTranslation();
  const { appInfo, database } = useDevice();
  const formats = useFormats();
  const screens = useScreens();
  const { data: bytes } = useVaultQuery(['settings', 'storage'], (vault) => loadStorageUsed(vault, database), {
    staleTime: 0,
  });
  return (
    <RowGroup title={t('settings.about')}>
      <ListRow icon={ShieldCheck} title={t('settings.privacy.title')} onPress={() => screens.open('WhatLeaves')} />
      <ListRow icon={Heart} title={t('settings.credits.title')} onPress={() => screens.open('Credits')} />
      <ListRow icon={HardDrive} title={t('settings.storage')} value={bytes && formats.fileSize(bytes)} />
      <ListRow icon={Info} title={t('settings.version')} value={appInfo.version} />
    </RowGroup>
  );
}

export function EraseSection() {
  const { t } = useTranslation();
  const { askText } = useDialogs();
  const confirmIdentity = useConfirmIdentity();
  const eraseEverything = useEraseEverything();

  async function erase() {
    const word = t('settings.erase.word');
    const label = t('settings.erase.type', { word });
    const typed = await askText({
      title: t('settings.erase.question'),
      message: t('settings.erase.message'),
      label,
      confirmLabel: t('settings.erase.confirm'),
      danger: true,
      autoCapitalize: 'none',
      validate: (text) => nameKey(text) !== nameKey(word) && label,
    });
    if (typed && (await confirmIdentity())) eraseEverything();
  }

  return (
    <RowGroup>
      <ListRow danger icon={Trash} title={t('settings.erase.title')} trailing={null} onPress={erase} />
    </RowGroup>
  );
}
