import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Images from 'lucide-react-native/icons/images';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  BlankSlate,
  HeroMessage,
  JobSheet,
  Loaded,
  Notice,
  Page,
  PageScroll,
  Points,
} from '../../../components/index.js';
import {
  useAction,
  useDevice,
  useFormats,
  useJob,
  useSnackbar,
  useToday,
  useVault,
  useVaultQuery,
} from '../../../hooks/index.js';
import { loadWrittenDays } from '../../journal/services/index.js';
import { useConfirmIdentity } from '../../lock/index.js';
import { loadServices } from '../loadServices.js';

const CONTENTS = { text: FileText, media: Images };

/** Exports the whole journal, or the entries with `ids`. */
export function JournalExportScreen({ route }) {
  const ids = route.params?.ids;
  const { t } = useTranslation();
  const { job, made, make } = useExport(ids);
  const hasEntries = useVaultQuery(
    ['journalTransfer', 'hasEntries'],
    async (vault) => (await loadWrittenDays(vault)).length > 0,
  );
  const footer = made ? (
    <HandOver file={made.file} />
  ) : (
    <ActionButton icon={FileArchive} label={t('journalTransfer.export.make')} onPress={make} />
  );

  return (
    <Page title={t('journalTransfer.export.title')} footer={hasEntries.data && footer}>
      <Loaded query={hasEntries}>
        {(isWorthIt) =>
          isWorthIt ? (
            <Description made={made} count={ids?.length} />
          ) : (
            <BlankSlate
              icon={BookOpen}
              title={t('journalTransfer.export.empty.title')}
              message={t('journalTransfer.export.empty.message')}
            />
          )
        }
      </Loaded>
      <JobSheet job={job} title={t('journalTransfer.export.running')} />
    </Page>
  );
}

function Description({ made, count }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const points = Object.entries(CONTENTS).map(([part, icon]) => ({
    icon,
    title: t(`journalTransfer.export.contents.${part}.title`),
    message: t(`journalTransfer.export.contents.${part}.message`),
  }));
  return (
    <PageScroll gap="lg" tabIndex={0}>
      {made ? (
        <HeroMessage
          icon={CircleCheck}
          title={t('journalTransfer.export.ready', { count: made.entries })}
          message={t('journalTransfer.export.size', { size: formats.fileSize(made.file.size) })}
        />
      ) : (
        <HeroMessage
          icon={BookOpen}
          title={t('journalTransfer.export.headline')}
          message={count ? t('journalTransfer.export.chosen', { count }) : t('journalTransfer.export.promise')}
        />
      )}
      <Notice
        tone="warning"
        icon={LockOpen}
        title={t('journalTransfer.export.warning.title')}
        message={t('journalTransfer.export.warning.message')}
      />
      {made?.missingFiles > 0 && <Notice message={t('journalTransfer.export.missing', { count: made.missingFiles })} />}
      {!made && <Points points={points} />}
    </PageScroll>
  );
}

function HandOver({ file }) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const act = useAction();
  const show = useSnackbar();
  const save = async () => (await files.save(file)) && show({ message: t('journalTransfer.export.saved') });
  return (
    <>
      <ActionButton icon={FolderDown} label={t('journalTransfer.export.save')} onPress={() => act(save)} />
      <ActionButton
        variant="soft"
        icon={Share}
        label={t('journalTransfer.export.share')}
        onPress={() => act(() => files.share(file))}
      />
    </>
  );
}

/** Makes the zip, which is deleted when the screen closes. */
function useExport(ids) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const vault = useVault();
  const today = useToday();
  const job = useJob();
  const confirmIdentity = useConfirmIdentity();
  const [made, setMade] = useState(null);

  useEffect(() => () => void made?.file.release(), [made]);

  async function write(controls) {
    const { exportMarkdown } = await loadServices();
    const file = await files.create(`${t('journalTransfer.export.fileName', { day: today })}.zip`, 'application/zip');
    try {
      setMade({ file, ...(await exportMarkdown(vault, file, { ...controls, ids })) });
    } catch (error) {
      await file.release();
      throw error;
    }
  }

  return { job, made, make: async () => (await confirmIdentity()) && job.run(write) };
}
