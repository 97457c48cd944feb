import { diffArrays, diffWordsWithSpace } from 'diff';

import { sumBy } from '../../../utils/collections.js';
import { plainTextOf, wordsOf } from '../../../utils/richText/index.js';

// Past this many differences a comparison gets slow and unreadable, and the texts are shown as replaced.
const WITHIN_REASON = { maxEditLength: 600 };
const LINES_OF_CONTEXT = 1;

/** How many words came and went, wherever they stand. */
export function wordChanges(before, after) {
  const balance = new Map();
  for (const word of wordsOf(before)) balance.set(word, (balance.get(word) ?? 0) - 1);
  for (const word of wordsOf(after)) balance.set(word, (balance.get(word) ?? 0) + 1);
  const counts = [...balance.values()];
  return {
    added: sumBy(counts, (count) => Math.max(count, 0)),
    removed: sumBy(counts, (count) => Math.max(-count, 0)),
  };
}

function linesOf(node, describeInk) {
  const inner = () => (node.content ?? []).flatMap((child) => linesOf(child, describeInk));
  const marked = (marker) => inner().map((line, index) => (index === 0 ? `${marker}  ${line}` : `     ${line}`));
  switch (node.type) {
    case 'paragraph':
    case 'heading':
    case 'codeBlock':
      return plainTextOf(node).split('\n').filter(Boolean);
    case 'listItem':
      return marked('•');
    case 'taskItem':
      return marked(node.attrs?.checked ? '✓' : '○');
    case 'tableRow':
      return plainTextOf(node) ? [node.content.map(plainTextOf).join('  |  ')] : [];
    case 'ink':
      return [describeInk(node.attrs?.strokes?.length ?? 0)];
    default:
      return inner();
  }
}

const changeOf = ({ added, removed }) => (added && 'added') || (removed && 'removed') || null;
const wholeLines = (texts, change) => texts.map((text) => ({ pieces: [{ text, change }] }));

/** One line with its changed words marked, or two if they have too little in common to read that way. */
function compareLine(before, after) {
  const parts = diffWordsWithSpace(before, after, WITHIN_REASON) ?? [];
  const pieces = parts.map((part) => ({ text: part.value, change: changeOf(part) }));
  const shared = sumBy(pieces, ({ text, change }) => (change ? 0 : text.trim().length));
  const isAlike = shared * 3 >= Math.min(before.length, after.length);
  return isAlike ? [{ pieces }] : [...wholeLines([before], 'removed'), ...wholeLines([after], 'added')];
}

const replacedLines = (before, after) => [
  ...before.flatMap((line, index) =>
    index < after.length ? compareLine(line, after[index]) : wholeLines([line], 'removed'),
  ),
  ...wholeLines(after.slice(before.length), 'added'),
];

function unchangedLines(texts, { isFirst, isLast }) {
  const [head, tail] = [isFirst, isLast].map((isEdge) => (isEdge ? 0 : LINES_OF_CONTEXT));
  const skipped = texts.length - head - tail;
  if (skipped < 2) return wholeLines(texts, null);
  return [...wholeLines(texts.slice(0, head), null), { skipped }, ...wholeLines(texts.slice(head + skipped), null)];
}

/**
 * The differences between two documents, line by line; none if they read the same.
 * @param {(strokeCount: number) => string} describeInk
 * @returns {({ pieces: { text: string, change: 'added' | 'removed' | null }[] } | { skipped: number })[]}
 */
export function compareDocs(beforeDoc, afterDoc, describeInk) {
  const [before, after] = [beforeDoc, afterDoc].map((doc) => linesOf(doc, describeInk));
  const runs = diffArrays(before, after, WITHIN_REASON) ?? [
    { removed: true, value: before },
    { added: true, value: after },
  ];
  if (!runs.some(changeOf)) return [];
  return runs.flatMap((run, index) => {
    if (run.removed) return replacedLines(run.value, runs[index + 1]?.added ? runs[index + 1].value : []);
    if (run.added) return runs[index - 1]?.removed ? [] : wholeLines(run.value, 'added');
    return unchangedLines(run.value, { isFirst: index === 0, isLast: index === runs.length - 1 });
  });
}
