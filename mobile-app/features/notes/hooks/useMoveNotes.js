import { useTranslation } from 'react-i18next';

import { useAction, useVault } from '../../../hooks/index.js';
import { moveNotes } from '../services/index.js';
import { useFolderQuestion } from './useFolderQuestion.js';

/** `move(ids, fromFolderId?)` asks where to, and gives whether the notes went there. */
export function useMoveNotes() {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const askForFolder = useFolderQuestion();

  return async (ids, fromFolderId) => {
    const folderId = await askForFolder({ folderId: fromFolderId });
    if (folderId === undefined) return false;
    const message = ({ result: newTitles }) =>
      newTitles.length > 0
        ? t('notes.movedAs', { count: newTitles.length, title: newTitles[0] })
        : t('notes.moved', { count: ids.length });
    return (await act(() => moveNotes(vault, ids, folderId), message)).ok;
  };
}
