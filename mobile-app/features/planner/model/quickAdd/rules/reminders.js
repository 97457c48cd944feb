import { MINUTES_PER_DAY } from '../../../../../utils/dates/index.js';
import { LENGTH } from '../terms/lengths.js';
import { COUNT } from '../terms/numbers.js';
import { itself, oneOf, phrase, words } from '../terms/phrases.js';
import { hasNounAfter } from './traps.js';

const opening = (spellings) => [{ term: words({ [spellings]: true }), unless: [({ opens }) => !opens] }];

const REQUEST = opening('remind me|remind me to|remind me about|remind me that');
const REST_OF_REQUEST = opening('to|about');

const DAYS = words({ 'day|days': MINUTES_PER_DAY, 'week|weeks': 7 * MINUTES_PER_DAY });
const HOW_LONG = oneOf(
  LENGTH,
  phrase`(?:the|${COUNT}) ${DAYS}`.means((count = 1, minutes) => count * minutes),
);
const NOTICE = [
  {
    term: phrase`(?:and |with (?:an? )?)?(?:remind me|reminder|remind|alert|alarm) ${HOW_LONG} (?:before|ahead|early|earlier|in advance)`.means(
      itself,
    ),
    unless: [hasNounAfter],
  },
];

/** "Remind me 15 min before", anywhere in the sentence, as minutes. */
export const takeNotice = (sentence) => sentence.take('reminderMin', NOTICE);

export const asksForReminder = ({ copy }) => /^\W*remind me\b/.test(copy);

/** "Remind me to call at 5", and also "remind me at 5 to call". It gives no minutes of notice. */
export function takeRequest(sentence) {
  if (!sentence.take('reminderMin', REQUEST)) return undefined;
  sentence.take('reminderMin', REST_OF_REQUEST);
  return 0;
}
