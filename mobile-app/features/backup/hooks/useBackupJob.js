import { useTranslation } from 'react-i18next';

import { useJob } from '../../../hooks/index.js';

/** A job that puts the backup services' steps into words. */
export function useBackupJob() {
  const { t } = useTranslation();
  const job = useJob();
  const run = (work) =>
    job.run(({ signal, onProgress }) =>
      work({ signal, onProgress: (fraction, step) => onProgress(fraction, t(`backup.steps.${step}`)) }),
    );
  return { ...job, run };
}
