import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useAction, useDevice, useDialogs, useVault } from '../../../hooks/index.js';
import { plainCopyOf } from '../../../services/attachments/index.js';
import { removeMemo, updateMemo } from '../services/index.js';

const LONGEST_TITLE = 120;

export function useMemoActions(entryId, memo, shownTitle) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const vault = useVault();
  const dialogs = useDialogs();
  const act = useAction();

  const rename = () =>
    dialogs.askText({
      title: t('memos.name'),
      label: t('memos.title'),
      value: memo.title,
      optional: true,
      maxLength: LONGEST_TITLE,
      submit: (title) => updateMemo(vault, entryId, memo, { title }),
    });

  async function share() {
    const file = await plainCopyOf(files, await vault.media.open(memo.mediaId), shownTitle);
    await files.share(file).finally(() => file.release());
  }

  const openMenu = () =>
    dialogs.menu({
      title: shownTitle,
      actions: [
        { label: t('common.rename'), icon: Pencil, onPress: rename },
        { label: t('memos.share'), icon: Share, onPress: () => act(share) },
        {
          label: t('memos.remove'),
          icon: Trash,
          danger: true,
          onPress: () => act(() => removeMemo(vault, entryId, memo), t('memos.removed')),
        },
      ],
    });

  return { rename, openMenu };
}
