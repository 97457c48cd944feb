import Flag from 'lucide-react-native/icons/flag';
import Folder from 'lucide-react-native/icons/folder';
import Hash from 'lucide-react-native/icons/hash';
import { useTranslation } from 'react-i18next';

import { ActionButton, FoldedChips, Labelled, Sheet } from '../../../../components/index.js';
import { useLook } from '../../../../hooks/index.js';
import { useTags } from '../../../tags/index.js';
import { useProjects } from '../../hooks/usePlannerData.js';
import { PRIORITIES } from '../../model/itemTypes.js';
import { PRIORITY_TONES } from '../PriorityMark.jsx';

/** For each part of a filter, its choices: a `value` with its chip's props. */
export function useFilterChoices() {
  const { t } = useTranslation();
  const { colors } = useLook();
  const projects = useProjects().filter(({ archived }) => !archived);
  return {
    projectId: projects.map(({ id, name, color }) => ({
      value: id,
      label: name,
      icon: Folder,
      color: colors.hues[color],
    })),
    tagId: useTags().all.map(({ id, name }) => ({ value: id, label: name, icon: Hash })),
    priority: PRIORITIES.map((value) => ({
      value,
      label: t(`planner.priorities.${value}`),
      icon: Flag,
      color: colors[PRIORITY_TONES[value]],
    })),
  };
}

export function FilterSheet({ open, choices, filter, onChange, onClose }) {
  const { t } = useTranslation();
  const chipsOf = (part) =>
    choices[part].map(({ value, ...chip }) => {
      const selected = value === filter[part];
      return { ...chip, id: value, selected, onPress: () => onChange(part, selected ? null : value) };
    });
  return (
    <Sheet
      open={open}
      title={t('planner.filter.title')}
      footer={<ActionButton label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {Object.keys(choices)
        .filter((part) => choices[part].length > 0)
        .map((part) => (
          <Labelled key={part} label={t(`planner.filter.${part}`)}>
            <FoldedChips chips={chipsOf(part)} />
          </Labelled>
        ))}
    </Sheet>
  );
}
