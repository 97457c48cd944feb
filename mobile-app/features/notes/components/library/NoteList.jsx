import FolderOpen from 'lucide-react-native/icons/folder-open';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BlankSlate, Column, GroupedRow, NoMatches, PageList, SectionTitle } from '../../../../components/index.js';
import { makeStyles, useFormats, useLatest, useToday } from '../../../../hooks/index.js';
import { AdSpot } from '../../../premium/index.js';
import { useNoteActions } from '../../hooks/useNoteActions.js';
import { inSections } from '../../model/index.js';
import { FolderTiles } from '../folders/FolderTiles.jsx';
import { ConflictNotice } from '../history/ConflictNotice.jsx';
import { NoteCard } from './NoteCard.jsx';
import { TagFilter } from './TagFilter.jsx';

function useRows({ notes, total, order, search }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  if (notes.length === 0) return [];
  const titleOf = (section) => (/^\d/.test(section) ? formats.month(section) : t(`notes.sections.${section}`));
  const sections = search
    ? [[t('notes.found', { count: total }), notes]]
    : [...inSections(notes, order, today)].map(([section, held]) => [titleOf(section), held]);
  return sections.flatMap(([title, held]) => [
    { key: title, title },
    ...held.map((note, index) => ({ key: note.id, note, first: index === 0, last: index === held.length - 1 })),
  ]);
}

export const NoteList = memo(function NoteList({
  page,
  folders,
  folderId,
  tagDirectory,
  showMore,
  selectedIds,
  onSelect,
  onNewNote,
  ...tagFilter
}) {
  const styles = useStyles();
  const list = useRef(null);
  const rows = useRows(page);
  const actionsFor = useLatest(useNoteActions());
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [page.search, page.order]);

  const renderRow = ({ item: { title, note, first, last } }) =>
    note ? (
      <GroupedRow first={first} last={last}>
        <NoteCard
          note={note}
          shownAt={page.order === 'created' ? note.createdAt : note.editedAt}
          folder={note.folderId === folderId ? undefined : folders.get(note.folderId)}
          tagNames={tagDirectory
            .of(note.tagIds)
            .map(({ name }) => `#${name}`)
            .join('  ')}
          actionsFor={actionsFor}
          isSelected={selectedIds?.includes(note.id)}
          onSelect={onSelect}
        />
      </GroupedRow>
    ) : (
      <View style={styles.section}>
        <SectionTitle title={title} />
      </View>
    );

  return (
    <PageList
      ref={list}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ note }) => (note ? 'note' : 'section')}
      renderItem={renderRow}
      onEndReached={showMore}
      onEndReachedThreshold={0.75}
      ListHeaderComponent={
        <Column gap="xs">
          {!page.search && <FolderTiles folders={folders} parentId={folderId} />}
          <TagFilter {...tagFilter} />
          {!page.search && !folderId && <ConflictNotice />}
        </Column>
      }
      ListEmptyComponent={<NoNotes search={page.search} isInFolder={Boolean(folderId)} onNewNote={onNewNote} />}
      ListFooterComponent={rows.length > 0 && page.total <= page.notes.length ? <AdSpot list="notes" /> : null}
    />
  );
});

function NoNotes({ search, isInFolder, onNewNote }) {
  const { t } = useTranslation();
  if (search) return <NoMatches />;
  const place = isInFolder ? 'folder' : 'all';
  return (
    <BlankSlate
      icon={isInFolder ? FolderOpen : StickyNote}
      title={t(`notes.empty.${place}.title`)}
      message={t(`notes.empty.${place}.message`)}
      action={{ label: t(`notes.empty.${place}.action`), onPress: onNewNote }}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({ section: { paddingTop: 12, paddingBottom: space.sm } }));
