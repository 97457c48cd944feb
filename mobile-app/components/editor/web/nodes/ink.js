import { Node } from '@tiptap/core';

import { palettes } from '../../../../constants/theme.js';
import { soundStrokes, svgOf } from '../../../../utils/ink/index.js';
import { atomView } from './atomView.js';

function pastedStrokes(element) {
  try {
    return soundStrokes(JSON.parse(element.getAttribute('data-ink')));
  } catch {
    return [];
  }
}

/** A drawing. It is only shown here: a press emits `inkPressed`, and the app opens its canvas. */
export const inkNode = (page) =>
  Node.create({
    name: 'ink',
    group: 'block',
    atom: true,
    addAttributes: () => ({ strokes: { default: [], rendered: false, parseHTML: pastedStrokes } }),
    parseHTML: () => [{ tag: 'div[data-ink]' }],
    renderHTML: ({ node }) => ['div', { 'data-ink': JSON.stringify(node.attrs.strokes) }],
    addNodeView: () =>
      atomView(page, {
        tag: 'div',
        onPress: ({ strokes }, position) => page.emit({ type: 'inkPressed', position, strokes: soundStrokes(strokes) }),
        draw(element, { strokes }) {
          element.classList.add('ink');
          element.setAttribute('role', 'button');
          element.setAttribute('aria-label', page.settings.words.drawing);
          element.innerHTML = svgOf(soundStrokes(strokes), palettes[page.settings.scheme]);
        },
      }),
  });
