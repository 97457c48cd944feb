import { useTranslation } from 'react-i18next';

import { useLook } from '../../../../hooks/index.js';
import { useProjectOptions } from '../../hooks/useProjectOptions.js';
import { useReminderChoices } from '../../hooks/useReminderChoices.js';
import { PRIORITIES } from '../../model/itemTypes.js';
import { PRIORITY_TONES } from '../PriorityMark.jsx';
import { FIELD_LOOKS } from './fieldLooks.js';

/** `{ options, hint? }` for each field that is picked from a list. */
export function useFieldChoices(understood) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const priorities = [...PRIORITIES, 0].map((value) => ({
    value,
    label: t(`planner.priorities.${value}`),
    icon: FIELD_LOOKS.priority.icon,
    color: colors[PRIORITY_TONES[value] ?? 'faint'],
  }));
  return {
    priority: { options: priorities },
    reminderMin: useReminderChoices({ ...understood, day: understood.date }),
    projectId: { options: useProjectOptions(understood.projectId) },
  };
}
