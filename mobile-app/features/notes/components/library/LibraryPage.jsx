import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';

import { Column, Ghosts, IconButton, Loaded, Page, Row, SearchField } from '../../../../components/index.js';
import { useSelection } from '../../../../components/selection/index.js';
import { makeStyles, useDialogs, useLatest, useScreens, useSetting, useVault } from '../../../../hooks/index.js';
import { useLibrary } from '../../hooks/useLibrary.js';
import { SORT_ORDERS } from '../../model/index.js';
import { sortOrderSetting, warmNoteSearch } from '../../services/index.js';
import { NoteList } from './NoteList.jsx';
import { SelectedNotes } from './SelectedNotes.jsx';

/** The notes in a folder, or all of them when `folderId` is null. `action` goes beside "New note". */
export function LibraryPage({ folderId, title, action }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const vault = useVault();
  const screens = useScreens();
  const library = useLibrary(folderId);
  const selection = useSelection();
  const { text, setText, listProps } = library;
  const { folders } = listProps;
  const count = folders?.countIn(folderId);
  const place = folders?.labelOf(folders.get(folderId)?.parentId);
  const summary = [place, count > 0 && t('notes.count', { count })].filter(Boolean).join(' · ');
  const newNote = useLatest(() => screens.open('NoteEditor', library.newNote));

  return (
    <Page
      title={title}
      subtitle={selection.words ?? summary}
      actions={
        selection.ids ? (
          <SelectedNotes selection={selection} loadAll={library.loadAll} />
        ) : (
          <>
            {action}
            <IconButton icon={SquarePen} label={t('notes.new')} onPress={newNote} />
          </>
        )
      }
    >
      {(count > 0 || text !== '') && (
        <Row style={styles.finding}>
          <Column grow>
            <SearchField
              label={t('notes.search')}
              value={text}
              onChange={setText}
              onFocus={() => warmNoteSearch(vault)}
            />
          </Column>
          <SortButton />
        </Row>
      )}
      <Loaded query={library.query}>
        {(page) =>
          folders ? (
            <NoteList
              page={page}
              {...listProps}
              selectedIds={selection.ids}
              onSelect={selection.toggle}
              onNewNote={newNote}
            />
          ) : (
            <Ghosts />
          )
        }
      </Loaded>
    </Page>
  );
}

function SortButton() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { choose } = useDialogs();
  const [order, setOrder] = useSetting(sortOrderSetting);

  async function ask() {
    const options = SORT_ORDERS.map((value) => ({ value, label: t(`notes.orders.${value}`) }));
    const answer = await choose({ title: t('notes.sort'), options, value: order });
    if (answer) setOrder(answer);
  }

  return <IconButton icon={ArrowDownUp} label={t('notes.sort')} onPress={ask} style={styles.sort} />;
}

const useStyles = makeStyles(({ sizes, space }) => ({
  sort: { width: sizes.control, height: sizes.control },
  finding: { paddingHorizontal: space.md, paddingVertical: space.xs },
}));
