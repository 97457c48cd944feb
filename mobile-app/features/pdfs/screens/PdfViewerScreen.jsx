import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hash from 'lucide-react-native/icons/hash';
import Moon from 'lucide-react-native/icons/moon';
import PenLine from 'lucide-react-native/icons/pen-line';
import Redo from 'lucide-react-native/icons/redo-2';
import Search from 'lucide-react-native/icons/search';
import Sun from 'lucide-react-native/icons/sun';
import TableOfContents from 'lucide-react-native/icons/table-of-contents';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, JobSheet, Page } from '../../../components/index.js';
import { useBackButton, useDialogs, useScreens, useSetting } from '../../../hooks/index.js';
import { ActionBar } from '../components/ActionBar.jsx';
import { AnnotationTools } from '../components/reader/AnnotationTools.jsx';
import { ContentsSheet } from '../components/reader/ContentsSheet.jsx';
import { FindBar, FindCount } from '../components/reader/FindBar.jsx';
import { Pill } from '../components/reader/Pill.jsx';
import { Stage } from '../components/reader/Stage.jsx';
import { WithPdf } from '../components/WithPdf.jsx';
import { useAnnotating } from '../hooks/useAnnotating.js';
import { useFinding } from '../hooks/useFinding.js';
import { usePageQuestion } from '../hooks/usePageQuestion.js';
import { usePdfActions } from '../hooks/usePdfActions.js';
import { useReadings } from '../hooks/usePdfs.js';
import { useReadingPlace } from '../hooks/useReadingPlace.js';
import { nightSetting } from '../services/documents.js';

const ZOOM_STEP = 1.6;

/** Params: `id`, and a `page` to open at, with a `query` to find there. New params go to their page. */
export function PdfViewerScreen({ route: { params } }) {
  return (
    <WithPdf atOnce id={params.id}>
      {(pdf) => <Viewer pdf={pdf} params={params} />}
    </WithPdf>
  );
}

function Viewer({ pdf, params }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const dialogs = useDialogs();
  const askPage = usePageQuestion();
  const scroller = useRef(null);
  const reading = useReadingPlace(pdf, params.page);
  const finding = useFinding(pdf, params);
  const annotating = useAnnotating(pdf);
  const { actionsFor, job } = usePdfActions({ onDeleted: screens.close });
  const [showsContents, setShowsContents] = useState(false);
  const [isNight, setIsNight] = useSetting(nightSetting);
  const pagesLeft = useReadings().find((each) => each.pdf.id === pdf.id)?.left ?? 0;
  const { pages, share, rename, remove } = actionsFor(pdf, reading.page);
  const total = pdf.pageOrder.length;
  const number = pdf.pageOrder.indexOf(reading.page) + 1;

  // On a phone the scroller's methods appear only once its WebView has loaded.
  const goTo = (page) => scroller.current?.goTo?.(page);
  const zoomBy = (factor) => scroller.current?.zoomBy?.(factor);
  useEffect(() => void scroller.current?.goTo?.(params.page), [params]);

  function putToolsAway() {
    annotating.take(null);
    finding.close();
  }
  useBackButton(Boolean(annotating.tool || finding.isOpen), putToolsAway);

  async function askWhereTo() {
    const position = await askPage(total, { title: t('pdfs.goTo.title'), confirmLabel: t('pdfs.goTo.confirm') });
    if (position !== null) goTo(pdf.pageOrder[position]);
  }

  function visit({ page, markId }) {
    setShowsContents(false);
    goTo(page);
    annotating.select(markId);
  }

  const openMenu = () =>
    dialogs.menu({
      title: pdf.title,
      actions: [
        { label: t('pdfs.goTo.title'), icon: Hash, onPress: askWhereTo },
        { label: t('pdfs.zoomIn'), icon: ZoomIn, onPress: () => zoomBy(ZOOM_STEP) },
        { label: t('pdfs.zoomOut'), icon: ZoomOut, onPress: () => zoomBy(1 / ZOOM_STEP) },
        {
          label: t(isNight ? 'pdfs.lightPages' : 'pdfs.darkPages'),
          icon: isNight ? Sun : Moon,
          onPress: () => setIsNight(!isNight),
        },
        rename,
        remove,
      ],
    });

  const whileReading = {
    title: pdf.title,
    actions: <IconButton icon={Ellipsis} label={t('common.more')} onPress={openMenu} />,
    footer: (
      <ActionBar
        actions={[
          { label: t('pdfs.contents.title'), icon: TableOfContents, onPress: () => setShowsContents(true) },
          pages,
          { label: t('pdfs.annotate'), icon: PenLine, onPress: () => annotating.take('highlighter') },
          { label: t('pdfs.find.action'), icon: Search, onPress: () => finding.open(reading.page) },
          share,
        ]}
      />
    ),
  };
  const whileFinding = finding.isOpen && {
    actions: <IconButton icon={X} label={t('pdfs.find.close')} onPress={finding.close} />,
    footer: <FindBar finding={finding} />,
  };
  const whileAnnotating = annotating.tool && {
    title: t('pdfs.annotate'),
    actions: (
      <>
        <IconButton icon={Undo} label={t('common.undo')} disabled={!annotating.undo} onPress={annotating.undo} />
        {annotating.redo && <IconButton icon={Redo} label={t('pdfs.redo')} onPress={annotating.redo} />}
        <IconButton variant="filled" icon={Check} label={t('common.done')} onPress={() => annotating.take(null)} />
      </>
    ),
    footer: <AnnotationTools annotating={annotating} />,
  };

  return (
    <Page quiet {...whileReading} {...whileFinding} {...whileAnnotating}>
      <Stage ref={scroller} {...{ pdf, pagesLeft, isNight, reading, finding, annotating }}>
        <FindCount finding={finding} isPartial={pagesLeft > 0} />
        {number > 0 && !annotating.tool && (
          <Pill
            text={t(finding.isOpen ? 'pdfs.page' : 'pdfs.position', { number, total })}
            label={t('pdfs.pageOf', { number, total })}
            onPress={askWhereTo}
          />
        )}
      </Stage>
      <ContentsSheet
        open={showsContents}
        onClose={() => setShowsContents(false)}
        pdf={pdf}
        number={number}
        marks={annotating.marks}
        onChoose={visit}
      />
      <JobSheet job={job} title={t('pdfs.share.preparing')} />
    </Page>
  );
}
