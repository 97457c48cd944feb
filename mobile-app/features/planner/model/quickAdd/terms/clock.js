import { figures, SPELLED_FROM_TEN, SPELLED_HOUR } from './numbers.js';
import { oneOf, phrase, words } from './phrases.js';

export const HALF_DAY = 720;

/**
 * A time as it was typed.
 * @typedef {object} Reading
 * @property {number} minutes Since midnight. When `half` is "open", since midnight or noon.
 * @property {'named' | 'counted' | 'open'} half Whether "pm" or the like, or a 24-hour clock, settles it.
 * @property {boolean} [isBare] It could as well be a plain number.
 */

const open = (hour, minute = 0) => ({ minutes: (hour * 60 + minute + HALF_DAY) % HALF_DAY, half: 'open' });
const counted = (hour, minute = 0) => ({ minutes: hour * 60 + minute, half: 'counted' });
const named = (minutes) => ({ minutes, half: 'named' });
const bare = (reading) => ({ ...reading, isBare: true });

const HOUR_FIGURE = figures('1[0-2]|[1-9]');
const HOUR = oneOf(HOUR_FIGURE, SPELLED_HOUR);
const ONLY_24_HOUR = figures('0\\d?|1[3-9]|2[0-3]');
const TWO_FIGURE_HOUR = figures('[01]\\d|2[0-3]');
const MINUTE = figures('[0-5]\\d');

const MINUTES_OFF = words({
  'five|5': 5,
  'ten|10': 10,
  'quarter|a quarter': 15,
  'twenty|20': 20,
  'twenty five|twenty-five|25': 25,
  half: 30,
});

const SPOKEN = oneOf(
  phrase`${MINUTES_OFF}(?: |-)(?:past|after) ${HOUR}`.means((minutes, hour) => open(hour, minutes)),
  // In figures, "10 to 4" is a range.
  phrase`(?!\d)${MINUTES_OFF} (?:to|till|til|of) ${HOUR}`.means((minutes, hour) => open(hour, -minutes)),
  phrase`${HOUR} ?o'? ?clock`.means((hour) => open(hour)),
);

const LOOSE = oneOf(
  phrase`${HOUR_FIGURE}\.${MINUTE}`.means(open),
  phrase`${SPELLED_HOUR}(?: |-)${SPELLED_FROM_TEN}`.means((hour, minute) => (minute < 60 ? open(hour, minute) : null)),
  phrase`half ${HOUR}`.means((hour) => open(hour, 30)),
  phrase`${HOUR}`.means((hour) => open(hour)),
);

const ON_A_DIAL = oneOf(phrase`0?${HOUR_FIGURE}(?:[:.]?${MINUTE})?`.means(open), SPOKEN, LOOSE);
const HALF = words({ a: 0, p: HALF_DAY });

/** Midnight is the end of its day, so it counts a whole day's minutes. */
const NOON_OR_MIDNIGHT = words({ 'noon|midday': HALF_DAY, midnight: 2 * HALF_DAY });

/** This and the next two mean a Reading. */
export const CLEAR_CLOCK = oneOf(
  phrase`${ON_A_DIAL} ?${HALF}(?:m|\. ?m\.?)`.means(({ minutes }, half) => named(minutes + half)),
  phrase`${HOUR_FIGURE}(?::${MINUTE})?${HALF}`.means((hour, minute, half) => named(open(hour, minute).minutes + half)),
  phrase`(?:12(?::00)? ?)?${NOON_OR_MIDNIGHT}`.means(named),
  phrase`${MINUTES_OFF} ${words({ 'past|after': 1, to: -1 })} ${NOON_OR_MIDNIGHT}(?<!\d to \w+)`.means(
    (minutes, sign, hour) => named(hour + sign * minutes),
  ),
  phrase`${ONLY_24_HOUR}:${MINUTE}(?::00)?(?: ?(?:[ap]m|hrs?|h))?`.means(counted),
  phrase`${HOUR_FIGURE}:${MINUTE}(?::00)?`.means(open),
  SPOKEN,
);

export const BARE_CLOCK = oneOf(
  phrase`${ONLY_24_HOUR}\.${MINUTE}`.means((hour, minute) => bare(counted(hour, minute))),
  phrase`${oneOf(TWO_FIGURE_HOUR, HOUR_FIGURE)}h${MINUTE}?`.means((hour, minute) => bare(counted(hour, minute))),
  phrase`${TWO_FIGURE_HOUR}${figures('[0-5][05]')}(?: ?(?:hours|hrs|h))?`.means((hour, minute) =>
    bare(counted(hour, minute)),
  ),
  phrase`${figures('0[1-9]|1[3-9]|2[0-3]')}`.means((hour) => bare(counted(hour))),
  phrase`${LOOSE}`.means(bare),
);

export const CLOCK = oneOf(CLEAR_CLOCK, BARE_CLOCK);
