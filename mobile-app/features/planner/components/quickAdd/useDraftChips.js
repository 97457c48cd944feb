import { useTranslation } from 'react-i18next';

import { useRepeatWords } from '../../../../components/repeats/index.js';
import { useFormats, useToday } from '../../../../hooks/index.js';
import { minutesOf } from '../../../../utils/dates/index.js';
import { createItemWords } from '../../model/itemWords.js';
import { USUAL_EVENT_MIN } from '../../model/schedule.js';

/** `{ field, label, name?, color? }` for each thing that is known of the item, but for its title. */
export function useDraftChips(understood, choices) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const repeatWords = useRepeatWords();

  const { kind, date, lastDate, time, durationMin, rrule, place, tags, priority } = understood;
  const lasts = durationMin ?? (kind === 'event' ? USUAL_EVENT_MIN : null);
  const [from, to] = [date, lastDate].map((day) => day && formats.relativeDay(day, today));
  const start = time && minutesOf(time);
  const { span } = createItemWords({ t, formats, today });

  function chosen(field) {
    const option = choices[field].options.find(({ value }) => value === understood[field]);
    return option && { field, label: option.label, color: option.color };
  }

  return [
    date && { field: 'date', label: to ? t('planner.range', { from, to }) : from },
    time && { field: 'time', label: lasts ? span({ start, end: start + lasts }) : formats.time(time) },
    !time && kind === 'event' && { field: 'time', label: t('planner.allDay') },
    durationMin && (time || kind === 'task') && { field: 'durationMin', label: formats.duration(durationMin) },
    rrule && { field: 'rrule', label: repeatWords(rrule, date) },
    place && { field: 'place', label: place },
    ...tags.map((name) => ({ field: 'tags', name, label: name })),
    priority && chosen('priority'),
    chosen('reminderMin'),
    chosen('projectId'),
  ].filter(Boolean);
}
