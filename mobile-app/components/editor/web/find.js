import { Extension } from '@tiptap/core';
import { Plugin, PluginKey } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';

import { createMatcher } from '../../../services/search/index.js';
import { caretAt, revealSideways } from './caret.js';

const MOST_MATCHES = 999;

const key = new PluginKey('matches');

export const Matches = Extension.create({
  name: 'matches',
  addProseMirrorPlugins: () => [
    new Plugin({
      key,
      state: {
        init: () => DecorationSet.empty,
        apply: (tr, marked) => tr.getMeta(key) ?? marked.map(tr.mapping, tr.doc),
      },
      props: { decorations: (state) => key.getState(state) },
    }),
  ],
});

function matchesIn(doc, query) {
  const matcher = createMatcher(query);
  const matches = [];
  if (matcher.isEmpty) return matches;
  doc.descendants((node, position) => {
    if (!node.isInline) return matches.length < MOST_MATCHES;
    // A link's own text has the title that it shows now.
    const ranges = matcher.ranges(node.text ?? node.type.spec.toText?.({ node }) ?? '');
    if (node.isText) matches.push(...ranges.map((range) => range.map((offset) => position + offset)));
    else if (ranges.length > 0) matches.push([position, position + 1]);
    return false;
  });
  return matches.slice(0, MOST_MATCHES);
}

/** Marks what the app's search would match. `step` counts through the matches, round and round. */
export function find({ state, view }, { query, step }) {
  const matches = matchesIn(state.doc, query);
  const current = matches.at(step % matches.length);
  const marks = matches.map((match) =>
    Decoration.inline(...match, { class: match === current ? 'match current' : 'match' }),
  );
  view.dispatch(state.tr.setMeta(key, DecorationSet.create(state.doc, marks)));
  if (!current) return { count: 0 };
  revealSideways(view, current[1]);
  return { count: matches.length, number: matches.indexOf(current) + 1, top: caretAt(view, current[0]).top };
}
