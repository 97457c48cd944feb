import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { JobSheet } from '../../../components/index.js';
import { useDevice, useDialogs, useErrorText, useJob } from '../../../hooks/index.js';
import { importBackup, openBackup, readHeader } from '../../../services/backup/index.js';
import { AppError } from '../../../utils/errors.js';
import { useBackupJob } from '../hooks/useBackupJob.js';
import { useHeldFile } from '../hooks/useHeldFile.js';
import { ChooseStep, DoneStep, ReviewStep, UnlockStep } from './RestoreSteps.jsx';

/**
 * From choosing a file to its import. It ends on a page of its own, unless there is `onRestored(counts)`.
 * @param {{ phone: 'new' | 'ready' | 'keyLost' }} props What the phone holds, as `inspectVault` says it.
 */
export function RestoreFlow({ phone, getVault, onRestored }) {
  const { t } = useTranslation();
  const { files, cipher } = useDevice();
  const { confirm } = useDialogs();
  const choosing = useJob();
  const job = useBackupJob();
  const errorText = useErrorText();
  const [file, holdFile] = useHeldFile();
  const [step, setStep] = useState({ name: 'choose' });
  const [problem, setProblem] = useState(null);

  /** What is wrong with a backup stays on the page, where there is time to read it. */
  async function advance(work) {
    setProblem(null);
    try {
      setStep(await work());
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      setProblem(errorText(error));
    }
  }

  async function choose() {
    const [picked] = await files.pick({});
    if (!picked) return;
    holdFile(picked);
    setStep({ name: 'choose' });
    await advance(() => readHeader(picked).then(() => ({ name: 'unlock' })));
  }

  async function unlock({ passphrase }, options) {
    const vault = await getVault();
    return { name: 'review', vault, backup: await openBackup({ vault, cipher }, file, passphrase, options) };
  }

  async function restore({ bringBack }, options) {
    const { changed } = await importBackup(step.vault, step.backup, { ...options, bringBack });
    await onRestored?.(step.backup.manifest.counts);
    return { ...step, name: 'done', changed };
  }

  const asJob = (work) => (answers) => job.run((options) => advance(() => work(answers, options)));

  const mayRestore = () =>
    phone !== 'keyLost' ||
    confirm({
      title: t('backup.import.replace.title'),
      message: t('backup.import.replace.message'),
      confirmLabel: t('backup.import.replace.confirm'),
      danger: true,
    });

  const shared = { problem, chooser: { busy: choosing.isRunning, onPress: () => choosing.run(choose) } };
  return (
    <>
      {step.name === 'choose' && <ChooseStep {...shared} phone={phone} />}
      {step.name === 'unlock' && (
        <UnlockStep {...shared} file={file} onType={() => setProblem(null)} onUnlock={asJob(unlock)} />
      )}
      {step.name === 'review' && (
        <ReviewStep
          {...shared}
          backup={step.backup}
          onRestore={async (answers) => (await mayRestore()) && asJob(restore)(answers)}
        />
      )}
      {step.name === 'done' && <DoneStep backup={step.backup} changed={step.changed} />}
      <JobSheet job={job} title={t(step.name === 'unlock' ? 'backup.import.unlocking' : 'backup.import.working')} />
    </>
  );
}
