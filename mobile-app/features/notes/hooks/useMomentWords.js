import { useFormats, useToday } from '../../../hooks/index.js';
import { dayOf, localWallClock, timeOf } from '../../../utils/dates/index.js';

/** An instant in words: `brief` is a time today and a day otherwise, and `full` has both. */
export function useMomentWords() {
  const formats = useFormats();
  const today = useToday();
  return {
    full: (instant) => formats.relativeMoment(localWallClock(new Date(instant)), today),
    brief(instant) {
      const moment = localWallClock(new Date(instant));
      return dayOf(moment) === today ? formats.time(timeOf(moment)) : formats.relativeDay(dayOf(moment), today);
    },
  };
}
