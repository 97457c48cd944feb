import { z } from 'zod';

const DEEPEST = 100;

const isListOf = (value, isRight) => value === undefined || (Array.isArray(value) && value.every(isRight));

const isNode = (node, depth) =>
  depth < DEEPEST &&
  typeof node?.type === 'string' &&
  (node.type !== 'text' || typeof node.text === 'string') &&
  (node.type !== 'wikilink' || typeof node.attrs?.title === 'string') &&
  (node.type !== 'placeholder' || typeof node.attrs?.name === 'string') &&
  isListOf(node.marks, (mark) => typeof mark?.type === 'string') &&
  isListOf(node.content, (child) => isNode(child, depth + 1));

// Checked in place: a recursive zod object would copy a long document on every autosave.
export const docSchema = z.custom((doc) => doc?.type === 'doc' && isNode(doc, 0));
