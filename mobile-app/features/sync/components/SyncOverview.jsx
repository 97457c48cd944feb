import { useQuery } from '@tanstack/react-query';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  HeroMessage,
  IconButton,
  ListRow,
  Notice,
  Page,
  PageScroll,
  RowGroup,
  Sheet,
} from '../../../components/index.js';
import { useAction, useErrorText, useFormats } from '../../../hooks/index.js';
import { useConfirmIdentity } from '../../lock/index.js';
import { useConflicts } from '../hooks/useConflicts.js';
import { useLeaving } from '../hooks/useLeaving.js';
import { useSyncLink } from '../hooks/useSyncLink.js';
import { useSyncStatus } from '../hooks/useSyncStatus.js';
import { PhoneList } from './PhoneList.jsx';
import { SyncKeyCard } from './SyncKeyCard.jsx';
import { ConflictsRow, SyncSwitch } from './SyncSection.jsx';

const ACCOUNT_EVERY_MS = 15_000;

export function SyncOverview() {
  const { t } = useTranslation();
  const act = useAction();
  const formats = useFormats();
  const errorText = useErrorText();
  const { link, account, keyOf, getClient } = useSyncLink();
  const { icon, title, lines, trouble, syncNow } = useSyncStatus();
  const { signOut, deleteAccount } = useLeaving();
  const conflictCount = useConflicts().data?.length;
  const details = useQuery({
    queryKey: keyOf('account'),
    queryFn: async () => (await getClient()).describeAccount(),
    refetchInterval: link.isOn && ACCOUNT_EVERY_MS,
    staleTime: 0,
  });

  const signInAgain = { label: t('sync.signInAgain'), onPress: () => act(account.signOut) };
  const askToDelete = () =>
    deleteAccount({ title: t('sync.account.deleteTitle'), message: t('sync.account.deleteMessage') });
  const space = details.data && {
    used: formats.fileSize(details.data.usedBytes),
    total: formats.fileSize(details.data.maxBytes),
  };

  return (
    <Page
      title={t('sync.title')}
      actions={link.isOn && <IconButton icon={RefreshCw} label={t('sync.syncNow')} onPress={syncNow} />}
    >
      <PageScroll>
        <HeroMessage icon={icon} title={title} message={lines.join('\n')} />
        {trouble && (
          <Notice
            tone="warning"
            message={errorText(trouble)}
            actions={trouble.reason === 'signedOut' ? [signInAgain] : []}
          />
        )}
        <RowGroup>
          <SyncSwitch />
          {conflictCount > 0 && <ConflictsRow count={conflictCount} />}
          <ShowKeyRow />
        </RowGroup>
        <PhoneList query={details} />
        <RowGroup title={t('sync.account.title')}>
          <ListRow icon={Mail} title={link.email} detail={link.address.replace('https://', '')} />
          {space && (
            <ListRow icon={HardDrive} title={t('sync.account.space')} value={t('sync.account.spaceOf', space)} />
          )}
          <ListRow icon={LogOut} title={t('sync.account.signOut')} trailing={null} onPress={signOut} />
          <ListRow icon={Trash} title={t('sync.account.delete')} danger trailing={null} onPress={askToDelete} />
        </RowGroup>
      </PageScroll>
    </Page>
  );
}

function ShowKeyRow() {
  const { t } = useTranslation();
  const { account } = useSyncLink();
  const act = useAction();
  const confirmIdentity = useConfirmIdentity();
  const [{ syncKey, isOpen }, setShown] = useState({ isOpen: false });
  const close = () => setShown({ syncKey, isOpen: false });
  const open = () =>
    act(async () => (await confirmIdentity()) && setShown({ syncKey: await account.readKey(), isOpen: true }));
  return (
    <>
      <ListRow icon={KeyRound} title={t('sync.key.show')} onPress={open} />
      <Sheet
        open={isOpen}
        title={t('sync.key.yours')}
        onClose={close}
        footer={<ActionButton label={t('common.done')} onPress={close} />}
      >
        <SyncKeyCard syncKey={syncKey} />
      </Sheet>
    </>
  );
}
