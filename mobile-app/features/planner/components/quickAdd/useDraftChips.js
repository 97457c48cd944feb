import { useTranslation } from 'react-i18next';

import { useRepeatWords } from '../../../../components/repeats/index.js';
import { useFormats, useLook, useToday, useVaultQuery } from '../../../../hooks/index.js';
import { minutesOf } from '../../../../utils/dates/index.js';
import { createItemWords } from '../../model/itemWords.js';
import { USUAL_EVENT_MIN } from '../../model/schedule.js';
import { PRIORITY_TONES } from '../PriorityMark.jsx';

/** `{ field, label, name?, color? }` for each thing that is known of the item, but for its title. */
export function useDraftChips(understood, projectId = null) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { colors } = useLook();
  const today = useToday();
  const repeatWords = useRepeatWords();
  const project = useVaultQuery(
    ['planner', 'quickAddProject', projectId],
    (vault) => projectId && vault.get('project', projectId),
  ).data;

  const { kind, date, lastDate, time, durationMin, rrule, place, tags, priority, remind } = understood;
  const lasts = durationMin ?? (kind === 'event' ? USUAL_EVENT_MIN : null);
  const [from, to] = [date, lastDate].map((day) => day && formats.relativeDay(day, today));
  const start = time && minutesOf(time);
  const { span } = createItemWords({ t, formats, today });

  return [
    date && { field: 'date', label: to ? t('planner.range', { from, to }) : from },
    time && { field: 'time', label: lasts ? span({ start, end: start + lasts }) : formats.time(time) },
    !time && kind === 'event' && { field: 'time', label: t('planner.allDay') },
    durationMin && (time || kind === 'task') && { field: 'durationMin', label: formats.duration(durationMin) },
    rrule && { field: 'rrule', label: repeatWords(rrule, date) },
    place && { field: 'place', label: place },
    ...tags.map((name) => ({ field: 'tags', name, label: name })),
    priority && {
      field: 'priority',
      label: t(`planner.priorities.${priority}`),
      color: colors[PRIORITY_TONES[priority]],
    },
    remind && { field: 'remind', label: t('quickAdd.fields.remind') },
    project && { field: 'projectId', label: project.name, color: colors.hues[project.color] },
  ].filter(Boolean);
}
