import FolderInput from 'lucide-react-native/icons/folder-input';
import { useTranslation } from 'react-i18next';

import { SelectionActions } from '../../../../components/selection/index.js';
import { useMoveToTrash } from '../../../trash/index.js';
import { useMoveNotes } from '../../hooks/useMoveNotes.js';

/** The header's actions while notes are being selected. */
export function SelectedNotes({ selection, loadAll }) {
  const { t } = useTranslation();
  const trash = useMoveToTrash();
  const moveNotes = useMoveNotes();
  const { ids, end } = selection;
  const move = {
    label: t('notes.moveToFolder'),
    icon: FolderInput,
    onPress: async () => (await moveNotes(ids)) && end(),
  };
  return (
    <SelectionActions selection={selection} loadAll={loadAll} actions={[move]} onDelete={() => trash('note', ids)} />
  );
}
