import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import FileLock from 'lucide-react-native/icons/file-lock';
import Merge from 'lucide-react-native/icons/merge';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  ActionButton,
  Field,
  HeroMessage,
  Page,
  PageScroll,
  Points,
  RowGroup,
  SwitchRow,
} from '../../../components/index.js';
import { useCheckedForm, useFormats, useSubmit } from '../../../hooks/index.js';
import { dayOf, localWallClock, timeOf } from '../../../utils/dates/index.js';
import { tally } from '../model/tally.js';
import { useCountWords } from './BackupContents.jsx';
import { BackupOutcome } from './BackupOutcome.jsx';
import { PassphraseField } from './PassphraseField.jsx';

const POINTS = { look: Eye, merge: Merge, whole: ShieldCheck };

const unlockSchema = z.object({ passphrase: z.string().min(1, 'common.errors.required') });

export function ChooseStep({ notice, onChoose }) {
  const { t } = useTranslation();
  const points = Object.entries(POINTS).map(([name, icon]) => ({
    icon,
    title: t(`backup.import.points.${name}.title`),
    message: t(`backup.import.points.${name}.message`),
  }));
  return (
    <Page
      title={t('backup.import.title')}
      footer={<ActionButton label={t('backup.import.choose')} onPress={onChoose} />}
    >
      <PageScroll gap="lg">
        <HeroMessage icon={ArchiveRestore} title={t('backup.import.heading')} message={t('backup.import.message')} />
        {notice}
        <Points points={points} />
      </PageScroll>
    </Page>
  );
}

export function UnlockStep({ file, problem, onUnlock, onChoose }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const form = useCheckedForm(unlockSchema, { passphrase: '' });
  const submit = useSubmit(form, { onSave: onUnlock });
  return (
    <Page title={t('backup.import.title')} footer={<ActionButton label={t('backup.import.unlock')} onPress={submit} />}>
      <PageScroll>
        <HeroMessage
          icon={FileLock}
          title={file.name.replace(/\.morrowleaf$/, '')}
          message={formats.fileSize(file.size)}
        />
        <Field
          form={form}
          name="passphrase"
          as={PassphraseField}
          label={t('backup.passphrase')}
          autoFocus
          autoComplete="current-password"
          returnKeyType="done"
          onSubmitEditing={submit}
          {...(problem && { error: problem })}
        />
        <ActionButton variant="plain" label={t('backup.import.chooseAnother')} onPress={onChoose} />
      </PageScroll>
    </Page>
  );
}

export function ReviewStep({ backup: { manifest, source, deletedSince }, notice, onRestore }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const countWords = useCountWords();
  const [bringBack, setBringBack] = useState(false);
  const madeAt = localWallClock(new Date(manifest.createdAt));
  const { named, others } = tally(deletedSince);
  const deleted = [...named, others].filter(({ count }) => count > 0);
  return (
    <BackupOutcome
      title={t('backup.import.title')}
      hero={{
        icon: ArchiveRestore,
        lead: t('backup.import.madeOn'),
        title: formats.day(dayOf(madeAt), 'mediumWithYear'),
        message: t('backup.import.madeAt', { time: formats.time(timeOf(madeAt)), size: formats.fileSize(source.size) }),
      }}
      counts={manifest.counts}
      action={{ label: t('backup.import.confirm'), onPress: () => onRestore(bringBack) }}
    >
      {notice}
      {deleted.length > 0 && (
        <RowGroup>
          <SwitchRow
            label={t('backup.import.bringBack')}
            detail={deleted.map(countWords).join(t('backup.listSeparator'))}
            value={bringBack}
            onChange={setBringBack}
          />
        </RowGroup>
      )}
    </BackupOutcome>
  );
}

export function DoneStep({ backup, changed }) {
  const { t } = useTranslation();
  const [title, message] =
    changed > 0
      ? [t('backup.import.restored'), t('backup.import.restoredMessage')]
      : [t('backup.import.unchanged'), t('backup.import.unchangedMessage')];
  return (
    <BackupOutcome
      title={t('backup.import.title')}
      hero={{ icon: CircleCheck, title, message }}
      counts={backup.manifest.counts}
    />
  );
}
