import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useAction, useDevice, useScreens, useVault } from '../../../hooks/index.js';
import { shareText } from '../../../services/shareText.js';
import { useMoveToTrash } from '../../trash/index.js';
import { duplicateNote, loadNote, markdownOfNote, pinNote } from '../services/index.js';
import { useMoveNotes } from './useMoveNotes.js';

/** `actionsFor(note)` gives what can be done to a stored note, each as a menu's `{ label, icon, onPress }`. */
export function useNoteActions() {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const screens = useScreens();
  const trash = useMoveToTrash();
  const move = useMoveNotes();
  const { clock, files } = useDevice();

  async function duplicate(id) {
    const { ok, value } = await act(() => duplicateNote(vault, id, clock.now()));
    if (ok) screens.open('NoteEditor', { id: value.id });
  }

  async function share(id) {
    const note = await loadNote(vault, id);
    const text = await markdownOfNote(vault, note, t('editor.drawing'));
    await shareText(files, { name: `${note.title || t('notes.untitled')}.md`, mimeType: 'text/markdown', text });
  }

  return (note) => ({
    pin: {
      label: t(note.pinned ? 'notes.unpin' : 'notes.pin'),
      icon: note.pinned ? PinOff : Pin,
      onPress: () => act(() => pinNote(vault, note.id, !note.pinned)),
    },
    move: { label: t('notes.moveToFolder'), icon: FolderInput, onPress: () => move([note.id], note.folderId) },
    duplicate: { label: t('common.duplicate'), icon: Copy, onPress: () => duplicate(note.id) },
    share: { label: t('notes.share'), icon: Share, onPress: () => act(() => share(note.id)) },
    remove: { label: t('common.delete'), icon: Trash, danger: true, onPress: () => trash('note', note.id) },
  });
}
