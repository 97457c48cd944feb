import { dayOf, MINUTES_PER_DAY, minutesBetween, timeFromMinutes, timeOf } from '../../../utils/dates/index.js';
import { dayOfItem, endOf, isTimed, lastDayOfItem, momentOf } from './schedule.js';
import { stepProgress } from './steps.js';

export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

const timeAt = (minute) => timeFromMinutes(((minute % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY);

/** The words for when things happen. */
export function createItemWords({ t, formats, today }) {
  /** "3:00 – 3:45 PM", with the half of the day said once. */
  function timeRange(fromTime, toTime) {
    const [from, to] = [formats.time(fromTime), formats.time(toTime)];
    const [half = ''] = /\D+$/.exec(to) ?? [];
    const sharesHalf = half && from.endsWith(half) && fromTime < toTime;
    return t('planner.range', { from: sharesHalf ? from.slice(0, -half.length) : from, to });
  }

  function hours(item) {
    if (!item.start) return formats.time(timeOf(item.due));
    if (minutesBetween(item.start, endOf(item)) < MINUTES_PER_DAY) {
      return timeRange(timeOf(item.start), timeOf(endOf(item)));
    }
    return t('planner.range', {
      from: formats.time(timeOf(item.start)),
      to: formats.relativeMoment(endOf(item), today),
    });
  }

  function allDay(event, withDay) {
    const [from, to] = [dayOfItem(event), lastDayOfItem(event)].map((day) => formats.relativeDay(day, today));
    if (from !== to) return t('planner.range', { from, to });
    return withDay ? from : t('planner.allDay');
  }

  function when(item, { withDay = false } = {}) {
    if (item.kind === 'event' && item.allDay) return allDay(item, withDay);
    const namesDay = momentOf(item) && (withDay || dayOfItem(item) < today);
    return joinFacts(
      namesDay && formats.relativeDay(dayOfItem(item), today),
      isTimed(item) ? hours(item) : item.durationMin && formats.duration(item.durationMin),
    );
  }

  return {
    when,
    hours,
    span: ({ start, end }) => timeRange(timeAt(start), timeAt(end)),
    minute: (minute) => formats.time(timeAt(minute)),
    /** "9 AM" where there is a half of the day, and otherwise "09:00". */
    hour(minute) {
      const time = formats.time(timeAt(minute));
      return /[^\d:.]/.test(time) ? time.replace(/[:.]00/, '') : time;
    },
    figures: (minute) => formats.time(timeAt(minute)).replace(/^\D*(\d.*\d)\D*$/, '$1'),
    progress: ({ steps }) => steps.length > 0 && t('planner.steps.progress', stepProgress(steps)),
    doneAt: ({ doneAt }) => t('planner.doneAt', { day: formats.relativeDay(dayOf(doneAt), today) }),
  };
}
