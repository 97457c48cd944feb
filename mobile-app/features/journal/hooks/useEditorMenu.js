import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useDialogs, useFormats, useScreens, useVault } from '../../../hooks/index.js';
import { isBlankDoc } from '../../../utils/richText/index.js';
import { useSaveAsTemplate } from '../../templates/index.js';
import { useMoveToTrash } from '../../trash/index.js';
import { bodyFields } from '../model/index.js';

/** Gives `openMenu()`, for the editor's header. */
export function useEditorMenu({ entry, draft, flush }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const vault = useVault();
  const dialogs = useDialogs();
  const screens = useScreens();
  const trash = useMoveToTrash();
  const saveAsTemplate = useSaveAsTemplate();

  async function remove() {
    if (!(await flush())) return;
    const isGone = !(await vault.get('entry', entry.id)) || (await trash('entry', entry.id)).ok;
    if (isGone) screens.close();
  }

  return () =>
    dialogs.menu({
      title: formats.day(entry.day, 'longWithYear'),
      actions: [
        {
          label: t('templates.saveEntry'),
          icon: LayoutTemplate,
          disabled: isBlankDoc(draft.body()),
          onPress: () => saveAsTemplate(draft.body(), bodyFields(draft.body()).preview.title),
        },
        { label: t('journal.delete'), icon: Trash, danger: true, onPress: remove },
      ],
    });
}
