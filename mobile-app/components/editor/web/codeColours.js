import { Extension } from '@tiptap/core';
import { Plugin } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';
import highlighter from 'highlight.js/lib/core';
import bash from 'highlight.js/lib/languages/bash';
import c from 'highlight.js/lib/languages/c';
import css from 'highlight.js/lib/languages/css';
import go from 'highlight.js/lib/languages/go';
import java from 'highlight.js/lib/languages/java';
import javascript from 'highlight.js/lib/languages/javascript';
import json from 'highlight.js/lib/languages/json';
import kotlin from 'highlight.js/lib/languages/kotlin';
import python from 'highlight.js/lib/languages/python';
import rust from 'highlight.js/lib/languages/rust';
import sql from 'highlight.js/lib/languages/sql';
import typescript from 'highlight.js/lib/languages/typescript';
import xml from 'highlight.js/lib/languages/xml';
import yaml from 'highlight.js/lib/languages/yaml';

import { languageLabel } from '../codeLanguages.js';

// A block is coloured again on each keystroke in it, so a guess reads only its start, and a huge one stays plain.
const GUESSED_FROM = 300;
const LIKELY = ['javascript', 'python', 'bash', 'json', 'xml', 'sql'];
const LONGEST_COLOURED = 10_000;

const GRAMMARS = {
  bash,
  c,
  css,
  go,
  java,
  javascript,
  json,
  kotlin,
  python,
  rust,
  sql,
  typescript,
  xml,
  yaml,
};
// Not through lowlight, which brings every grammar there is into the page.
for (const [name, grammar] of Object.entries(GRAMMARS)) highlighter.registerLanguage(name, grammar);

function tokensOf({ textContent: code, attrs }) {
  if (code.length > LONGEST_COLOURED) return [];
  const language = attrs.language ?? highlighter.highlightAuto(code.slice(0, GUESSED_FROM), LIKELY).language;
  if (!highlighter.getLanguage(language)) return [];
  // The highlighter escapes the code, and a template's content is never shown or run.
  const template = document.createElement('template');
  template.innerHTML = highlighter.highlight(code, { language }).value;
  return template.content.childNodes;
}

function decorationsOf(block, position) {
  const { language } = block.attrs;
  const decorations = language
    ? [Decoration.node(position, position + block.nodeSize, { 'data-language': languageLabel(language) })]
    : [];
  let at = position + 1;
  function paint(token, classes) {
    if (token.children) return token.childNodes.forEach((child) => paint(child, token.className));
    if (classes) decorations.push(Decoration.inline(at, at + token.length, { class: classes }));
    at += token.length;
  }
  for (const token of tokensOf(block)) paint(token);
  return decorations;
}

function recolour(colours, doc, from, to) {
  const stale = colours.find(from, to);
  const fresh = [];
  doc.nodesBetween(Math.max(from - 1, 0), Math.min(to + 1, doc.content.size), (node, position) => {
    if (!node.isTextblock) return true;
    stale.push(...colours.find(position + 1, position + node.nodeSize - 1));
    if (node.type.spec.code) fresh.push(...decorationsOf(node, position));
    return false;
  });
  return colours.remove(stale).add(doc, fresh);
}

/** Colours only the code that an edit touched. TipTap's own extension redoes every block in the document. */
export const CodeColours = Extension.create({
  name: 'codeColours',
  addProseMirrorPlugins: () => [
    new Plugin({
      state: {
        init: (_, { doc }) => recolour(DecorationSet.empty, doc, 0, doc.content.size),
        apply({ before, doc, docChanged, mapping }, colours) {
          if (!docChanged) return colours;
          const start = before.content.findDiffStart(doc.content);
          const edges = start === null ? [] : [start];
          mapping.maps.forEach((map, index) =>
            map.forEach((_from, _to, ...range) =>
              edges.push(...range.map((edge) => mapping.slice(index + 1).map(edge))),
            ),
          );
          const moved = colours.map(mapping, doc);
          return edges.length > 0 ? recolour(moved, doc, Math.min(...edges), Math.max(...edges)) : moved;
        },
      },
      props: {
        decorations(state) {
          return this.getState(state);
        },
      },
    }),
  ],
});
