import { DAY_PART } from '../terms/calendar.js';
import { itself, phrase, words } from '../terms/phrases.js';
import { followsWhen, hasNounAfter, isBesideWhen } from './traps.js';

const isApartFromWhen = (around) => !isBesideWhen(around);

/** Each means a part of the day. By themselves such words are title: "movie night". */
export const DAY_PART_RULES = [
  {
    term: phrase`(?:early |late )?${DAY_PART}`.means(itself),
    unless: [(around) => !followsWhen(around), ({ closes, opens }) => !closes && !opens],
  },
  {
    term: phrase`(?:early |late |first thing )?(?:in the|at) ${DAY_PART}`.means(itself),
    unless: [
      ({ closes, opens }) => !closes && !opens,
      // "See the city at night".
      (around, part) => part === 'night' && isApartFromWhen(around) && !/\d$/.test(around.previous),
    ],
  },
  { term: words({ 'first thing': 'morning' }), unless: [isApartFromWhen] },
];

export const ALL_DAY_RULES = [
  { term: words({ 'all day|all-day|all day long': true }), unless: [hasNounAfter, isApartFromWhen] },
];
