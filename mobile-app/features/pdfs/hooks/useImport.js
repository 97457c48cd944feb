import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useDialogs, useJob, useSnackbar } from '../../../hooks/index.js';
import { importFiles } from '../services/importing.js';
import { usePdfTools } from './usePdfTools.js';

/** Picks files and imports them. Those `refused` are kept, each with its reason, until dismissed. */
export function useImport() {
  const { t } = useTranslation();
  const tools = usePdfTools();
  const act = useAction();
  const job = useJob();
  const show = useSnackbar();
  const dialogs = useDialogs();
  const [refused, setRefused] = useState([]);

  const askPassword = ({ name, wasWrong }) =>
    dialogs.askText({
      title: t(wasWrong ? 'pdfs.password.wrong' : 'pdfs.password.title'),
      message: t('pdfs.password.message', { name }),
      label: t('pdfs.password.label'),
      confirmLabel: t('pdfs.password.open'),
      secureTextEntry: true,
      autoCapitalize: 'none',
      autoCorrect: false,
    });

  async function start() {
    const { value: files } = await act(() => tools.files.pick({ types: ['application/pdf'], multiple: true }));
    if (!files?.length) return;
    setRefused([]);
    const { ok, value } = await job.run((options) => importFiles(tools, files, { ...options, askPassword }));
    if (!ok) return;
    setRefused(value.refused);
    if (value.imported.length > 0) show({ message: t('pdfs.import.done', { count: value.imported.length }) });
  }

  return { start, job, refused, dismiss: (one) => setRefused(refused.filter((each) => each !== one)) };
}
