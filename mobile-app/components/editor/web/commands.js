import { findChildren } from '@tiptap/core';
import { closeHistory, undoDepth } from '@tiptap/pm/history';
import { Selection } from '@tiptap/pm/state';

import { caretAt, firstBlankOrEnd } from './caret.js';
import { find } from './find.js';
import { LIST_STEPS } from './listSteps.js';
import { WIKILINK_COMMANDS } from './nodes/wikilink.js';
import { readDoc } from './readDoc.js';
import { TABLE_STEPS } from './tableSteps.js';

const FORMATS = {
  bold: (chain) => chain.toggleBold(),
  italic: (chain) => chain.toggleItalic(),
  strike: (chain) => chain.toggleStrike(),
  highlight: (chain) => chain.toggleMark('highlight'),
  code: (chain) => chain.toggleCode(),
  heading: (chain) => chain.toggleHeading({ level: 2 }),
  subheading: (chain) => chain.toggleHeading({ level: 3 }),
  bulletList: (chain) => chain.toggleBulletList(),
  orderedList: (chain) => chain.toggleOrderedList(),
  taskList: (chain) => chain.toggleTaskList(),
  blockquote: (chain) => chain.toggleBlockquote(),
  codeBlock: (chain) => chain.toggleCodeBlock(),
  divider: (chain) => chain.setHorizontalRule(),
};

const STEPS = {
  ...LIST_STEPS,
  ...TABLE_STEPS,
  unlink: (chain) => chain.unsetLink(),
  indentCode: (chain) => chain.command(({ tr }) => Boolean(tr.insertText('  ', tr.selection.from))),
  leaveCode: (chain) => chain.exitCode(),
};

/** Keeps an edit apart, in the undo history, from the typing on either side of it. */
const asOneStep = (edit) => (editor, value) => {
  editor.view.dispatch(closeHistory(editor.state.tr));
  const result = edit(editor, value);
  editor.view.dispatch(closeHistory(editor.state.tr));
  return result;
};

/** Puts blocks after the one that holds the caret, or in place of a blank line, and gives where they start. */
function insertBlocks({ state, view, schema }, json) {
  const { content } = readDoc(json, schema);
  const { $to } = state.selection;
  const isBlank = $to.depth === 1 && $to.parent.type.name === 'paragraph' && $to.parent.content.size === 0;
  const end = $to.depth > 0 ? $to.after(1) : $to.pos;
  const start = isBlank ? $to.before(1) : end;
  const tr = state.tr.replaceWith(start, end, content);
  view.dispatch(tr.setSelection(firstBlankOrEnd(tr.doc, start, start + content.size)).scrollIntoView());
  return start;
}

function insertTable(editor) {
  const row = (type) => ({ type: 'tableRow', content: [0, 1].map(() => ({ type, content: [{ type: 'paragraph' }] })) });
  const table = { type: 'table', content: ['tableHeader', 'tableCell', 'tableCell'].map(row) };
  const start = insertBlocks(editor, { type: 'doc', content: [table] });
  editor.view.dispatch(editor.state.tr.setSelection(Selection.near(editor.state.doc.resolve(start))));
}

function replaceAll({ state, view, schema }, json) {
  const tr = state.tr.replaceWith(0, state.doc.content.size, readDoc(json, schema).content);
  view.dispatch(tr.setSelection(Selection.near(tr.doc.resolve(Math.min(state.selection.from, tr.doc.content.size)))));
}

function swap(editor, { expected, next }) {
  const { content } = readDoc(expected, editor.schema);
  const withBlankLine = content.addToEnd(editor.schema.node('paragraph'));
  if (![content, withBlankLine].some((each) => each.eq(editor.state.doc.content))) return false;
  // A text that came in one step is taken back first, so that the new one also leaves in one.
  if (undoDepth(editor.state) === 1) editor.commands.undo();
  replaceAll(editor, next);
  editor.view.dispatch(editor.state.tr.setSelection(firstBlankOrEnd(editor.state.doc)));
  return true;
}

function setLink(editor, href) {
  const hasWords = !editor.state.selection.empty || editor.isActive('link');
  if (hasWords) return editor.chain().extendMarkRange('link').setLink({ href }).run();
  const address = { type: 'text', text: href.replace(/^\w+:(\/\/)?/, ''), marks: [{ type: 'link', attrs: { href } }] };
  return editor.commands.insertContent([address, { type: 'text', text: ' ' }]);
}

function focus(editor, place) {
  editor.view.focus();
  const { tr, doc } = editor.state;
  if (place) tr.setSelection(place === 'start' ? Selection.atStart(doc) : Selection.atEnd(doc));
  editor.view.dispatch(tr.scrollIntoView());
}

/** What the app can ask of the editor. Each takes one JSON value, and may give one back. */
export const COMMANDS = {
  ...WIKILINK_COMMANDS,
  focus,
  find,
  headingTop: ({ state, view }, index) =>
    caretAt(view, findChildren(state.doc, ({ type }) => type.name === 'heading')[index].pos + 1).top,
  echo: () => null,
  blur: ({ view }) => view.dom.blur(),
  undo: ({ commands }) => commands.undo(),
  redo: ({ commands }) => commands.redo(),

  format: (editor, name) => FORMATS[name](editor.chain()).run(),
  step: asOneStep((editor, name) => STEPS[name](editor.chain(), editor).scrollIntoView().run()),
  setLink: asOneStep(setLink),
  setLanguage: ({ commands }, language) => commands.updateAttributes('codeBlock', { language: language || null }),

  insertBlocks: asOneStep(insertBlocks),
  insertTable: asOneStep(insertTable),
  insertPlaceholder: ({ commands }, name) => commands.insertContent({ type: 'placeholder', attrs: { name } }),
  replaceAll: asOneStep(replaceAll),
  swap: asOneStep(swap),

  setInk: ({ state, view }, { position, strokes }) =>
    view.dispatch(state.tr.setNodeAttribute(position, 'strokes', strokes)),
  removeInk: asOneStep(({ commands }, position) => commands.deleteRange({ from: position, to: position + 1 })),
};
