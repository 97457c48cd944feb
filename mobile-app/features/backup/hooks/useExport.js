import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useDevice, useNow, useSetting, useVault } from '../../../hooks/index.js';
import { writeBackup } from '../../../services/backup/index.js';
import { Cancelled } from '../../../utils/errors.js';
import { useConfirmIdentity } from '../../lock/index.js';
import { lastBackupSetting } from '../services/reminder.js';
import { useBackupJob } from './useBackupJob.js';
import { useHeldFile } from './useHeldFile.js';

/** The share of the progress bar that making the backup takes. Checking the saved copy has the rest. */
const MAKING = 0.8;

const between = (from, to, { signal, onProgress }) => ({
  signal,
  onProgress: (fraction, step) => onProgress(from + fraction * (to - from), step),
});

/** @returns {Promise<'saved' | 'unsaved' | 'failed'>} "unsaved" when the person chose no folder, or cancelled. */
async function saveAndCheck(files, file, { checkCopy }, options) {
  try {
    options.onProgress(0, 'saving');
    const copy = await files.save(file);
    if (!copy) return 'unsaved';
    await checkCopy(copy, options);
    return 'saved';
  } catch (error) {
    return error instanceof Cancelled ? 'unsaved' : 'failed';
  }
}

/** Makes a backup and saves it. `made` is held with its `stage`, so that a save can be tried again without the work. */
export function useExport() {
  const { t } = useTranslation();
  const { files, cipher, clock } = useDevice();
  const vault = useVault();
  const now = useNow();
  const act = useAction();
  const job = useBackupJob();
  const confirmIdentity = useConfirmIdentity();
  const [, setLastBackup] = useSetting(lastBackupSetting);
  const [heldFile, holdFile] = useHeldFile();
  const [made, setMade] = useState(null);

  async function save(file, backup, options) {
    holdFile(file);
    setMade({ ...backup, stage: 'saving' });
    const stage = await saveAndCheck(files, file, backup, between(MAKING, 1, options));
    if (stage === 'saved') await setLastBackup(backup.createdAt);
    setMade({ ...backup, stage });
  }

  async function create({ passphrase }) {
    if (!(await confirmIdentity())) return;
    const name = t('backup.export.fileName', { day: now.replace('T', ' ').replace(':', '') });
    const file = await files.create(`${name}.morrowleaf`, 'application/octet-stream');
    const { ok } = await job.run(async (options) => {
      const backup = await writeBackup({ vault, cipher, clock }, file, passphrase, between(0, MAKING, options));
      await save(file, { ...backup, name, size: file.size }, options);
    });
    if (!ok) await file.release();
  }

  return {
    job,
    made,
    create,
    saveAgain: () => job.run((options) => save(heldFile, made, options)),
    share: () => act(() => files.share(heldFile)),
  };
}
