import { range } from '../../mobile-app/utils/collections.js';

const COMMON = `the a and to of in it was we for with on that but had at this after before morning evening walk coffee
  rain river train garden kitchen friend sister work meeting book letter dinner market window light quiet long small
  slowly again finally remember thought started finished called wrote cooked laughed tired glad plan idea week home`.split(
  /\s+/,
);
const SYLLABLES = 'ba ce di fo gu ha ke li mo nu pa re si to vu wa ber lin dor mas ten vik sol ran'.split(' ');

/** Mostly everyday words, with a long tail of rare ones, as in real writing. */
export const randomWord = (random) =>
  random.chance(0.7)
    ? random.pick(COMMON)
    : range(random.integer(2, 3))
        .map(() => random.pick(SYLLABLES))
        .join('');

export function randomSentence(random, wordCount = random.integer(6, 16)) {
  const words = range(wordCount)
    .map(() => randomWord(random))
    .join(' ');
  return `${words[0].toUpperCase()}${words.slice(1)}.`;
}

const TAGS = ['work', 'home', 'family', 'errands', 'travel', 'health', 'reading', 'ideas'];

export const tagNames = (count) =>
  range(count).map((index) => TAGS[index] ?? `${TAGS[index % TAGS.length]}-${Math.floor(index / TAGS.length)}`);
