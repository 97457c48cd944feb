// Settles which half of the day a time means. Minutes past a whole day fall on the next one.
import { MINUTES_PER_DAY } from '../../../../../utils/dates/index.js';
import { HALF_DAY } from '../terms/clock.js';

const HOUR = 60;
const EARLIEST_MORNING = 7 * HOUR;
const END_OF_NIGHT = 5 * HOUR;

/** What a part of the day means by itself. "Tonight" has no hour: it is due by the day's end. */
export const USUAL_MINUTES = {
  morning: 9 * HOUR,
  lunchtime: 12 * HOUR,
  afternoon: 14 * HOUR,
  evening: 18 * HOUR,
  night: 20 * HOUR,
};

const MORNING_WORDS = /\b(?:breakfast|morning|sunrise|wake|get up|alarm)\b/;
const EVENING_WORDS =
  /\b(?:dinner|supper|movies?|cinema|concert|gig|theat(?:er|re)|opera|book club|bowling|trivia|poker|party|evening)\b/;
const NIGHT_WORDS = /\b(?:drinks|cocktails|beers?|pub|karaoke|fireworks|(?:^|to )bed|bedtime|night)\b/;
const ERRAND = /^\W*(?:buy|book|order|plan|get|return|call|email|fix|test) (?!up|club|drinks|dinner)/;

/** "Dinner at 8" is in the evening. A party at 11 may be a child's, and its cake is bought by day. */
function partToldBy(title, { minutes }) {
  if (ERRAND.test(title)) return undefined;
  if (MORNING_WORDS.test(title) && minutes >= 4 * HOUR) return 'morning';
  return NIGHT_WORDS.test(title) || (EVENING_WORDS.test(title) && minutes < 10 * HOUR) ? 'evening' : undefined;
}

const isNight = (part) => part === 'night' || part === 'tonight';

function inPart(minutes, part) {
  if (part === 'morning') return minutes;
  if (isNight(part) && minutes < END_OF_NIGHT) return minutes + MINUTES_PER_DAY;
  return part === 'lunchtime' && minutes >= 11 * HOUR ? minutes : minutes + HALF_DAY;
}

/** How long it is from these minutes until the clock next shows that reading. */
export function minutesUntil(minutes, reading) {
  const round = reading.half === 'open' ? HALF_DAY : MINUTES_PER_DAY;
  return (((reading.minutes - minutes) % round) + round) % round || round;
}

/**
 * @param {{ start: Reading, end?: Reading, lead?: string }} time
 * @param {number | null} clues.nowMinutes The time now, if the day may be today.
 */
export function startMinutes({ start, end, lead }, { part, title, nowMinutes }) {
  const { minutes } = start;
  if (minutes === MINUTES_PER_DAY && lead === 'by') return minutes - 1;
  if (start.half !== 'open') return isNight(part) && minutes < END_OF_NIGHT ? inPart(minutes, part) : minutes;

  if (end?.half === 'counted') return minutes < HOUR ? minutes + HALF_DAY : minutes;
  if (end?.half === 'named') {
    return (end.minutes - minutesUntil(minutes, { ...end, half: 'open' }) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  }

  const toldPart = part ?? partToldBy(title, start);
  if (toldPart) return inPart(minutes, toldPart);
  const evening = minutes + HALF_DAY;
  if (minutes < EARLIEST_MORNING) return evening;
  const isEveningNext = nowMinutes !== null && minutes < nowMinutes && evening >= nowMinutes;
  const runsPastMidnight = end && evening + minutesUntil(evening, end) > MINUTES_PER_DAY;
  return isEveningNext && !runsPastMidnight ? evening : minutes;
}
