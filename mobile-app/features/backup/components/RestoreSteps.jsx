import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import FileLock from 'lucide-react-native/icons/file-lock';
import Gem from 'lucide-react-native/icons/gem';
import Merge from 'lucide-react-native/icons/merge';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  ActionButton,
  Field,
  HeroMessage,
  Notice,
  Page,
  PageScroll,
  Panel,
  Points,
  RowGroup,
  SwitchRow,
} from '../../../components/index.js';
import { useCheckedForm, useFormats, useSubmit } from '../../../hooks/index.js';
import { dayOf, localWallClock, timeOf } from '../../../utils/dates/index.js';
import { useTallyWords } from '../hooks/useTallyWords.js';
import { BackupOutcome } from './BackupOutcome.jsx';
import { PassphraseField } from './PassphraseField.jsx';

const POINTS = {
  ready: { look: Eye, merge: Merge, whole: ShieldCheck },
  new: { look: Eye, whole: ShieldCheck, apart: Gem },
  keyLost: { look: Eye, oldData: ShieldCheck, apart: Gem },
};

const unlockSchema = z.object({ passphrase: z.string().min(1, 'common.errors.required') });

export function ChooseStep({ phone, problem, chooser }) {
  const { t } = useTranslation();
  const points = Object.entries(POINTS[phone]).map(([name, icon]) => ({
    icon,
    title: t(`backup.import.points.${name}.title`),
    message: t(`backup.import.points.${name}.message`),
  }));
  return (
    <Page title={t('backup.import.title')} footer={<ActionButton label={t('backup.import.choose')} {...chooser} />}>
      <PageScroll tabIndex={0}>
        {problem && <Notice tone="danger" message={problem} />}
        <HeroMessage icon={ArchiveRestore} title={t('backup.import.heading')} message={t('backup.import.message')} />
        <Panel>
          <Points points={points} />
        </Panel>
      </PageScroll>
    </Page>
  );
}

export function UnlockStep({ file, problem, onType, onUnlock, chooser }) {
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
          onChange={onType}
          onSubmitEditing={submit}
          {...(problem && { error: problem })}
        />
        <ActionButton variant="plain" label={t('backup.import.chooseAnother')} {...chooser} />
      </PageScroll>
    </Page>
  );
}

export function ReviewStep({ backup: { manifest, source, deletedSince }, problem, chooser, onRestore }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const deleted = useTallyWords()(deletedSince);
  const [bringBack, setBringBack] = useState(false);
  const madeAt = localWallClock(new Date(manifest.createdAt));
  const chooseAnother = { label: t('backup.import.chooseAnother'), ...chooser };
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
      action={{ label: t('backup.import.confirm'), onPress: () => onRestore({ bringBack }) }}
    >
      {problem && <Notice tone="danger" message={problem} actions={[chooseAnother]} />}
      {Boolean(deleted) && (
        <RowGroup>
          <SwitchRow label={t('backup.import.bringBack')} detail={deleted} value={bringBack} onChange={setBringBack} />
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
