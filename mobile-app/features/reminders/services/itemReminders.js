import { readSetting } from '../../../services/settings/index.js';
import { flatMapGently } from '../../../services/upkeep.js';
import { addDays, addMinutes, dayOf, timeOf, wallClock } from '../../../utils/dates/index.js';
import {
  firstOccurrence,
  isTimed,
  momentOf,
  occurrencesOf,
  reminderMoment,
  scheduleOf,
} from '../../planner/model/index.js';
import { loadOpenItems, wakingHoursSetting } from '../../planner/services/index.js';
import { MOST_PENDING } from '../model/index.js';

// Repeats are followed only as far as it takes to fill the system's list.
const DAYS_AHEAD = [1, 7, 70, 800];

async function soonestOccurrences(items, now, wakingHours) {
  let found;
  for (const days of DAYS_AHEAD) {
    const horizon = wallClock(addDays(dayOf(now), days), timeOf(now));
    const occurrences = await flatMapGently(items, (item) => {
      const [from, to] = [now, horizon].map((moment) => dayOf(addMinutes(moment, item.reminderMin)));
      return item.rrule ? occurrencesOf(item, from, to) : [firstOccurrence(item)];
    });
    found = occurrences
      .map((occurrence) => ({
        occurrence,
        at: reminderMoment({ ...occurrence, ...scheduleOf(occurrence) }, wakingHours),
      }))
      .filter(({ at }) => at > now);
    if (found.filter(({ at }) => at <= horizon).length > MOST_PENDING) break;
  }
  return found;
}

/** The planner's reminders, for the scheduler. */
export async function itemReminders({ vault, now, t, formats, showTitles }) {
  const wakingHours = await readSetting(vault, wakingHoursSetting);
  const items = (await loadOpenItems(vault, dayOf(now))).filter((item) => item.reminderMin !== null && momentOf(item));

  return (await soonestOccurrences(items, now, wakingHours)).map(({ occurrence, at }) => {
    const moment = momentOf(occurrence);
    const when = isTimed(occurrence)
      ? formats.relativeMoment(moment, dayOf(at))
      : formats.relativeDay(dayOf(moment), dayOf(at));
    return {
      key: occurrence.key,
      at,
      title: showTitles ? occurrence.title : t(`reminders.untitled.${occurrence.kind}`),
      body: when,
      open: { screen: 'ItemEditor', params: { id: occurrence.id, occurrence: occurrence.occurrence } },
    };
  });
}
