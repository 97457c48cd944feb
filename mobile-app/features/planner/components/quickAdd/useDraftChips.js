import { useTranslation } from 'react-i18next';

import { useRepeatWords } from '../../../../components/repeats/index.js';
import { useFormats, useLook, useToday, useVaultQuery } from '../../../../hooks/index.js';
import { addMinutes, timeOf, wallClock } from '../../../../utils/dates/index.js';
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
  const endTime = time && lasts && timeOf(addMinutes(wallClock(date, time), lasts));
  const fromTo = (write, start, end) =>
    end ? t('quickAdd.range', { start: write(start), end: write(end) }) : write(start);

  return [
    date && { field: 'date', label: fromTo((day) => formats.relativeDay(day, today), date, lastDate) },
    time && { field: 'time', label: fromTo(formats.time, time, endTime) },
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
