import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useAction, useDialogs, useVault } from '../../../hooks/index.js';
import { eraseFromTrash, restoreFromTrash } from '../services/index.js';

export function useTrashActions() {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const dialogs = useDialogs();

  const restore = (items) => act(() => restoreFromTrash(vault, items), t('trash.restored'));

  async function erase(items) {
    const isSure = await dialogs.confirm({
      title: t('trash.erase.title', { count: items.length }),
      message: t('trash.erase.message'),
      confirmLabel: t('trash.erase.confirm'),
      danger: true,
    });
    if (isSure) await act(() => eraseFromTrash(vault, items), t('trash.erased'));
  }

  const openMenu = (item, title) =>
    dialogs.menu({
      title,
      message: item.kind.excerptOf?.(item.record),
      actions: [
        { label: t('trash.restore'), icon: ArchiveRestore, onPress: () => restore([item]) },
        { label: t('trash.eraseNow'), icon: Trash, danger: true, onPress: () => erase([item]) },
      ],
    });

  return { erase, restore, openMenu };
}
