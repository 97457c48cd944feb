import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../../hooks/index.js';

/** A FormPage's closing action that deletes, with Undo, or nothing unless `canDelete`. */
export function useDeletion(canDelete, remove, doneMessage) {
  const { t } = useTranslation();
  const act = useAction();
  return canDelete && { label: t('common.delete'), icon: Trash, danger: true, onPress: () => act(remove, doneMessage) };
}
