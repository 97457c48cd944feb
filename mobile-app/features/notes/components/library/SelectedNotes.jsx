import FolderInput from 'lucide-react-native/icons/folder-input';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../../components/index.js';
import { SelectionActions } from '../../../../components/selection/index.js';
import { useMoveToTrash } from '../../../trash/index.js';
import { useMoveNotes } from '../../hooks/useMoveNotes.js';

/** The header's actions while notes are being selected. */
export function SelectedNotes({ selection }) {
  const { t } = useTranslation();
  const trash = useMoveToTrash();
  const moveNotes = useMoveNotes();
  const { ids, end } = selection;
  const move = async () => (await moveNotes(ids)) && end();
  return (
    <SelectionActions selection={selection} onDelete={() => trash('note', ids)}>
      <IconButton icon={FolderInput} label={t('notes.moveToFolder')} disabled={ids.length === 0} onPress={move} />
    </SelectionActions>
  );
}
