import { AMOUNT_MARK, clausesOf, NAME_MARK } from './sentences.js';
import { isProse, PAST } from './stockWords.js';
import { lazyPattern, says, saysAny, wordsFor } from './vocabulary.js';

const CODE_FIGURE = /(?<![\w*•.,/#-])(\d{4,8}|\d{3}[ -]\d{3})(?![.,/-]?\d)/;
const SIX_DIGITS = /(?<![\w*•.,/#-])\d{3} ?\d{3}(?![.,/-]?\d)/;
// A card, an account or a plan can be called anything: "from Free Up", "your American Express".
const PRODUCT_NAME = /(?<=\b(?:your|from|on) )\p{Lu}\p{Ll}+(?: \p{Lu}\p{Ll}+)*/gu;

const namedNumber = lazyPattern(() => `${wordsFor('numbered')}[ .:#]*\\d+`, 'gi');
const atShop = lazyPattern(() => `${wordsFor('at', 'label')}[ :】]*${NAME_MARK}`);
const barePurchase = lazyPattern(() => `^[^a-z]*${AMOUNT_MARK} ${wordsFor('at')} ${NAME_MARK}`);

const withoutNamedNumbers = (sentence) => sentence.replace(namedNumber(), '');

/**
 * Signs for and against a payment, each with its weight. No table can hold every wording, so no verb
 * is needed: a name and an exact amount outweigh the doubt, until something speaks against them.
 */
const SIGNS = [
  [4, ({ isNamed }) => isNamed],
  [3, ({ isRound }) => !isRound],
  [3, ({ main }) => main.startsWith(AMOUNT_MARK)],
  [4, ({ main }) => barePurchase().test(main)],
  [2, ({ isPast }) => isPast],
  [1.5, ({ isAtShop }) => isAtShop],
  [1.5, ({ whole }) => saysAny(['paying', 'wages', ...PAST], whole)],
  // Payments are reported in a few stock words, while offers and notices can say anything.
  [-2, ({ clause }) => isProse(clause)],
  [-3, ({ clause }) => saysAny(['asideBefore', 'asideAfter'], clause)],
  [-6, ({ clause }) => says('offer', clause)],
  [-3, ({ isRound, whole }) => isRound && says('offer', whole)],
  [-9, ({ clause }) => saysAny(['negation', 'ahead', 'arranged', 'asking', 'recap'], clause)],
  [-8, ({ lead }) => saysAny(['ahead', 'recap'], lead)],
  [-8, ({ isPast, isNamed, heading }) => !(isPast && isNamed) && saysAny(['ahead', 'recap'], heading)],
  [-5, ({ isPast, main }) => !isPast && SIX_DIGITS.test(withoutNamedNumbers(main))],
  [-6, ({ isPast, lead, rest }) => !isPast && says('asking', `${lead}\n${rest}`)],
  [-8, ({ isPast, questions }) => !isPast && says('asking', questions)],
  // A purchase at a shop is never announced ahead, so "it will show on your statement" is harmless there.
  [-6, ({ isPast, isAtShop, rest }) => !isPast && !isAtShop && says('ahead', rest)],
];
const WEIGHT_OF_DOUBT = 4;

/**
 * Whether a notification only talks about an amount.
 * @param {string[]} notification.sentences The one with the amount comes first.
 * @param {boolean} notification.isNamed Whether its text names someone who was paid, or who paid.
 * @param {boolean} notification.isRound Whether the amount is one that an advert might use.
 */
export function movesNoMoney(notification) {
  const parts = partsOf(notification);
  if (says('failed', parts.whole) || notification.sentences.some(holdsCode)) return true;
  return SIGNS.reduce((sum, [weight, isShown]) => (isShown(parts) ? sum + weight : sum), 0) <= WEIGHT_OF_DOUBT;
}

/** A word counts by where it is: in the amount's own `clause`, in the `lead` before it, or in the `rest`. */
function partsOf({ sentences: [first, ...others], heading, isNamed, isRound }) {
  const main = isNamed ? first.replace(PRODUCT_NAME, '') : first;
  const whole = [main, ...others].join('\n');
  const clauses = clausesOf(main);
  const priced = clauses.filter((each) => each.includes(AMOUNT_MARK));
  const clause = priced.find((each) => each.includes(NAME_MARK)) ?? priced[0] ?? clauses[0];
  const index = clauses.indexOf(clause);
  return {
    main,
    whole,
    heading,
    clause,
    lead: clauses.slice(0, index).join('\n'),
    rest: [...clauses.slice(index + 1), ...others].join('\n'),
    questions: [main, ...others].filter((sentence) => sentence.includes('?')).join('\n'),
    isPast: saysAny(PAST, main),
    isAtShop: atShop().test(whole),
    isNamed,
    isRound,
  };
}

function holdsCode(sentence) {
  const bare = withoutNamedNumbers(sentence);
  return says('code', bare) && CODE_FIGURE.test(bare);
}
