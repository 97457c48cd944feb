import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';

import { Column, ListRow, Notice, RowGroup } from '../../../components/index.js';
import { useDevice, useFormats, useScreens, useSetting, useToday, useVaultQuery } from '../../../hooks/index.js';
import { localWallClock } from '../../../utils/dates/index.js';
import { isBackupOverdue, lastBackupSetting } from '../services/reminder.js';

export function BackupSection() {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const screens = useScreens();
  const formats = useFormats();
  const today = useToday();
  const [lastBackupAt] = useSetting(lastBackupSetting);
  const overdue = useVaultQuery(['backup', 'overdue', today], (vault) => isBackupOverdue(vault, clock.now()), {
    staleTime: 0,
  });
  const when = lastBackupAt && formats.relativeMoment(localWallClock(new Date(lastBackupAt)), today);

  return (
    <Column gap="sm">
      <RowGroup title={t('backup.title')} note={t('backup.note')}>
        <ListRow
          icon={Archive}
          title={t('backup.backUpNow')}
          detail={when ? t('backup.last', { when }) : t('backup.never')}
          onPress={() => screens.open('ExportBackup')}
        />
        <ListRow icon={ArchiveRestore} title={t('backup.restore')} onPress={() => screens.open('ImportBackup')} />
      </RowGroup>
      {overdue.data && <Notice title={t('backup.overdue.message')} message={t('backup.overdue.detail')} />}
    </Column>
  );
}
