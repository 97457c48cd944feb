import { DOUBTFUL, LIKELY, NO, SURE, sureIf } from '../sentence/sentence.js';
import { DETERMINERS } from '../sentence/vocabulary.js';
import { THROUGH } from '../terms/calendar.js';
import { CLOCK } from '../terms/clock.js';
import { LENGTH } from '../terms/lengths.js';
import { oneOf, phrase, words } from '../terms/phrases.js';
import { RESCHEDULING, TAKES_BY } from './days.js';

const LEAD = words({
  'at|@|at about|at around|around|~|starting at|beginning at|due at|is at': 'at',
  'by|before|due|due by|no later than': 'by',
  'for|from': 'for',
});

const ARITHMETIC =
  /\b(?:look|increase|reduce|raise|lower|multiply|divide|set|keep|cap|price[ds]?|valued?|sell|rated?) /;

const isWhen = (field) => field === 'date' || field === 'rrule';

/** A plain number is a time after "at" or "by", or right after its day, and only where it counts nothing. */
function trustNumber(around, { lead, start }) {
  if (around.isMeasure || around.runsIntoName) return NO;
  if (/\dh\d\d$/.test(around.words) && start.minutes >= 7 * 60) return sureIf(lead !== 'for');
  if (!lead)
    return sureIf(
      isWhen(around.follows) && around.closes && /^(?:\d\d?(?:\.\d\d)?|[01]\d{3})$|ish$/.test(around.words),
    );
  if (lead === 'for') return sureIf(/\balarm /.test(around.before) && around.closes);
  const isBesideDay = isWhen(around.follows) || isWhen(around.precedes);
  if (ARITHMETIC.test(around.before) && !isBesideDay && !/\b(?:alarm|up|table|at) /.test(around.before)) return NO;
  if (/^ +(?:or|and|to) +\d/.test(around.after) || /^ +\d+ *(?:$|[a-z]{6})/.test(around.after)) return NO;
  if (around.closes) return LIKELY;
  return around.opens || isWhen(around.follows) ? DOUBTFUL : NO;
}

function trustUnintroduced(around, { start }) {
  if (around.isMentioned || around.isWorkTitle) return NO;
  const isBesideDay = isWhen(around.follows) || isWhen(around.precedes);
  if (/[ap]\.? ?m\b/.test(around.words)) return around.closes || around.opens || isBesideDay ? SURE : DOUBTFUL;
  // "Seat 4A" and "Pixel 8a".
  if (/^\d+[ap]$/.test(around.words)) {
    const isModel = around.hasCapitals || (around.words.endsWith('a') && !isWhen(around.follows));
    return sureIf(!isModel && !around.isLabelled && (around.closes || isWhen(around.follows)));
  }
  if (around.isMeasure || (around.isLabelled && around.previous !== 'class' && !isBesideDay)) return NO;
  // "John 3:16" is a verse, where "John 3:15" is a call.
  if (
    start.half === 'open' &&
    start.minutes % 5 !== 0 &&
    !isWhen(around.follows) &&
    /\b(?:read|memori[sz]e|study) /.test(around.before)
  )
    return NO;
  const canOpen = around.opens && /\d/.test(around.words);
  return around.closes || canOpen || isWhen(around.follows) ? LIKELY : NO;
}

function trustTime(around, time) {
  if (time.lead === 'by' && TAKES_BY.has(around.previous)) return NO;
  if (time.start.isBare) return trustNumber(around, time);
  if (!time.lead) return trustUnintroduced(around, time);
  if (around.isMeasure && time.start.half === 'open' && !around.closes) return NO;
  if (around.runsIntoName && around.hasCapitals && !/\d/.test(around.words)) return NO;
  if (time.lead === 'for') return around.closes && !RESCHEDULING.test(around.before) ? DOUBTFUL : NO;
  return SURE;
}

function trustRange(around, { start, end }) {
  const isIntroduced = /^(?:from|between|at|@)/.test(around.words);
  if (
    DETERMINERS.has(around.previous) ||
    (/^from/.test(around.words) && /^ *(?:move|reschedule|push|change) /.test(around.before))
  )
    return NO;
  if (!start.isBare || !end.isBare) {
    // "Ten to five" is one time, and "4:10-12" some verses.
    const isSpoken = /^(?:at +)?(?:five|ten) +to /.test(around.words);
    return sureIf(!isSpoken && !(around.isLabelled && start.isBare && / - /.test(around.words)));
  }
  if (around.isMeasure || !(around.closes || (around.opens && isWhen(around.follows)))) return NO;
  if (isWhen(around.follows)) return SURE;
  if (around.isLabelled && around.previous !== 'class') return NO;
  return sureIf(
    isIntroduced
      ? !/\b(?:count|rate|number|scale|rank)/.test(around.before)
      : isWhen(around.precedes) && /\d/.test(around.words),
  );
}

const range = (start, end) => (start.minutes === end.minutes && start.isBare ? null : { start, end });

/** Each means `{ start, end?, lead? }` in Readings of the clock, or `{ wait }` in minutes. */
export const TIME_RULES = [
  {
    term: oneOf(
      phrase`between ${CLOCK}(?: and | ?[-&] ?)${CLOCK}`.means(range),
      phrase`(?:from |at |@ ?)?${CLOCK}${THROUGH}${CLOCK}`.means(range),
    ),
    trust: trustRange,
  },
  {
    term: phrase`(?:${LEAD} ?)?${CLOCK}(?:-?ish| sharp| on the dot)?`.means((lead, start) => ({ lead, start })),
    trust: trustTime,
  },
  {
    term: oneOf(
      phrase`(?:in )?${LENGTH} from now`.means((wait) => ({ wait })),
      phrase`(?:due )?(?:in|within) (?:about )?${LENGTH}(?:'?s? time)?`.means((wait) => ({ wait })),
    ),
    trust: (around) => sureIf((around.closes || around.opens) && !isWhen(around.follows) && !isWhen(around.precedes)),
  },
];
