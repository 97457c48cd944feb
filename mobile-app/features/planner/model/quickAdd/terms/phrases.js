/**
 * A piece of grammar. In its pattern a space stands for any run of spaces, and groups never capture.
 * @typedef {object} Term
 * @property {string} source A regular expression for its words, in lower case.
 * @property {(text: string, context: object) => any} read What those words mean, or null if nothing.
 */

export const compile = (source, flags) =>
  new RegExp(
    source.replace(/ \??/g, (space) => (space === ' ' ? ' +' : ' *')),
    flags,
  );

/** Compiles on first use, so that the grammar costs nothing at launch. */
function lazily(source, flags) {
  let pattern;
  return () => (pattern ??= compile(source, flags));
}

const isTerm = (part) => typeof part !== 'string';

/**
 * A term made of other terms and of plain patterns: phrase`in ${COUNT} days`.means((count, context) => …).
 * `means` gets the value of each term, which is undefined where an optional one is absent.
 */
export function phrase({ raw }, ...parts) {
  const sourceWith = (opening) =>
    String.raw({ raw }, ...parts.map((part) => (isTerm(part) ? `${opening}${part.source})` : `(?:${part})`)));
  const pattern = lazily(`^(?:${sourceWith('(')})$`);
  const terms = parts.filter(isTerm);
  return {
    means: (meaning) => ({
      source: sourceWith('(?:'),
      read(text, context) {
        const pieces = pattern().exec(text)?.slice(1);
        const values = pieces?.map((piece, index) => piece && terms[index].read(piece, context));
        return values && !values.includes(null) ? meaning(...values, context) : null;
      },
    }),
  };
}

/** A term for each value's spellings: `words({ 'tomorrow|tmr': 1 })`. */
export function words(table) {
  const values = new Map(
    Object.entries(table).flatMap(([spellings, value]) => spellings.split('|').map((spelling) => [spelling, value])),
  );
  return {
    source: [...values.keys()].sort((first, second) => second.length - first.length).join('|'),
    read: (text) => values.get(text.replace(/ +/g, ' ')) ?? null,
  };
}

/** The first of these terms that fits, so one that begins with another's words goes before it. */
export const oneOf = (...terms) => ({
  source: terms.map(({ source }) => source).join('|'),
  read: (text, context) => terms.reduce((value, term) => value ?? term.read(text, context), null),
});

/** One or more of a term, such as "Mon, Wed and Fri". */
export function listOf(term, separator = ',? and | ?[,/&+] ?') {
  const each = lazily(term.source, 'g');
  return {
    source: `(?:${term.source})(?:(?:${separator})(?:${term.source}))*`,
    read(text, context) {
      const values = text.match(each())?.map((piece) => term.read(piece, context));
      return values && !values.includes(null) ? [...new Set(values.flat())] : null;
    },
  };
}

export const itself = (value) => value;
