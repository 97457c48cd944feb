import { daysBetween, MINUTES_PER_DAY } from '../../../../../utils/dates/index.js';
import { scheduleFields } from '../../schedule.js';

/** An Understanding as an item's fields, with its tags and place still by name. */
export function itemDraftOf(understood) {
  const { title, kind, date, lastDate, time, durationMin, rrule, place, tags, priority, reminderMin } = understood;
  const daysMin = lastDate && (daysBetween(date, lastDate) + 1) * MINUTES_PER_DAY;
  return {
    title,
    ...scheduleFields({ kind, day: date, time, durationMin: daysMin ?? durationMin }),
    rrule,
    priority,
    reminderMin,
    tagNames: tags,
    placeName: place,
  };
}
