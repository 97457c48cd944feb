import { COUNT, figures, NUMBER } from './numbers.js';
import { itself, oneOf, phrase, words } from './phrases.js';

const HOURS = 'hours?|hrs?|h';
const MINUTES = 'minutes?|mins?|m';

const FRACTION = words({ 'a half|1/2|½': 0.5, 'a quarter|1/4|¼': 0.25, 'three quarters|3/4|¾': 0.75 });

// A figure may touch its unit, as in "2h". A word may not, or "ah" would be an hour.
const GAP = String.raw`(?<![a-z])|-| `;

/** The numbers that people say without "minutes". */
export const ROUND_MINUTES = figures('5|10|15|20|25|30|40|45|60|90');

/** Means a number of minutes. */
export const LENGTH = oneOf(
  words({ 'half an hour|half hour|a half hour|half-hour|a half-hour': 30 }),
  phrase`${COUNT} ?(?:and )?${FRACTION} ?${HOURS}`.means((hours, fraction) => (hours + fraction) * 60),
  phrase`${FRACTION} ?(?:of )?(?:an )?${HOURS}`.means((fraction) => fraction * 60),
  phrase`${COUNT} ${HOURS} and ${FRACTION}`.means((hours, fraction) => (hours + fraction) * 60),
  phrase`${figures('\\d?\\d?[.,]\\d\\d?')}${GAP}${HOURS}`.means((hours) => Math.round(hours * 60) || null),
  phrase`${COUNT}${GAP}${HOURS},? ?(?:and )?${NUMBER}${GAP}${MINUTES}`.means((hours, minutes) => hours * 60 + minutes),
  phrase`${COUNT}${GAP}${HOURS}${figures('[0-5]\\d')}?`.means((hours, minutes = 0) => hours * 60 + minutes),
  phrase`${NUMBER}${GAP}${MINUTES}`.means(itself),
);
