import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useAction, useDialogs, useFormats, useLatest, useVault } from '../../../hooks/index.js';
import { useMoveToTrash } from '../../trash/index.js';
import { firstLineOf } from '../model/index.js';

/** Gives `openMenu(entry)`: the shortcuts behind a long press on its card. */
export function useEntryMenu() {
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
        {
          label: t(entry.starred ? 'journal.unstar' : 'journal.star'),
          icon: Star,
          onPress: () => act(() => vault.update('entry', entry.id, { starred: !entry.starred })),
        },
        { label: t('journal.delete'), icon: Trash, danger: true, onPress: () => trash('entry', entry.id) },
      ],
    }),
  );
}
