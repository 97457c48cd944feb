import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileLock from 'lucide-react-native/icons/file-lock';
import FolderDown from 'lucide-react-native/icons/folder-down';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  ActionButton,
  Field,
  HeroMessage,
  JobSheet,
  ListRow,
  Notice,
  Page,
  PageScroll,
  RowGroup,
} from '../../../components/index.js';
import { useCheckedForm, useFormats, useSubmit } from '../../../hooks/index.js';
import { isLongEnough } from '../../../services/backup/index.js';
import { BackupOutcome } from '../components/BackupOutcome.jsx';
import { PassphraseField } from '../components/PassphraseField.jsx';
import { useExport } from '../hooks/useExport.js';

const schema = z
  .object({ passphrase: z.string().refine(isLongEnough, 'backup.errors.tooShort'), again: z.string() })
  .refine(({ passphrase, again }) => passphrase === again, { path: ['again'], error: 'backup.errors.mismatch' });

export function ExportScreen() {
  const { t } = useTranslation();
  const { job, made, create, saveAgain, share } = useExport();
  return (
    <>
      {made ? <MadeBackup made={made} onSave={saveAgain} onShare={share} /> : <PassphraseForm onSubmit={create} />}
      <JobSheet job={job} title={t('backup.export.working')} />
    </>
  );
}

function PassphraseForm({ onSubmit }) {
  const { t } = useTranslation();
  const form = useCheckedForm(schema, { passphrase: '', again: '' });
  const submit = useSubmit(form, { onSave: onSubmit });
  const again = useRef(null);
  const shared = { form, as: PassphraseField, autoComplete: 'new-password' };
  return (
    <Page title={t('backup.export.title')} footer={<ActionButton label={t('backup.export.start')} onPress={submit} />}>
      <PageScroll>
        <HeroMessage icon={Archive} title={t('backup.export.heading')} message={t('backup.export.message')} />
        <Field
          {...shared}
          name="passphrase"
          label={t('backup.passphrase')}
          hint={t('backup.export.hint')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => again.current.focus()}
        />
        <Field
          {...shared}
          ref={again}
          name="again"
          label={t('backup.export.again')}
          returnKeyType="done"
          onSubmitEditing={submit}
        />
        <Notice icon={KeyRound} message={t('backup.export.warning')} />
      </PageScroll>
    </Page>
  );
}

function MadeBackup({ made: { stage, name, size, counts, unreadable, incompleteFiles }, onSave, onShare }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const outcome =
    stage === 'saved'
      ? { hero: { icon: CircleCheck, title: t('backup.export.saved'), message: t('backup.export.savedMessage') } }
      : {
          hero: { icon: FolderDown, title: t('backup.export.unsaved'), message: t('backup.export.unsavedMessage') },
          action: { label: t('backup.export.save'), busy: stage === 'saving', onPress: onSave },
        };
  return (
    <BackupOutcome title={t('backup.export.title')} counts={counts} {...outcome}>
      {stage === 'failed' && <Notice tone="danger" message={t('backup.export.copyFailed')} />}
      {unreadable > 0 && <Notice tone="warning" message={t('backup.export.leftOutRecords', { count: unreadable })} />}
      {incompleteFiles > 0 && (
        <Notice tone="warning" message={t('backup.export.leftOutFiles', { count: incompleteFiles })} />
      )}
      <RowGroup>
        <ListRow icon={FileLock} title={name} detail={formats.fileSize(size)} />
        {stage === 'saved' && <ListRow icon={Share} title={t('backup.export.share')} onPress={onShare} />}
      </RowGroup>
    </BackupOutcome>
  );
}
