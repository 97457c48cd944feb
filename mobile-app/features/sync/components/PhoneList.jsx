import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, RowGroup } from '../../../components/index.js';
import { useAction, useDialogs } from '../../../hooks/index.js';
import { useMomentWords } from '../hooks/useMomentWords.js';
import { useSyncLink } from '../hooks/useSyncLink.js';
import { LONGEST_PHONE_NAME } from '../model/forms.js';

/** This phone, and the others that `query` (the client's `describeAccount`) knows of. */
export function PhoneList({ query }) {
  const { t } = useTranslation();
  const { askText, confirm } = useDialogs();
  const { link, account, getClient } = useSyncLink();
  const momentWords = useMomentWords();
  const act = useAction();
  const others = (query.data?.phones ?? [])
    .filter(({ isThisPhone }) => !isThisPhone)
    .map((phone) => ({ ...phone, name: phone.name ?? t('sync.phones.unnamed') }));

  const rename = () =>
    askText({
      title: t('sync.phones.rename'),
      label: t('sync.key.phoneName'),
      value: link.phoneName,
      maxLength: LONGEST_PHONE_NAME,
      submit: account.renamePhone,
    });

  async function signOut({ id, name }) {
    const isSure = await confirm({
      title: t('sync.phones.signOutTitle', { name }),
      message: t('sync.phones.signOutMessage'),
      confirmLabel: t('sync.account.signOut'),
      danger: true,
    });
    if (!isSure) return;
    await act(async () => (await getClient()).signOutPhone(id), t('sync.phones.signedOut'));
    await query.refetch();
  }

  return (
    <RowGroup title={t('sync.phones.title')} note={query.isError && !query.data && t('sync.phones.unavailable')}>
      <ListRow
        icon={Smartphone}
        title={link.phoneName}
        detail={t('sync.phones.thisOne')}
        trailing={<IconButton variant="plain" icon={Pencil} label={t('sync.phones.rename')} onPress={rename} />}
      />
      {others.map((phone) => (
        <ListRow
          key={phone.id}
          icon={Smartphone}
          title={phone.name}
          detail={t('sync.phones.lastSeen', { when: momentWords(phone.lastSeenAt) })}
          trailing={
            <IconButton
              variant="plain"
              icon={LogOut}
              label={t('sync.phones.signOut', { name: phone.name })}
              onPress={() => signOut(phone)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
