import { Editor, getSchema, isiOS } from '@tiptap/core';
import isEqual from 'fast-deep-equal';

import { createListeners } from '../../../utils/listeners.js';
import { patchBetween, patchOfWhole } from '../patches.js';
import { caretAt, firstBlankOrEnd, revealSideways } from './caret.js';
import { COMMANDS } from './commands.js';
import { extensionsFor } from './extensions.js';
import { pasteMarkdown } from './pasteMarkdown.js';
import { readDoc } from './readDoc.js';
import { isInCode, statusOf } from './status.js';

const AS_TYPED = { autocorrect: 'off', autocapitalize: 'off', spellcheck: 'false' };
const CORRECTED = { autocorrect: 'on', autocapitalize: 'sentences', spellcheck: 'true' };

function attributesOf(state, { label, placeholder }) {
  const isEmpty = state.doc.content.size === 2 && state.doc.firstChild.type.name === 'paragraph';
  return {
    'aria-label': label,
    'aria-multiline': 'true',
    ...(isEmpty && { 'aria-placeholder': placeholder }),
    ...(isInCode(state) ? AS_TYPED : CORRECTED),
  };
}

/** Tells the app of each edit, status and caret as it happens. Nothing waits on a timer, so nothing can be left behind. */
function reportChanges(editor, report) {
  let sentDoc = null;
  let sentStatus = null;
  let wasInCode = false;
  let hasHadFocus = false;

  function tell({ transaction } = {}) {
    const { state, view, isFocused } = editor;
    const news = {};
    hasHadFocus ||= isFocused;
    // What plugins tidy of their own accord waits for a real edit, so that reading changes nothing.
    if (transaction?.docChanged) {
      news.patch = sentDoc ? patchBetween(sentDoc, state.doc) : patchOfWhole(state.doc);
      sentDoc = state.doc;
    }
    const status = statusOf(editor, hasHadFocus);
    if (!isEqual(status, sentStatus)) news.status = sentStatus = status;
    if (isFocused && (transaction?.selectionSet || transaction?.scrolledIntoView)) {
      news.caret = state.selection.empty ? caretAt(view, state.selection.head) : null;
    }
    if (Object.keys(news).length > 0) report(news);

    if (wasInCode === isInCode(state)) return;
    wasInCode = !wasInCode;
    // iOS reads the autocorrect attributes only as the focus arrives.
    if (isiOS() && isFocused && !view.composing) {
      view.dom.blur();
      view.focus();
    }
  }

  editor.on('transaction', tell);
  tell();
}

/** Starts TipTap in an element. `settings` are the props that its nodes draw from. */
export function startEditor({ element, doc, settings, report }) {
  const changes = createListeners();
  const page = { settings, watch: changes.subscribe, emit: (event) => report({ event }) };
  const extensions = extensionsFor(page);
  const editor = new Editor({
    element,
    extensions,
    content: readDoc(doc, getSchema(extensions)).toJSON(),
    editorProps: {
      attributes: (state) => attributesOf(state, page.settings.words),
      handlePaste: (_, event) => pasteMarkdown(editor, event.clipboardData, page),
      handleScrollToSelection: revealSideways,
      // A tap where the caret already was raises the keyboard without any transaction.
      handleClick: (view, position) => void report({ caret: caretAt(view, position) }),
    },
  });
  editor.view.dispatch(editor.state.tr.setSelection(firstBlankOrEnd(editor.state.doc)).setMeta('addToHistory', false));
  reportChanges(editor, report);

  return {
    stop: () => editor.destroy(),

    run({ id, name, value }) {
      let result = null;
      try {
        result = COMMANDS[name](editor, value) ?? null;
      } finally {
        report({ answer: { id, value: result } });
      }
    },

    configure(next) {
      if (isEqual(next, page.settings)) return;
      page.settings = next;
      changes.tell();
      editor.view.updateState(editor.state);
    },
  };
}
