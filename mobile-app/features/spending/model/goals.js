import { monthOf, monthsBetween } from '../../../utils/dates/index.js';

/**
 * Where a goal stands. `monthlyMinor` is what was left at the month's start, shared over the months
 * to its deadline, and `owedMinor` is the part of that still to put in.
 * @param {{ atMonthStart: number, now: number }} saved
 */
export function goalStanding({ targetMinor, deadline }, saved, today) {
  const months = deadline && Math.max(1, monthsBetween(monthOf(today), monthOf(deadline)) + 1);
  const monthlyMinor = deadline ? Math.ceil(Math.max(0, targetMinor - saved.atMonthStart) / months) : 0;
  // Money that is taken out is there to be spent, so it is not asked for again this month.
  const putInMinor = Math.max(0, saved.now - saved.atMonthStart);
  return {
    savedMinor: saved.now,
    leftMinor: Math.max(0, targetMinor - saved.now),
    monthlyMinor,
    owedMinor: Math.max(0, monthlyMinor - putInMinor),
  };
}

/** Rounded down, so that only a goal that is reached shows 100%. */
export const shareSaved = ({ savedMinor, targetMinor }) => Math.floor((100 * savedMinor) / targetMinor) / 100;

/** @returns {'reached' | 'owing' | 'onTrack' | 'open'} */
export function goalState({ leftMinor, owedMinor, deadline }) {
  if (leftMinor === 0) return 'reached';
  if (owedMinor > 0) return 'owing';
  return deadline ? 'onTrack' : 'open';
}
