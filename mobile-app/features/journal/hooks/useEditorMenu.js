import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useAction, useDevice, useDialogs, useFormats, useScreens, useVault } from '../../../hooks/index.js';
import { shareText } from '../../../services/shareText.js';
import { isBlankDoc, markdownOf } from '../../../utils/richText/index.js';
import { useSaveAsTemplate } from '../../templates/index.js';
import { useMoveToTrash } from '../../trash/index.js';
import { previewOf } from '../model/preview.js';

/** Gives `openMenu()`, for the editor's header. */
export function useEditorMenu({ entry: { id, day }, draft, flush }, onFind) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const formats = useFormats();
  const vault = useVault();
  const act = useAction();
  const dialogs = useDialogs();
  const screens = useScreens();
  const trash = useMoveToTrash();
  const saveAsTemplate = useSaveAsTemplate();

  const keepAsTemplate = () => saveAsTemplate(draft.body(), previewOf(draft.body()).title);
  const share = () =>
    act(() => shareText(files, { name: `${day}.md`, mimeType: 'text/markdown', text: markdownOf(draft.body()) }));

  async function remove() {
    if (!(await flush())) return;
    const isGone = !(await vault.get('entry', id)) || (await trash('entry', id)).ok;
    if (isGone) screens.close();
  }

  return function openMenu() {
    const disabled = isBlankDoc(draft.body());
    return dialogs.menu({
      title: formats.day(day, 'longWithYear'),
      actions: [
        { label: t('journal.editor.find'), icon: Search, disabled, onPress: onFind },
        { label: t('templates.saveEntry'), icon: LayoutTemplate, disabled, onPress: keepAsTemplate },
        { label: t('journal.editor.share'), icon: Share, disabled, onPress: share },
        { label: t('common.delete'), icon: Trash, danger: true, onPress: remove },
      ],
    });
  };
}
