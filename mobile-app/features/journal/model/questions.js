import { dayNumber, weekdayOf } from '../../../utils/dates/index.js';

/** What a blank page and the reminder ask on a day. Each weekday has its own few, which take turns. */
export function questionOf(day, t) {
  const questions = t(`journal.questions.${weekdayOf(day)}`, { returnObjects: true });
  return questions.at(Math.floor(dayNumber(day) / 7) % questions.length);
}
