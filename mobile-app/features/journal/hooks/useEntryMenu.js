import CircleCheck from 'lucide-react-native/icons/circle-check';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useAction, useDialogs, useFormats, useLatest, useVault } from '../../../hooks/index.js';
import { useMoveToTrash } from '../../trash/index.js';
import { firstLineOf } from '../model/index.js';
import { starEntries } from '../services/index.js';

/** Gives `openMenu(entry)`: the shortcuts behind a long press on its card. */
export function useEntryMenu(onSelect) {
  const { t } = useTranslation();
  const formats = useFormats();
  const vault = useVault();
  const act = useAction();
  const dialogs = useDialogs();
  const trash = useMoveToTrash();
  return useLatest((entry) =>
    dialogs.menu({
      title: firstLineOf(entry) || formats.day(entry.day, 'long'),
      actions: [
        onSelect && { label: t('common.selection.begin'), icon: CircleCheck, onPress: () => onSelect(entry.id) },
        {
          label: t(entry.starred ? 'journal.unstar' : 'journal.star'),
          icon: Star,
          onPress: () => act(() => starEntries(vault, [entry.id], !entry.starred)),
        },
        { label: t('journal.delete'), icon: Trash, danger: true, onPress: () => trash('entry', entry.id) },
      ],
    }),
  );
}
