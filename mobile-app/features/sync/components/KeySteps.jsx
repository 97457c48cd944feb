import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { ActionButton, Column, Field, Labelled, LoadedPage, SwitchRow, TextField } from '../../../components/index.js';
import { useDialogs, useVaultSnapshot } from '../../../hooks/index.js';
import { isAnotherAccount } from '../../../services/sync/index.js';
import { useConfirmIdentity } from '../../lock/index.js';
import { useLeaving } from '../hooks/useLeaving.js';
import { useServerForm } from '../hooks/useServerForm.js';
import { useSyncLink } from '../hooks/useSyncLink.js';
import { LONGEST_PHONE_NAME, newKeySchema, typedKeySchema } from '../model/forms.js';
import { SetUpPage } from './SetUpPage.jsx';
import { SyncKeyCard } from './SyncKeyCard.jsx';

export function CreateKeyStep() {
  const { t } = useTranslation();
  const query = useVaultSnapshot(useSyncLink().account.proposeKey);
  return (
    <LoadedPage title={t('sync.title')} query={query}>
      {(syncKey) => <NewKeyForm syncKey={syncKey} />}
    </LoadedPage>
  );
}

function NewKeyForm({ syncKey }) {
  const { t } = useTranslation();
  const keyForm = useKeyForm(newKeySchema, { syncKey, isWritten: false });
  return (
    <KeyPage {...keyForm} title={t('sync.key.yours')} message={t('sync.key.createMessage')}>
      <SyncKeyCard syncKey={syncKey} />
      <Field {...keyForm.bind('isWritten')} as={RequiredSwitch} label={t('sync.key.written')} />
    </KeyPage>
  );
}

export function EnterKeyStep() {
  const { t } = useTranslation();
  const { deleteAccount } = useLeaving();
  const keyForm = useKeyForm(typedKeySchema, { syncKey: '' });
  const startAgain = () => deleteAccount({ title: t('sync.key.lostTitle'), message: t('sync.key.lostMessage') });
  return (
    <KeyPage {...keyForm} title={t('sync.key.enterHeading')} message={t('sync.key.enterMessage')} onLost={startAgain}>
      <Field
        {...keyForm.bind('syncKey')}
        as={TextField}
        label={t('sync.key.label')}
        hint={t('sync.key.hint')}
        variant="strong"
        multiline
        rows={3}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </KeyPage>
  );
}

function useKeyForm(schema, values) {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const { link, account } = useSyncLink();
  const confirmIdentity = useConfirmIdentity();

  const mayUpload = () =>
    !isAnotherAccount(link) ||
    confirm({
      title: t('sync.another.title'),
      message: t('sync.another.message', { email: link.email }),
      confirmLabel: t('sync.another.confirm'),
    });

  async function onSubmit({ syncKey, phoneName }) {
    // Turning sync on copies everything off the phone, just as an export does.
    if ((await mayUpload()) && (await confirmIdentity())) await account.adoptKey(syncKey, phoneName);
  }

  const phoneName = link.phoneName ?? t('sync.key.usualPhoneName');
  return useServerForm(schema, { ...values, phoneName }, { onSubmit, blame: { wrongKey: 'syncKey' } });
}

function KeyPage({ bind, title, message, onLost, children, ...submitting }) {
  const { t } = useTranslation();
  const { signOut } = useLeaving();
  return (
    <SetUpPage step="key" hero={{ icon: KeyRound, title, message }} submitLabel={t('sync.key.turnOn')} {...submitting}>
      {children}
      <Field
        {...bind('phoneName')}
        as={TextField}
        icon={Smartphone}
        label={t('sync.key.phoneName')}
        maxLength={LONGEST_PHONE_NAME}
      />
      <Column gap="none">
        {onLost && <ActionButton variant="plain" label={t('sync.key.lost')} onPress={onLost} />}
        <ActionButton variant="plain" label={t('sync.account.signOut')} onPress={signOut} />
      </Column>
    </SetUpPage>
  );
}

function RequiredSwitch({ label, value, onChange, error }) {
  return (
    <Labelled error={error}>
      <SwitchRow bare label={label} value={value} onChange={onChange} />
    </Labelled>
  );
}
