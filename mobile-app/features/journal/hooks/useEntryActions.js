import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useAction, useVault } from '../../../hooks/index.js';
import { useMoveToTrash } from '../../trash/index.js';
import { starEntries } from '../services/index.js';

/** What a card can do to its entry, each as a menu's `{ label, icon, onPress }`. */
export function useEntryActions({ id, starred }) {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const trash = useMoveToTrash();
  return [
    {
      label: t(starred ? 'journal.unstar' : 'journal.star'),
      icon: starred ? StarOff : Star,
      onPress: () => act(() => starEntries(vault, [id], !starred)),
    },
    { label: t('common.delete'), icon: Trash, danger: true, onPress: () => trash('entry', id) },
  ];
}
