import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice, useJob, useVault } from '../../../hooks/index.js';

/** A job whose `run((phone, options) => …)` hands over what the backup services take, and names their steps. */
export function useBackupJob() {
  const { t } = useTranslation();
  const { cipher, clock } = useDevice();
  const vault = useVault();
  const job = useJob();
  const run = (work) =>
    job.run(({ signal, onProgress }) =>
      work(
        { vault, cipher, clock },
        { signal, onProgress: (fraction, step) => onProgress(fraction, t(`backup.steps.${step}`)) },
      ),
    );
  return { ...job, run };
}

/** State for the app's own copy of a backup file, which is deleted when it is replaced or the screen closes. */
export function useHeldFile() {
  const [file, setFile] = useState(null);
  useEffect(() => () => void file?.release(), [file]);
  return [file, setFile];
}
