import Cloud from 'lucide-react-native/icons/cloud';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useTranslation } from 'react-i18next';

import { Column, ListRow, Notice, RowGroup, SwitchRow } from '../../../components/index.js';
import { useAction, useErrorText, useLook, useScreens, useVaultQuery } from '../../../hooks/index.js';
import { useConflicts } from '../hooks/useConflicts.js';
import { useSyncLink } from '../hooks/useSyncLink.js';
import { useSyncStatus } from '../hooks/useSyncStatus.js';

export function SyncSection() {
  const { t } = useTranslation();
  const screens = useScreens();
  const { link } = useSyncLink();
  const parked = useVaultQuery(['sync', 'parked'], (vault) => vault.transfer.parkedCount(), { staleTime: 0 });
  const conflictCount = useConflicts().data?.length;
  const isReady = link.stage === 'ready';
  const openSync = () => screens.open('Sync');

  return (
    <Column gap="sm">
      <RowGroup title={t('sync.title')} note={t('sync.note')}>
        {isReady && <SyncSwitch />}
        {isReady ? (
          <StatusRow onPress={openSync} />
        ) : (
          <ListRow
            icon={Cloud}
            title={t(link.stage === 'signedOut' ? 'sync.setUp' : 'sync.finishSetUp')}
            detail={t('sync.setUpDetail')}
            onPress={openSync}
          />
        )}
        {conflictCount > 0 && <ConflictsRow count={conflictCount} />}
      </RowGroup>
      {parked.data > 0 && <Notice message={t('sync.parked', { count: parked.data })} />}
    </Column>
  );
}

export function SyncSwitch() {
  const { t } = useTranslation();
  const act = useAction();
  const { link, account } = useSyncLink();
  return (
    <SwitchRow
      icon={Cloud}
      label={t('sync.switch')}
      value={link.isOn}
      onChange={(isOn) => act(() => account.setOn(isOn))}
    />
  );
}

export function ConflictsRow({ count }) {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <ListRow
      icon={GitCompareArrows}
      title={t('sync.conflicts.title')}
      detail={t('sync.conflicts.count', { count })}
      onPress={() => screens.open('Conflicts')}
    />
  );
}

function StatusRow({ onPress }) {
  const { colors } = useLook();
  const errorText = useErrorText();
  const { icon, title, trouble, lines } = useSyncStatus();
  const detail = (trouble ? [errorText(trouble), ...lines] : lines).join('\n');
  return (
    <ListRow icon={icon} color={trouble ? colors.warning : undefined} title={title} detail={detail} onPress={onPress} />
  );
}
