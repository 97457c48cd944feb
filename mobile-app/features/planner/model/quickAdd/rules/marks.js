// #tags, !priority and @place: what a person marks for themselves.
import { nameKey } from '../../../../../utils/names.js';
import { surroundingsOf } from '../sentence/surroundings.js';
import { LABELS, wordSet } from '../sentence/vocabulary.js';

const TAG_NAME = /^[\p{L}\p{M}\p{N}_\u200c\u200d]+(?:[-/&'’][\p{L}\p{M}\p{N}_]+)*/u;
const QUOTED_NAME = /^["“]([^"“”]*[^"“”\s][^"“”]*)["”]/;
const WORD_CHARACTER = /[\p{L}\p{M}\p{N}_'’-]/u;
const NUMBER_OR_COLOUR = /^(?:[\d_/-]+|(?=.*\d)[\da-f]{6}|f{3}|f{6})$/i;
const NUMBERED = wordSet('order invoice ticket case claim bug issue flight confirmation policy po pr');

/** Where each free-standing `mark` is. */
export const positionsOf = (mark, { copy }) =>
  Array.from(copy.matchAll(new RegExp(`(?<![^ ,(])${mark}`, 'g')), ({ index }) => index);

/** A name in quotes, or the longest of the `known` names, at the start of the text. */
export function leadingName(text, known) {
  const quoted = QUOTED_NAME.exec(text);
  if (quoted) return { name: quoted[1].trim(), length: quoted[0].length };
  const lowered = text.toLowerCase();
  const [name] = known
    .filter((each) => lowered.startsWith(each.toLowerCase()) && !WORD_CHARACTER.test(text.charAt(each.length)))
    .sort((first, second) => second.length - first.length);
  return name ? { name, length: name.length } : null;
}

function newTagAt(sentence, start) {
  const [name] = TAG_NAME.exec(sentence.text.slice(start + 1)) ?? [];
  if (!name || NUMBER_OR_COLOUR.test(name)) return null;
  const { previous } = surroundingsOf(sentence, { start, end: start });
  const isReference =
    /^[A-Z\d-]*\d[A-Z\d-]*$|^\d+[a-z]$/.test(name) && (LABELS.has(previous) || NUMBERED.has(previous));
  return isReference ? null : { name, length: name.length };
}

export function takeTags(sentence, known) {
  const tags = new Map();
  for (const start of positionsOf('#', sentence)) {
    const found = leadingName(sentence.text.slice(start + 1), known) ?? newTagAt(sentence, start);
    if (!found) continue;
    const name = tags.get(nameKey(found.name)) ?? found.name;
    tags.set(nameKey(name), name);
    sentence.claim({ field: 'tags', name, start, end: start + 1 + found.length });
  }
  return [...tags.values()];
}

export function takePriority(sentence) {
  const start = positionsOf('![1-3](?!\\w|[.:]\\d)', sentence).pop();
  if (start === undefined) return undefined;
  const priority = Number(sentence.copy[start + 1]);
  sentence.claim({ field: 'priority', start, end: start + 2 });
  return priority;
}
