import { InputRule } from '@tiptap/core';
import { TaskItem } from '@tiptap/extension-list';

import { shownTitle } from './wikilink.js';

function labelOf({ firstChild: line }, settings) {
  const words = line.textBetween(0, line.content.size, ' ', (leaf) => shownTitle(leaf.attrs, settings) ?? ' ');
  return words.trim() || settings.words.emptyTask;
}

// "- " has already become a bullet by the time "[ ] " follows it.
const fromBullet = new InputRule({
  find: /^\[([ x])?\] $/,
  handler({ state, range, match, chain }) {
    if (state.selection.$from.node(-1).type.name !== 'listItem') return null;
    chain()
      .deleteRange(range)
      .liftListItem('listItem')
      .toggleTaskList()
      .updateAttributes('taskItem', { checked: match[1] === 'x' })
      .run();
  },
});

/** A checklist's item. Unlike TipTap's, ticking it does not raise the keyboard. */
export const taskItemNode = (page) =>
  TaskItem.extend({
    addInputRules() {
      return [fromBullet, ...this.parent()];
    },

    addNodeView:
      () =>
      ({ node, view, getPos }) => {
        const [dom, handle, box, contentDOM] = ['li', 'label', 'input', 'div'].map((tag) =>
          document.createElement(tag),
        );
        handle.contentEditable = 'false';
        box.type = 'checkbox';
        handle.append(box);
        dom.append(handle, contentDOM);
        handle.addEventListener('mousedown', (event) => event.preventDefault());
        box.addEventListener('change', () =>
          view.dispatch(view.state.tr.setNodeAttribute(getPos(), 'checked', box.checked)),
        );

        let item = node;
        function update(next) {
          if (next.type !== node.type) return false;
          item = next;
          box.checked = item.attrs.checked;
          dom.dataset.checked = item.attrs.checked;
          box.setAttribute('aria-label', labelOf(item, page.settings));
          return true;
        }

        update(node);
        return {
          dom,
          contentDOM,
          update,
          destroy: page.watch(() => update(item)),
          stopEvent: ({ target }) => handle.contains(target),
          ignoreMutation: ({ type, target }) => type === 'attributes' && (target === dom || target === box),
        };
      },
  }).configure({ nested: true });
