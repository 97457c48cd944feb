import { z } from 'zod';

import { findNodes } from '../../../utils/richText/index.js';

const EXCERPT_LENGTH = 140;
const ENDS_A_SENTENCE = /[.!?:…。！？]["”’)]?\s*$/;

/** What a note's card shows without opening its body. Links in the excerpt keep their ids, to follow a rename. */
export const previewSchema = z.object({
  excerpt: z.array(z.object({ text: z.string(), id: z.string().nullish() })).default([]),
  ticked: z.int().default(0),
  tasks: z.int().default(0),
  holds: z.array(z.string()).default([]),
});

function* linesOf(node) {
  if (node.type === 'paragraph' || node.type === 'heading') yield node.content ?? [];
  // What is ticked off is no longer news, and cells make no sense in a row of words.
  else if (node.type !== 'table' && !node.attrs?.checked) for (const child of node.content ?? []) yield* linesOf(child);
}

function excerptPieces(body) {
  const pieces = [];
  let room = EXCERPT_LENGTH;
  function add(whole, id) {
    if (room <= 0) return;
    const text = id ? whole : [...whole.slice(0, room + 1)].slice(0, room).join('');
    room -= text.length;
    if (id || pieces.length === 0 || pieces.at(-1).id) pieces.push({ text, id });
    else pieces.at(-1).text += text;
  }

  for (const line of linesOf(body)) {
    if (room <= 0) break;
    if (!line.some(({ text, attrs }) => (text ?? attrs?.title)?.trim())) continue;
    if (pieces.length > 0) add(ENDS_A_SENTENCE.test(pieces.at(-1).text) ? ' ' : ' · ');
    for (const { text, attrs } of line) add(text ?? attrs?.title ?? ' ', attrs?.id);
  }
  return pieces;
}

export function previewOf(body) {
  const tasks = findNodes(body, 'taskItem').filter(({ content }) => content?.[0]?.content);
  return {
    excerpt: excerptPieces(body),
    ticked: tasks.filter(({ attrs }) => attrs?.checked).length,
    tasks: tasks.length,
    holds: ['ink', 'table', 'codeBlock'].filter((type) => findNodes(body, type).length > 0),
  };
}

export const excerptOf = ({ excerpt }, titleOf) =>
  excerpt.map(({ text, id }) => (id && titleOf?.(id)) || text).join('');
