import Folder from 'lucide-react-native/icons/folder';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useTranslation } from 'react-i18next';

import { useDialogs, useLook, useVault } from '../../../hooks/index.js';
import { LONGEST_TITLE } from '../model/index.js';
import { loadFolders, saveFolder } from '../services/index.js';

const NEW_FOLDER = 'new';

/**
 * Asks where something in `folderId` should go. It gives a folder's id, null for the top, or undefined
 * for no change. A folder that is itself `movingId` is not offered, nor any beneath it.
 */
export function useFolderQuestion() {
  const { t } = useTranslation();
  const vault = useVault();
  const { askText, choose } = useDialogs();
  const { colors } = useLook();

  async function makeFolder(folders) {
    let made;
    await askText({
      title: t('notes.folders.new'),
      label: t('common.name'),
      maxLength: LONGEST_TITLE,
      validate: (name) => folders.named(null, name) && t('notes.folders.taken'),
      async submit(name) {
        made = await saveFolder(vault, { name, color: folders.colorInside(null) });
      },
    });
    return made?.result.id;
  }

  function optionsIn(folders, topLabel, movingId) {
    const isMoving = movingId ? folders.reachOf(movingId) : () => false;
    const offered = folders.within(null).filter(({ id }) => !isMoving(id));
    return [
      { value: null, label: topLabel, icon: FolderMinus, color: colors.secondary },
      ...offered.map(({ id, name, parentId, color }) => ({
        value: id,
        label: name,
        detail: folders.labelOf(parentId),
        icon: Folder,
        color: colors.hues[color],
      })),
      { value: NEW_FOLDER, label: t('notes.folders.new'), icon: FolderPlus },
    ];
  }

  return async ({ title = t('notes.moveToFolder'), topLabel = t('notes.noFolder'), folderId, movingId }) => {
    const folders = await loadFolders(vault);
    const value = folderId && folders.resolve(folderId);
    const answer = await choose({ title, value, options: optionsIn(folders, topLabel, movingId) });
    if (answer === NEW_FOLDER) return makeFolder(folders);
    return answer === value ? undefined : answer;
  };
}
