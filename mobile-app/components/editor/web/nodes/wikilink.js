import { InputRule, Node } from '@tiptap/core';

import { atomView, dataAttribute } from './atomView.js';

const LEAF = '\ufffc';
const OPEN_LINK = /\[\[([^[\]\ufffc]{0,120})$/;
const CLOSED_LINK = /\[\[([^[\]\n]{1,120})\]\]$/;

const textBefore = ($position) => $position.parent.textBetween(0, $position.parentOffset, null, LEAF);

// Code in backticks becomes code only once the closing one is typed.
const hasOpenBacktick = (text) => text.split('`').length % 2 === 0;

/** The `[[query` that ends at the caret, and the position it starts `from`. */
export function openWikilinkAt({ empty, $from }) {
  if (!empty || !$from.parent.isTextblock) return null;
  const before = textBefore($from);
  const match = OPEN_LINK.exec(before);
  return match && !hasOpenBacktick(before) ? { query: match[1], from: $from.pos - match[0].length } : null;
}

export const WIKILINK_COMMANDS = {
  /** Selected words become the query. */
  startWikilink({ state, commands }) {
    const { from, to, $from, $to } = state.selection;
    const [start, end] = [$from.sameParent($to) && $from.parent.isTextblock ? from : to, to];
    return commands.insertContentAt(
      { from: start, to: end },
      { type: 'text', text: `[[${state.doc.textBetween(start, end)}` },
    );
  },

  finishWikilink({ state, commands }, attrs) {
    const open = openWikilinkAt(state.selection);
    const content = [
      { type: 'wikilink', attrs },
      { type: 'text', text: ' ' },
    ];
    return Boolean(open) && commands.insertContentAt({ from: open.from, to: state.selection.to }, content);
  },

  /** Gives ids, from `[title, id]` pairs, to the links that have only a title yet. */
  bindWikilinks({ state: { tr, doc }, view }, pairs) {
    const ids = new Map(pairs);
    doc.descendants(({ type, attrs }, position) => {
      if (type.name === 'wikilink' && !attrs.id && ids.get(attrs.title))
        tr.setNodeAttribute(position, 'id', ids.get(attrs.title));
    });
    view.dispatch(tr.setMeta('addToHistory', false));
  },
};

/** What a link's note is called now, or else what it was called when the link was made. */
export const shownTitle = ({ id, title }, { linkTitles }) => linkTitles?.[id] ?? title;

function draw(element, attrs, settings) {
  const isDeleted = settings.linkTitles?.[attrs.id] === null;
  element.classList.add('wikilink');
  element.classList.toggle('unwritten', !attrs.id);
  element.classList.toggle('deleted', isDeleted);
  element.setAttribute('role', 'link');
  element.textContent = shownTitle(attrs, settings);
  if (isDeleted)
    element.append(' ', Object.assign(document.createElement('small'), { textContent: settings.words.deleted }));
}

/** A link to a note by its id. It emits `wikilinkTyped`, `wikilinkPressed` and, for Enter, `wikilinkEntered`. */
export const wikilinkNode = (page) =>
  Node.create({
    name: 'wikilink',
    group: 'inline',
    inline: true,
    atom: true,
    selectable: false,
    // Ahead of lists, which also want Enter.
    priority: 200,
    addAttributes: () => ({ id: dataAttribute('id'), title: dataAttribute('title') }),
    parseHTML: () => [{ tag: 'span[data-wikilink][data-title]' }],
    renderHTML: ({ node, HTMLAttributes }) => [
      'span',
      { ...HTMLAttributes, 'data-wikilink': '' },
      shownTitle(node.attrs, page.settings),
    ],
    renderText: ({ node }) => `[[${shownTitle(node.attrs, page.settings)}]]`,

    addNodeView: () =>
      atomView(page, {
        tag: 'span',
        draw: (element, attrs) => draw(element, attrs, page.settings),
        onPress: ({ id, title }) => page.emit({ type: 'wikilinkPressed', id, title }),
      }),

    addKeyboardShortcuts: () => ({
      Enter({ editor }) {
        const query = page.settings.linkTitles && openWikilinkAt(editor.state.selection)?.query.trim();
        if (!query || editor.isActive('codeBlock') || editor.isActive('code')) return false;
        page.emit({ type: 'wikilinkEntered', query });
        return true;
      },
    }),

    addInputRules() {
      const handler = ({ state, range, match }) => {
        const title = match[1].trim();
        if (!page.settings.linkTitles || !title || hasOpenBacktick(textBefore(state.selection.$from))) return null;
        state.tr.replaceWith(range.from, range.to, this.type.create({ title }));
        // After this edit has reached the app.
        queueMicrotask(() => page.emit({ type: 'wikilinkTyped', title }));
      };
      return [new InputRule({ find: CLOSED_LINK, handler })];
    },
  });
