import { useQuery } from '@tanstack/react-query';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Pen from 'lucide-react-native/icons/pen';
import TableOfContents from 'lucide-react-native/icons/table-of-contents';
import Type from 'lucide-react-native/icons/type';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { BlankSlate, ListRow, Loaded, Segments, Sheet } from '../../../../components/index.js';
import { space } from '../../../../constants/theme.js';
import { makeStyles, useLook } from '../../../../hooks/index.js';
import { sortBy } from '../../../../utils/collections.js';
import { usePdfTools } from '../../hooks/usePdfTools.js';
import { loadContents } from '../../services/documents.js';

const ICONS = { highlight: Highlighter, ink: Pen, text: Type };
const LONGEST_QUOTE = 140;

const shortened = (text) => (text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE).trimEnd()}…` : text);

/**
 * Ways into a PDF: its own chapters, and the person's annotations. `number` is that of the page
 * being read, and `onChoose` gets `{ page, markId? }`.
 */
export function ContentsSheet({ open, onClose, ...props }) {
  const { t } = useTranslation();
  return (
    <Sheet open={open} onClose={onClose} full title={t('pdfs.contents.title')}>
      <Contents {...props} />
    </Sheet>
  );
}

function Contents({ pdf, number, marks, onChoose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useLook();
  const tools = usePdfTools();
  const [chosenList, setList] = useState(null);
  const query = useQuery({ queryKey: ['pdfs', 'contents', pdf.editId], queryFn: () => loadContents(tools, pdf) });
  const list = chosenList ?? (query.data?.length === 0 ? 'marks' : 'chapters');
  const numberOf = ({ page }) => pdf.pageOrder.indexOf(page) + 1;

  const markRows = sortBy(marks.filter(numberOf), numberOf).map(({ id, page, shape }) => ({
    place: { page, markId: id },
    title: shape.text ? shortened(shape.text) : t('pdfs.contents.drawing'),
    icon: ICONS[shape.kind],
    color: colors.hues[shape.color] ?? colors.text,
  }));
  const current = sortBy(query.data ?? [], numberOf).findLast((chapter) => numberOf(chapter) <= number);
  const chapterRow = (chapter) => ({
    place: { page: chapter.page },
    title: chapter.title,
    depth: chapter.depth,
    isCurrent: chapter === current,
  });

  const renderRow = ({ item: { place, depth = 0, isCurrent, ...row } }) => (
    <ListRow
      {...row}
      value={t('pdfs.page', { number: numberOf(place) })}
      trailing={null}
      onPress={() => onChoose(place)}
      aria-current={isCurrent}
      style={[styles.row, { marginLeft: depth * space.md }, isCurrent && styles.current]}
    />
  );

  return (
    <>
      <Segments
        label={t('pdfs.contents.title')}
        value={list}
        onChange={setList}
        options={['chapters', 'marks'].map((value) => ({ value, label: t(`pdfs.contents.lists.${value}.name`) }))}
      />
      <Loaded query={list === 'marks' ? { data: [] } : query}>
        {(chapters) => (
          <FlatList
            data={list === 'marks' ? markRows : chapters.map(chapterRow)}
            renderItem={renderRow}
            ListEmptyComponent={
              <BlankSlate
                icon={list === 'marks' ? Highlighter : TableOfContents}
                title={t(`pdfs.contents.lists.${list}.empty`)}
                message={t(`pdfs.contents.lists.${list}.hint`)}
              />
            }
          />
        )}
      </Loaded>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  row: { paddingHorizontal: 12, borderRadius: radius.md },
  current: { backgroundColor: colors.tint },
}));
