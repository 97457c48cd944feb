import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Inbox from 'lucide-react-native/icons/inbox';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useAction, useDialogs, useScreens, useVault } from '../../../hooks/index.js';
import { deleteProject, setArchived } from '../services/projects.js';

const FATES = [
  { value: 'keep', icon: Inbox },
  { value: 'delete', icon: Trash, danger: true },
];

export function useProjectActions(project, onEdit) {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const dialogs = useDialogs();
  const screens = useScreens();

  const askFate = () =>
    dialogs.choose({
      title: t('projects.deleteTitle', { name: project.name }),
      message: t('projects.deleteMessage'),
      options: FATES.map((fate) => ({
        ...fate,
        label: t(`projects.fates.${fate.value}.label`),
        detail: t(`projects.fates.${fate.value}.detail`),
      })),
    });

  async function remove() {
    const fate = project.hasItems ? await askFate() : 'keep';
    if (!fate) return;
    const withItems = fate === 'delete';
    if ((await act(() => deleteProject(vault, project.id, { withItems }), t('projects.deleted'))).ok) screens.close();
  }

  const archive = () => act(() => setArchived(vault, project.id, true), t('projects.archived'));
  const restore = () => act(() => setArchived(vault, project.id, false), t('projects.restored'));

  const showMenu = () =>
    dialogs.menu({
      title: project.name,
      actions: [
        { label: t('projects.edit'), icon: Pencil, onPress: onEdit },
        project.archived
          ? { label: t('projects.restore'), icon: ArchiveRestore, onPress: restore }
          : { label: t('projects.archive'), icon: Archive, onPress: archive },
        { label: t('common.delete'), icon: Trash, danger: true, onPress: remove },
      ],
    });

  return { showMenu, restore };
}
