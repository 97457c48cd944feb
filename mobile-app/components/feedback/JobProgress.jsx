import { useTranslation } from 'react-i18next';

import { useFormats } from '../../hooks/useFormats.js';
import { ActionButton } from '../basics/ActionButton.jsx';
import { AppText } from '../basics/AppText.jsx';
import { Column, Row } from '../basics/Stack.jsx';
import { Sheet } from '../sheets/Sheet.jsx';
import { ProgressTrack } from './ProgressTrack.jsx';

/** The progress of a `useJob`, with Cancel. It shows nothing while the job is idle. */
export function JobProgress({ job, label }) {
  const { t } = useTranslation();
  const formats = useFormats();
  if (!job.isRunning) return null;
  const words = job.label ?? label ?? t('common.working');
  return (
    <Column gap="sm">
      <Row spread>
        <AppText variant="small" tone="secondary">
          {words}
        </AppText>
        <AppText variant="label" tabular>
          {formats.percent(job.fraction)}
        </AppText>
      </Row>
      <ProgressTrack fraction={job.fraction} label={words} />
      <ActionButton variant="plain" compact label={t('common.cancel')} onPress={job.cancel} />
    </Column>
  );
}

/** The same, in a sheet that only Cancel or the job's end closes. */
export function JobSheet({ job, title }) {
  return (
    <Sheet open={job.isRunning} title={title}>
      <JobProgress job={job} />
    </Sheet>
  );
}
