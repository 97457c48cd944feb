import { InputRule } from '@tiptap/core';
import { TaskItem } from '@tiptap/extension-list';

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

        function update({ type, attrs, firstChild }) {
          if (type !== node.type) return false;
          box.checked = attrs.checked;
          dom.dataset.checked = attrs.checked;
          const words = firstChild.textBetween(0, firstChild.content.size, ' ', (leaf) => leaf.attrs.title ?? ' ');
          box.setAttribute('aria-label', words.trim() || page.settings.words.emptyTask);
          return true;
        }

        update(node);
        return {
          dom,
          contentDOM,
          update,
          stopEvent: ({ target }) => handle.contains(target),
          ignoreMutation: ({ type, target }) => type === 'attributes' && (target === dom || target === box),
        };
      },
  }).configure({ nested: true });
