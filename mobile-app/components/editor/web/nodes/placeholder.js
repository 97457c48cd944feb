import { Node } from '@tiptap/core';

import { atomView, dataAttribute } from './atomView.js';

/** In a template, the chip that stands for a value such as the entry's date. */
export const placeholderNode = (page) =>
  Node.create({
    name: 'placeholder',
    group: 'inline',
    inline: true,
    atom: true,
    addAttributes: () => ({ name: dataAttribute('name') }),
    parseHTML: () => [{ tag: 'span[data-placeholder][data-name]' }],
    renderHTML: ({ HTMLAttributes }) => ['span', { ...HTMLAttributes, 'data-placeholder': '' }],
    renderText: ({ node }) => `{{${node.attrs.name}}}`,
    addNodeView: () =>
      atomView(page, {
        tag: 'span',
        draw(element, { name }) {
          element.classList.add('placeholder');
          element.textContent = page.settings.words.placeholderLabels[name] ?? name;
        },
      }),
  });
