import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../../components/index.js';
import { useAction, useDevice, useVault } from '../../../../hooks/index.js';
import { useMoveNotes } from '../../hooks/useMoveNotes.js';
import { trashNotes } from '../../services/index.js';

export function SelectionActions({ ids, onDone }) {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const moveNotes = useMoveNotes();
  const { clock } = useDevice();

  async function move() {
    if (await moveNotes(ids)) onDone();
  }

  async function remove() {
    onDone();
    await act(() => trashNotes(vault, ids, clock.now()), t('trash.moved'));
  }

  return (
    <>
      <IconButton icon={FolderInput} label={t('notes.moveToFolder')} disabled={ids.length === 0} onPress={move} />
      <IconButton icon={Trash} label={t('common.delete')} disabled={ids.length === 0} onPress={remove} />
      <IconButton icon={X} label={t('notes.selection.end')} onPress={onDone} />
    </>
  );
}
