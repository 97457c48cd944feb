import NoteIcon from 'lucide-react-native/icons/sticky-note';

import { excerptOf } from './model/index.js';
import { FolderScreen } from './screens/FolderScreen.jsx';
import { FolderTreeScreen } from './screens/FolderTreeScreen.jsx';
import { HistoryScreen } from './screens/HistoryScreen.jsx';
import { NoteScreen } from './screens/NoteScreen.jsx';
import { NotesScreen } from './screens/NotesScreen.jsx';
import { VersionScreen } from './screens/VersionScreen.jsx';
import { eraseBelongings, findTaggedNotes, restoredFields, searchNotes } from './services/index.js';

const labelled = { icon: NoteIcon, labelKey: 'common.tabs.notes' };

export default {
  tab: {
    ...labelled,
    order: 30,
    name: 'Notes',
    getScreen: () => NotesScreen,
    create: { labelKey: 'notes.new', screen: 'NoteEditor' },
  },
  screens: {
    NoteEditor: () => NoteScreen,
    NoteFolder: () => FolderScreen,
    NoteFolders: () => FolderTreeScreen,
    NoteHistory: () => HistoryScreen,
    NoteVersion: () => VersionScreen,
  },
  search: [{ ...labelled, order: 30, find: searchNotes, findTagged: findTaggedNotes }],
  trash: [
    {
      ...labelled,
      type: 'note',
      titleOf: (note) => note.title || excerptOf(note.preview),
      excerptOf: (note) => excerptOf(note.preview),
      restoredFields,
      onErase: eraseBelongings,
    },
  ],
};
