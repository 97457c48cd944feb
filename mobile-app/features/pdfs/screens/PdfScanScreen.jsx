import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DragGrid } from '../../../components/dragGrid/index.js';
import { ActionButton, AppText, BlankSlate, JobSheet, Page, PageScroll, TextField } from '../../../components/index.js';
import {
  useAction,
  useDialogs,
  useDiscardQuestion,
  useFormats,
  useJob,
  useLatest,
  useLeaveGuard,
  useScreens,
  useToday,
} from '../../../hooks/index.js';
import { tidyName } from '../../../utils/names.js';
import { PageTile } from '../components/PageTile.jsx';
import { usePdfTools } from '../hooks/usePdfTools.js';
import { useScanPages } from '../hooks/useScanPages.js';
import { saveScan } from '../services/importing.js';

/** Opens the camera at once, then shows its pages to retake, reorder and save as one PDF. */
export function PdfScanScreen() {
  const { t } = useTranslation();
  const tools = usePdfTools();
  const screens = useScreens();
  const scan = useScanPages();
  const openMenu = usePageMenu(scan);
  const saving = useJob();
  const askToDiscard = useDiscardQuestion();
  const usualTitle = t('pdfs.scan.usualTitle', { day: useFormats().day(useToday(), 'shortWithYear') });
  const [title, setTitle] = useState('');
  const isSaved = useRef(false);
  const { pages } = scan;

  const addPages = useLatest(scan.add);
  useEffect(() => void addPages(), [addPages]);
  useLeaveGuard(() => pages.length === 0 || isSaved.current || askToDiscard());

  async function save() {
    const jpegs = pages.map(({ jpeg }) => jpeg);
    const work = (options) => saveScan(tools, tidyName(title) || usualTitle, jpegs, options);
    isSaved.current = (await saving.run(work, t('pdfs.scan.saved'))).ok;
    if (isSaved.current) screens.close();
  }

  const renderPage = ({ item: page, index }) => (
    <PageTile
      label={t('pdfs.page', { number: index + 1 })}
      uri={page.uri}
      size={page}
      number={index + 1}
      onPress={() => openMenu(page, index)}
    />
  );

  const hasPages = pages.length > 0;
  return (
    <Page
      title={t('pdfs.scan.title')}
      subtitle={hasPages && t('pdfs.pageCount', { count: pages.length })}
      footer={hasPages && <ActionButton label={t('pdfs.scan.save')} onPress={save} />}
    >
      {hasPages ? (
        <DragGrid
          columns={2}
          data={pages}
          renderItem={renderPage}
          onDragEnd={({ fromIndex, toIndex }) => scan.move(pages[fromIndex], toIndex)}
          footer={
            scan.hasRoom && <ActionButton variant="soft" icon={Plus} label={t('pdfs.scan.add')} onPress={addPages} />
          }
        >
          <TextField label={t('pdfs.title')} placeholder={usualTitle} value={title} onChange={setTitle} />
          <AppText variant="small" tone="secondary">
            {t('pdfs.scan.hint')}
          </AppText>
        </DragGrid>
      ) : (
        <PageScroll>
          <BlankSlate
            icon={ScanLine}
            title={t('pdfs.scan.empty.title')}
            message={t('pdfs.scan.empty.message')}
            action={{ label: t('pdfs.scan.empty.action'), icon: Camera, onPress: addPages }}
          />
        </PageScroll>
      )}
      <JobSheet job={scan.job} title={t('pdfs.scan.preparing')} />
      <JobSheet job={saving} title={t('pdfs.scan.saving')} />
    </Page>
  );
}

function usePageMenu({ pages, retake, move, remove }) {
  const { t } = useTranslation();
  const act = useAction();
  const dialogs = useDialogs();
  return (page, index) =>
    dialogs.menu({
      title: t('pdfs.page', { number: index + 1 }),
      actions: [
        { label: t('pdfs.scan.retake'), icon: Camera, onPress: () => retake(page) },
        index > 0 && { label: t('pdfs.scan.earlier'), icon: ArrowLeft, onPress: () => move(page, index - 1) },
        index < pages.length - 1 && {
          label: t('pdfs.scan.later'),
          icon: ArrowRight,
          onPress: () => move(page, index + 1),
        },
        {
          label: t('common.delete'),
          icon: Trash,
          danger: true,
          onPress: () => act(() => remove(page), t('pdfs.pages.deleted', { count: 1 })),
        },
      ],
    });
}
