import { addMinutes, dayOf, MINUTES_PER_DAY, timeOf, wallClock } from '../../../utils/dates/index.js';
import { endOf, isTimed } from '../../planner/model/index.js';
import { linkTo, PLANNER_LINK } from './links.js';

// An event stays a little past its start, for whoever is running late.
const LINGER_MIN = 10;

const notice = (from, label, title) => ({ from, label, title, time: '', place: '', link: PLANNER_LINK });

function pageFor(from, event, { t, formats, titleOf, placeOf }) {
  if (!event) return notice(from, t('widgets.next'), t('widgets.noEvents'));
  const [start, end] = [event.start, endOf(event)].map((moment) => formats.time(timeOf(moment)));
  return {
    from,
    label: formats.relativeDay(dayOf(event.start), dayOf(from)),
    title: titleOf(event),
    time: endOf(event) < addMinutes(event.start, MINUTES_PER_DAY) ? t('widgets.range', { start, end }) : start,
    place: placeOf(event),
    link: linkTo(event),
  };
}

/** A page for each midnight, and for each moment at which another event becomes the next. `events` are in order. */
export function nextPages(days, events, wording) {
  const queue = events.filter(isTimed).map((event) => ({ event, leaves: addMinutes(event.start, LINGER_MIN) }));
  const changes = queue.map(({ leaves }) => leaves).filter((moment) => days.includes(dayOf(moment)));
  let place = 0;
  return [...new Set([...days.map((day) => wallClock(day, '00:00')), ...changes])].sort().map((from) => {
    while (queue[place]?.leaves <= from) place += 1;
    return pageFor(from, queue[place]?.event, wording);
  });
}

export const staleNextPage = (from, { t }) => notice(from, t('widgets.next'), t('widgets.stale'));
