import NoteIcon from 'lucide-react-native/icons/sticky-note';

import { localDay } from '../../utils/dates/index.js';
import { excerptOf } from './model/index.js';
import { FolderScreen } from './screens/FolderScreen.jsx';
import { FolderTreeScreen } from './screens/FolderTreeScreen.jsx';
import { HistoryScreen } from './screens/HistoryScreen.jsx';
import { NoteScreen } from './screens/NoteScreen.jsx';
import { NotesScreen } from './screens/NotesScreen.jsx';
import { VersionScreen } from './screens/VersionScreen.jsx';
import { eraseVersions, findNotes, restoredFields } from './services/index.js';

const labelled = { icon: NoteIcon, labelKey: 'common.tabs.notes' };

async function find(vault, query, { limit }) {
  const { notes } = await findNotes(vault, query, { limit });
  return notes.map(({ id, title, snippet, sought, editedAt }) => ({
    id,
    title: title || snippet.text,
    snippet,
    day: localDay(new Date(editedAt)),
    open: { screen: 'NoteEditor', params: { id, sought } },
  }));
}

export default {
  tab: { ...labelled, order: 30, name: 'Notes', getScreen: () => NotesScreen },
  screens: {
    NoteEditor: () => NoteScreen,
    NoteFolder: () => FolderScreen,
    NoteFolders: () => FolderTreeScreen,
    NoteHistory: () => HistoryScreen,
    NoteVersion: () => VersionScreen,
  },
  search: [{ ...labelled, order: 30, find }],
  trash: [
    {
      ...labelled,
      type: 'note',
      titleOf: (note, { t }) => note.title || excerptOf(note.preview) || t('notes.untitled'),
      excerptOf: (note) => excerptOf(note.preview),
      restoredFields: (vault, note) => restoredFields(vault, note),
      onErase: (transaction, note) => eraseVersions(transaction, note),
    },
  ],
};
