import { useFormats, useToday } from '../../../hooks/index.js';
import { localWallClock } from '../../../utils/dates/index.js';

/** Gives words for a time in milliseconds, such as "Today, 9:30 AM". */
export function useMomentWords() {
  const formats = useFormats();
  const today = useToday();
  return (time) => formats.relativeMoment(localWallClock(new Date(time)), today);
}
