import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, JobSheet, PageList, SectionTitle } from '../../../../components/index.js';
import { space } from '../../../../constants/theme.js';
import { useDialogs, useLatest, useLook, useScreens, useSetting } from '../../../../hooks/index.js';
import { AdSpot } from '../../../premium/index.js';
import { usePdfActions } from '../../hooks/usePdfActions.js';
import { SORTS, unfinishedOf } from '../../model/library.js';
import { sortSetting } from '../../services/documents.js';
import { usePageScroller } from '../lazyParts.js';
import { ContinueCard } from './ContinueCard.jsx';
import { CARD_GAP, PdfCard } from './PdfCard.jsx';
import { ReadingStatus } from './ReadingStatus.jsx';
import { noteScroll } from './stillness.js';

/** Every PDF, under any `notices`. */
export function Shelf({ pdfs, notices }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const dialogs = useDialogs();
  const { actionsFor, job } = usePdfActions();
  const [sort, setSort] = useSetting(sortSetting);
  const columns = useLook().largeText ? 1 : 2;
  const unfinished = unfinishedOf(pdfs);
  const open = useLatest(({ id }) => screens.open('PdfViewer', { id }));
  const showMenu = useLatest((pdf) => dialogs.menu({ title: pdf.title, actions: Object.values(actionsFor(pdf)) }));
  // So that it is there by the time a PDF is tapped.
  usePageScroller();

  const list = useRef(null);
  const hasNotices = notices.length > 0;
  useEffect(() => {
    if (hasNotices) list.current.scrollToTop();
  }, [hasNotices]);

  async function chooseSort() {
    const options = Object.keys(SORTS).map((value) => ({ value, label: t(`pdfs.sort.by.${value}`) }));
    const chosen = await dialogs.choose({ title: t('pdfs.sort.title'), options, value: sort });
    if (chosen) setSort(chosen);
  }

  const sortWords = t(`pdfs.sort.by.${sort}`);
  const header = (
    <Column style={[styles.inset, styles.header]}>
      {notices}
      <ReadingStatus />
      {unfinished && <ContinueCard {...unfinished} onPress={() => open(unfinished.pdf)} />}
      <SectionTitle
        title={t('pdfs.library')}
        detail={pdfs.length}
        action={{
          label: sortWords,
          'aria-label': t('common.labelledValue', { label: t('pdfs.sort.title'), value: sortWords }),
          icon: ArrowUpDown,
          onPress: chooseSort,
        }}
      />
    </Column>
  );

  const renderPdf = ({ item: pdf }) => <PdfCard pdf={pdf} onOpen={open} onMenu={showMenu} />;

  return (
    <View style={styles.grid}>
      <PageList
        ref={list}
        key={columns}
        numColumns={columns}
        data={SORTS[sort](pdfs)}
        keyExtractor={({ id }) => id}
        onScroll={noteScroll}
        renderItem={renderPdf}
        ListHeaderComponent={header}
        ListFooterComponent={<AdSpot list="pdfs" />}
        ListFooterComponentStyle={styles.inset}
      />
      <JobSheet job={job} title={t('pdfs.share.preparing')} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -CARD_GAP / 2 },
  inset: { paddingHorizontal: CARD_GAP / 2 },
  header: { paddingBottom: space.xs },
});
