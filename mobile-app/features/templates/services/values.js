import { dayOf, timeOf, weekdayOf } from '../../../utils/dates/index.js';
import { isTimed } from '../../planner/model/index.js';
import { loadDoneOn, loadOccurrences } from '../../planner/services/index.js';

/**
 * An entry, as much as a template asks of it.
 * @typedef {{ day: string, time: string, place?: string, weather?: string }} EntryFacts
 */

/**
 * What each placeholder stands for in an entry. All of it follows the entry's own day, never today.
 * @param {EntryFacts} facts
 */
export async function loadPlaceholderValues(vault, { day, time, place, weather }, { t, formats }) {
  const [planned, done] = await Promise.all([loadOccurrences(vault, day, day), loadDoneOn(vault, day)]);
  const events = planned.filter(({ kind }) => kind === 'event');
  const eventLine = (event) =>
    isTimed(event) && dayOf(event.start) === day
      ? t('templates.values.event', { time: formats.time(timeOf(event.start)), title: event.title })
      : event.title;
  return {
    date: formats.day(day, 'shortWithYear'),
    weekday: formats.weekday(weekdayOf(day)),
    time: formats.time(time),
    place,
    weather,
    events: events.length > 0 ? events.map(eventLine) : t('templates.values.noEvents'),
    done: done.length > 0 ? done.map(({ title }) => title) : t('templates.values.nothingDone'),
  };
}
