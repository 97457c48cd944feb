import Folder from 'lucide-react-native/icons/folder';

import { useLook } from '../../../hooks/index.js';
import { useProjects } from './usePlannerData.js';

/** The projects to pick from. An archived one is among them only while it is the chosen one. */
export function useProjectOptions(chosenId) {
  const { colors } = useLook();
  return useProjects()
    .filter(({ id, archived }) => !archived || id === chosenId)
    .map(({ id, name, color }) => ({ value: id, label: name, icon: Folder, color: colors.hues[color] }));
}
