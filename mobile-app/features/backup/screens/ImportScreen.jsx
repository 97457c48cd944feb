import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { JobSheet, Notice } from '../../../components/index.js';
import { useAction, useDevice, useErrorText } from '../../../hooks/index.js';
import { importBackup, openBackup, readHeader } from '../../../services/backup/index.js';
import { AppError } from '../../../utils/errors.js';
import { ChooseStep, DoneStep, ReviewStep, UnlockStep } from '../components/ImportSteps.jsx';
import { useBackupJob, useHeldFile } from '../hooks/useBackupJob.js';

export function ImportScreen() {
  const { t } = useTranslation();
  const { files } = useDevice();
  const act = useAction();
  const job = useBackupJob();
  const errorText = useErrorText();
  const [file, holdFile] = useHeldFile();
  const [step, setStep] = useState({ name: 'choose' });
  const [failure, setFailure] = useState(null);

  /** What is wrong with a backup stays on the page, where there is time to read it. */
  async function advance(work) {
    setFailure(null);
    try {
      setStep(await work());
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      setFailure(error);
    }
  }

  const choose = () =>
    act(async () => {
      const [picked] = await files.pick({});
      if (!picked) return;
      holdFile(picked);
      setStep({ name: 'choose' });
      await advance(() => readHeader(picked).then(() => ({ name: 'unlock' })));
    });

  const unlock = ({ passphrase }) =>
    job.run((phone, options) =>
      advance(async () => ({ name: 'review', backup: await openBackup(phone, file, passphrase, options) })),
    );

  const restore = (bringBack) =>
    job.run(({ vault }, options) =>
      advance(async () => ({
        ...step,
        name: 'done',
        ...(await importBackup(vault, step.backup, { ...options, bringBack })),
      })),
    );

  const problem = failure && errorText(failure);
  const notice = problem && <Notice tone="danger" message={problem} />;
  return (
    <>
      {step.name === 'choose' && <ChooseStep notice={notice} onChoose={choose} />}
      {step.name === 'unlock' && <UnlockStep file={file} problem={problem} onUnlock={unlock} onChoose={choose} />}
      {step.name === 'review' && <ReviewStep backup={step.backup} notice={notice} onRestore={restore} />}
      {step.name === 'done' && <DoneStep backup={step.backup} changed={step.changed} />}
      <JobSheet job={job} title={t(step.name === 'unlock' ? 'backup.import.unlocking' : 'backup.import.working')} />
    </>
  );
}
