import { StackActions } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import CheckCheck from 'lucide-react-native/icons/check-check';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DragGrid } from '../../../components/dragGrid/index.js';
import {
  AppText,
  Chip,
  ChipRow,
  Ghosts,
  IconButton,
  JobSheet,
  LazyPart,
  Notice,
  Page,
} from '../../../components/index.js';
import { useAction, useDialogs, useVault } from '../../../hooks/index.js';
import { groupBy, inBatches, toggled } from '../../../utils/collections.js';
import { ActionBar } from '../components/ActionBar.jsx';
import { MarksPreview } from '../components/MarksPreview.jsx';
import { PageTile } from '../components/PageTile.jsx';
import { WithPdf } from '../components/WithPdf.jsx';
import { usePageQuestion } from '../hooks/usePageQuestion.js';
import { usePdfActions } from '../hooks/usePdfActions.js';
import { useMarks } from '../hooks/usePdfs.js';
import { usePdfTools } from '../hooks/usePdfTools.js';
import { shownSize } from '../model/geometry.js';
import { deletePages, movePages, restorePages, rotatePages, sheetOf } from '../model/pages.js';
import { drawThumbnail, editPages } from '../services/documents.js';

// A grid that can be dragged mounts every tile, so a long PDF is shown a stretch at a time.
const PAGES_AT_ONCE = 48;

/** Params: `id`, and a `page` whose stretch shows first. */
export function PdfPagesScreen({ navigation, route: { params } }) {
  // Back to the viewer if it lies beneath, and otherwise in this screen's place.
  const read = (page) => navigation.dispatch(StackActions.popTo('PdfViewer', { id: params.id, page }));
  return <WithPdf id={params.id}>{(pdf) => <Organiser pdf={pdf} firstPage={params.page} onRead={read} />}</WithPdf>;
}

function Organiser({ pdf, firstPage, onRead }) {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const askPage = usePageQuestion();
  const { confirm } = useDialogs();
  const { sharePages, job } = usePdfActions();
  const marksByPage = groupBy(useMarks(pdf.id), ({ page }) => page);
  const [picked, setPicked] = useState([]);
  const [wantedStretch, setStretch] = useState(
    Math.floor(Math.max(0, pdf.pageOrder.indexOf(firstPage)) / PAGES_AT_ONCE),
  );

  const total = pdf.pageOrder.length;
  const deletedCount = pdf.sourcePages.length - total;
  const selected = pdf.pageOrder.filter((page) => picked.includes(page));
  const count = selected.length;
  const stretches = inBatches(pdf.pageOrder, PAGES_AT_ONCE);
  const stretch = Math.min(wantedStretch, stretches.length - 1);
  const start = stretch * PAGES_AT_ONCE;
  const edit = (change, message) => act(() => editPages(vault, pdf.id, change), message);

  async function move() {
    const words = { title: t('pdfs.pages.moveTitle', { count }), confirmLabel: t('pdfs.pages.move') };
    const position = await askPage(total, words);
    if (position !== null) edit((last) => movePages(last, selected, position), t('pdfs.pages.moved', { count }));
  }

  async function remove() {
    const { ok } = await edit((last) => deletePages(last, selected), t('pdfs.pages.deleted', { count }));
    if (ok) setPicked([]);
  }

  async function share() {
    const title = t('pdfs.share.title');
    const isAgreed =
      !pdf.password || (await confirm({ title, message: t('pdfs.share.unprotected'), confirmLabel: title }));
    if (isAgreed) await sharePages(pdf, selected);
  }

  const actions = [
    { label: t('pdfs.pages.open'), icon: BookOpen, onPress: () => onRead(selected[0]) },
    { label: t('pdfs.pages.rotate'), icon: RotateCw, onPress: () => edit((last) => rotatePages(last, selected)) },
    { label: t('pdfs.pages.move'), icon: ArrowLeftRight, onPress: move },
    { label: t('pdfs.share.title'), icon: Share, onPress: share },
    { label: t('common.delete'), icon: Trash, danger: true, onPress: remove },
  ];

  const renderPage = ({ item: page, index }) => (
    <PageChoice
      pdf={pdf}
      page={page}
      number={start + index + 1}
      marks={marksByPage.get(page)}
      isSelected={picked.includes(page)}
      onPress={() => setPicked((pages) => toggled(pages, page))}
    />
  );

  return (
    <Page
      title={t('pdfs.pages.title')}
      subtitle={count > 0 ? t('pdfs.pages.selected', { count, total }) : t('pdfs.pageCount', { count: total })}
      actions={
        <IconButton
          icon={CheckCheck}
          label={t('pdfs.pages.selectAll')}
          active={count === total}
          onPress={() => setPicked(count === total ? [] : pdf.pageOrder)}
        />
      }
      footer={<ActionBar actions={actions.map((action) => ({ ...action, disabled: count === 0 }))} />}
    >
      <LazyPart placeholder={<Ghosts count={3} cardHeight={150} />}>
        <DragGrid
          columns={3}
          data={stretches[stretch]}
          keyExtractor={(page) => `page ${page}`}
          renderItem={renderPage}
          onDragEnd={({ data, toIndex }) => edit((last) => movePages(last, [data[toIndex]], start + toIndex))}
          footer={
            deletedCount > 0 && (
              <Notice
                message={t('pdfs.pages.hidden', { count: deletedCount })}
                actions={[
                  { label: t('pdfs.pages.restore'), onPress: () => edit(restorePages, t('pdfs.pages.restored')) },
                ]}
              />
            )
          }
        >
          <AppText variant="small" tone="secondary">
            {t('pdfs.pages.hint')}
          </AppText>
          {stretches.length > 1 && <Stretches stretches={stretches} current={stretch} onChoose={setStretch} />}
        </DragGrid>
      </LazyPart>
      <JobSheet job={job} title={t('pdfs.share.preparing')} />
    </Page>
  );
}

function Stretches({ stretches, current, onChoose }) {
  const { t } = useTranslation();
  return (
    <ChipRow scroll>
      {stretches.map(({ length }, index) => (
        <Chip
          key={index}
          label={t('pdfs.pages.range', { first: index * PAGES_AT_ONCE + 1, last: index * PAGES_AT_ONCE + length })}
          selected={index === current}
          onPress={() => onChoose(index)}
        />
      ))}
    </ChipRow>
  );
}

function PageChoice({ pdf, page, marks, ...tile }) {
  const { t } = useTranslation();
  const tools = usePdfTools();
  const sheet = sheetOf(pdf, page);
  const { data: uri } = useQuery({
    queryKey: ['pdfs', 'thumbnail', pdf.fileMediaId, page, sheet.rotation],
    queryFn: ({ signal }) => drawThumbnail(tools, pdf, sheet, { signal }),
  });
  return (
    <PageTile
      role="checkbox"
      aria-checked={tile.isSelected}
      label={t('pdfs.page', { number: tile.number })}
      uri={uri}
      size={shownSize(sheet)}
      badge={marks && PenLine}
      {...tile}
    >
      {marks && <MarksPreview marks={marks} sheet={sheet} />}
    </PageTile>
  );
}
