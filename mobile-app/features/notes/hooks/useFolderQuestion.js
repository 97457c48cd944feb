import Folder from 'lucide-react-native/icons/folder';
import FolderMinus from 'lucide-react-native/icons/folder-minus';

import { useDialogs, useLook, useVault } from '../../../hooks/index.js';
import { loadFolders } from '../services/index.js';

/**
 * Asks where something should go. It gives a folder's id, null for the top, or undefined for no change.
 * A folder that is itself `movingId` is not offered, nor any beneath it.
 */
export function useFolderQuestion() {
  const vault = useVault();
  const { choose } = useDialogs();
  const { colors } = useLook();

  return async ({ title, topLabel, folderId, movingId }) => {
    const tree = await loadFolders(vault);
    const isMoving = movingId ? tree.reachOf(movingId) : () => false;
    const options = tree
      .within(null)
      .filter(({ id }) => !isMoving(id))
      .map(({ id, name, parentId, color }) => ({
        value: id,
        label: name,
        detail: tree.labelOf(parentId),
        icon: Folder,
        color: colors.hues[color],
      }));
    const value = tree.resolve(folderId);
    const answer = await choose({
      title,
      value,
      options: [{ value: null, label: topLabel, icon: FolderMinus, color: colors.secondary }, ...options],
    });
    return answer === value ? undefined : answer;
  };
}
