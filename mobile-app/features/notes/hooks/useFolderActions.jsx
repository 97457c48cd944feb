import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useDevice, useDialogs, useVault } from '../../../hooks/index.js';
import { FolderSheet } from '../components/folders/FolderSheet.jsx';
import { deleteFolder, moveFolder } from '../services/index.js';
import { useFolderQuestion } from './useFolderQuestion.js';

/** `create(parentId)` and `showMenu(folder)`, and the `sheet` that the screen must render for them. */
export function useFolderActions(folders, { onDeleted } = {}) {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const { clock } = useDevice();
  const { confirm, menu } = useDialogs();
  const askForFolder = useFolderQuestion();
  const [edited, setEdited] = useState(null);

  const create = (parentId) => setEdited({ name: '', parentId, color: folders.colorInside(parentId) });

  async function move({ id, name, parentId }) {
    const title = t('notes.moveNamed', { name });
    const answer = await askForFolder({ title, topLabel: t('notes.folders.top'), folderId: parentId, movingId: id });
    if (answer !== undefined) await act(() => moveFolder(vault, id, answer), t('notes.folders.moved'));
  }

  function whatItHolds(id) {
    const [noteCount, folderCount] = [folders.countIn(id), folders.within(id).length];
    const held = {
      notes: t('notes.count', { count: noteCount }),
      folders: t('notes.folders.count', { count: folderCount }),
    };
    if (noteCount === 0)
      return t(folderCount === 0 ? 'notes.folders.holdsNothing' : 'notes.folders.holdsFolders', held);
    return t(folderCount === 0 ? 'notes.folders.holdsNotes' : 'notes.folders.holdsBoth', held);
  }

  async function remove({ id, name }) {
    const question = { title: t('notes.folders.deleteNamed', { name }), message: whatItHolds(id) };
    if (!(await confirm({ ...question, confirmLabel: t('notes.folders.delete'), danger: true }))) return;
    const { ok } = await act(() => deleteFolder(vault, id, clock.now()), t('notes.folders.deleted'));
    if (ok) onDeleted?.();
  }

  const showMenu = (folder) =>
    menu({
      title: folder.name,
      actions: [
        { label: t('notes.folders.newInside'), icon: FolderPlus, onPress: () => create(folder.id) },
        { label: t('notes.folders.edit'), icon: Pencil, onPress: () => setEdited(folder) },
        { label: t('notes.move'), icon: FolderInput, onPress: () => move(folder) },
        { label: t('common.delete'), icon: Trash, danger: true, onPress: () => remove(folder) },
      ],
    });

  return { create, showMenu, sheet: <FolderSheet folder={edited} folders={folders} onClose={() => setEdited(null)} /> };
}
