import { sortBy } from '../../../../../utils/collections.js';
import { foldText } from '../../../../../utils/foldText.js';
import { withReplaced } from './draft.js';

const MOST_SUGGESTIONS = 12;
const HALF_TYPED = /(?<!\S)([#@])(?! )([^#@]{0,40})$/;

/** The saved names that fit the #tag or @place being typed, those that begin with it first. */
export function suggestionsFor({ text, caret }, known) {
  const match = HALF_TYPED.exec(text.slice(0, caret));
  if (!match) return [];
  const [, mark, typed] = match;
  const wanted = foldText(typed);
  const names = [...new Set(mark === '#' ? known.tags : known.places)];
  const fitting = names.filter((name) => foldText(name).includes(wanted) && name !== typed);
  return sortBy(fitting, (name) => !foldText(name).startsWith(wanted))
    .slice(0, MOST_SUGGESTIONS)
    .map((name) => ({ field: mark === '#' ? 'tags' : 'place', name, start: match.index + 1 }));
}

export function withSuggestion(draft, { name, start }) {
  const [restOfWord] = /^\S* ?/.exec(draft.text.slice(draft.caret));
  return withReplaced(draft, { start, end: draft.caret + restOfWord.length }, `${name} `);
}
