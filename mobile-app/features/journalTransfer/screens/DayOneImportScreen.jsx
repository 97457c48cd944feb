import BookHeart from 'lucide-react-native/icons/book-heart';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  HeroMessage,
  JobProgress,
  Notice,
  Page,
  PageScroll,
  Panel,
  Points,
} from '../../../components/index.js';
import {
  useAction,
  useDevice,
  useDialogs,
  useErrorText,
  useJob,
  useLeaveGuard,
  useScreens,
  useVault,
} from '../../../hooks/index.js';
import { AppError } from '../../../utils/errors.js';
import { ImportReport } from '../components/ImportReport.jsx';
import { loadServices } from '../loadServices.js';

const STEPS = { make: Settings, keep: FolderDown, choose: ShieldCheck };

export function DayOneImportScreen() {
  const { t } = useTranslation();
  const { close } = useScreens();
  const errorText = useErrorText();
  const { job, report, refusal, choose } = useImport();
  const isDone = report && !report.stoppedBy;

  const footer = isDone ? (
    <>
      <ActionButton label={t('journalTransfer.report.open')} onPress={close} />
      <ActionButton variant="plain" compact label={t('journalTransfer.report.another')} onPress={choose} />
    </>
  ) : (
    <ActionButton icon={FileArchive} label={t('journalTransfer.import.choose')} onPress={choose} />
  );

  return (
    <Page title={t('journalTransfer.import.title')} footer={!job.isRunning && footer}>
      <PageScroll key={String(job.isRunning)} gap="lg" tabIndex={0}>
        {refusal && <Notice tone="danger" title={refusal.fileName} message={errorText(refusal.error)} />}
        {report && <ImportReport report={report} />}
        {job.isRunning && (
          <>
            <HeroMessage
              icon={BookHeart}
              title={t('journalTransfer.import.running')}
              message={t('journalTransfer.import.stay')}
            />
            <Panel>
              <JobProgress job={job} label={t('journalTransfer.import.reading')} />
            </Panel>
          </>
        )}
        {!report && !job.isRunning && <Directions />}
      </PageScroll>
    </Page>
  );
}

function Directions() {
  const { t } = useTranslation();
  const points = Object.entries(STEPS).map(([step, icon]) => ({
    icon,
    title: t(`journalTransfer.import.steps.${step}.title`),
    message: t(`journalTransfer.import.steps.${step}.message`),
  }));
  return (
    <>
      <HeroMessage
        icon={BookHeart}
        title={t('journalTransfer.import.headline')}
        message={t('journalTransfer.import.promise')}
      />
      <Points points={points} />
    </>
  );
}

function useImport() {
  const { t } = useTranslation();
  const vault = useVault();
  const device = useDevice();
  const { confirm } = useDialogs();
  const act = useAction();
  const job = useJob();
  const [outcome, setOutcome] = useState({});

  useLeaveGuard(
    () =>
      !job.isRunning ||
      confirm({
        title: t('journalTransfer.import.leave.title'),
        message: t('journalTransfer.import.leave.message'),
        confirmLabel: t('journalTransfer.import.leave.stop'),
        cancelLabel: t('journalTransfer.import.leave.stay'),
      }),
  );

  async function bringIn(file, { signal, onProgress }) {
    setOutcome({});
    try {
      const { importDayOne } = await loadServices();
      const showProgress = (fraction, counts) => onProgress(fraction, t('journalTransfer.import.progress', counts));
      setOutcome({ report: await importDayOne({ ...device, vault }, file, { signal, onProgress: showProgress }) });
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      setOutcome({ refusal: { fileName: file.name, error } });
    } finally {
      await file.release();
    }
  }

  async function choose() {
    // Any type, since Android's cloud drives each have their own idea of what a zip is called.
    const { value: [file] = [] } = await act(() => device.files.pick({}));
    if (file) await job.run((controls) => bringIn(file, controls));
  }

  return { ...outcome, job, choose };
}
