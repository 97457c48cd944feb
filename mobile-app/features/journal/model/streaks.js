import { addDays, daysBetween } from '../../../utils/dates/index.js';

// Leave Los Angeles on Monday night and you land in Sydney on Wednesday: there was no Tuesday to write on.
const DAY_SKIPPING_MINUTES = 12 * 60;

const skippedADay = (before, after) => Math.max(...after.offsets) - Math.min(...before.offsets) >= DAY_SKIPPING_MINUTES;

function follows(before, after) {
  const distance = daysBetween(before.day, after.day);
  return distance <= 1 || (distance === 2 && skippedADay(before, after));
}

/** The length of each run of days with no gap, in order. */
export function runsOf(writtenDays) {
  const runs = [];
  writtenDays.forEach((written, index) => {
    const goesOn = index > 0 && follows(writtenDays[index - 1], written);
    runs.push(goesOn ? runs.pop() + 1 : 1);
  });
  return runs;
}

/**
 * A streak is alive until today ends.
 * @param {import('./summaries.js').WrittenDay[]} writtenDays In order.
 * @param {{ today: string, utcOffsetMin: number }} here
 */
export function streaksOf(writtenDays, { today, utcOffsetMin }) {
  // After a flight the other way, what was written before take-off can be dated tomorrow.
  const tomorrow = addDays(today, 1);
  const lived = writtenDays.filter(({ day }) => day <= tomorrow);
  const runs = runsOf(lived);
  const isAlive = lived.length > 0 && follows(lived.at(-1), { day: today, offsets: [utcOffsetMin] });
  return { current: isAlive ? runs.at(-1) : 0, longest: Math.max(0, ...runs) };
}
