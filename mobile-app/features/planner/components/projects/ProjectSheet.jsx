import { useTranslation } from 'react-i18next';

import { NameAndHueSheet } from '../../../../components/index.js';
import { HUES } from '../../../../constants/theme.js';
import { useVault } from '../../../../hooks/index.js';
import { nameKey } from '../../../../utils/names.js';
import { useProjects } from '../../hooks/usePlannerData.js';
import { saveProject } from '../../services/projects.js';

/** Names and colours `project`, or a new one. */
export function ProjectSheet({ project, ...props }) {
  const { t } = useTranslation();
  const vault = useVault();
  const others = useProjects().filter(({ id }) => id !== project?.id);
  const unusedHue = HUES.find((hue) => !others.some(({ color }) => color === hue)) ?? HUES[0];
  return (
    <NameAndHueSheet
      title={t(project ? 'projects.edit' : 'projects.new')}
      value={project ?? { name: '', color: unusedHue }}
      isTaken={(name) => others.some((other) => nameKey(other.name) === nameKey(name))}
      takenKey="projects.taken"
      onSave={(values) => saveProject(vault, { id: project?.id, ...values })}
      {...props}
    />
  );
}
