import { Mark, markInputRule } from '@tiptap/core';
import { TaskList } from '@tiptap/extension-list';
import { TableKit, TableView } from '@tiptap/extension-table';
import { StarterKit } from '@tiptap/starter-kit';

import { safeAddress } from '../../../utils/richText/index.js';
import { CodeColours } from './codeColours.js';
import { Matches } from './find.js';
import { inkNode } from './nodes/ink.js';
import { placeholderNode } from './nodes/placeholder.js';
import { taskItemNode } from './nodes/taskItem.js';
import { wikilinkNode } from './nodes/wikilink.js';

const Highlight = Mark.create({
  name: 'highlight',
  parseHTML: () => [{ tag: 'mark' }],
  renderHTML: () => ['mark', 0],
  addInputRules() {
    return [markInputRule({ find: /(?:^|\s)(==([^\s=](?:[^=]*[^\s=])?)==)$/, type: this.type })];
  },
});

/** What scrolls sideways says that it is editable, which tells assistive tools that the caret can reach all of it. */
class ScrollingTable extends TableView {
  constructor(...parameters) {
    super(...parameters);
    this.dom.contentEditable = 'true';
  }
}

/** Every editor reads every kind of block, so text can move between an entry and a note unharmed. */
export const extensionsFor = (page) => [
  StarterKit.configure({
    heading: { levels: [1, 2, 3] },
    underline: false,
    dropcursor: false,
    codeBlock: {
      enableTabIndentation: true,
      tabSize: 2,
      HTMLAttributes: { spellcheck: 'false', contenteditable: 'true' },
    },
    code: { HTMLAttributes: { spellcheck: 'false' } },
    trailingNode: { notAfter: ['heading', 'bulletList', 'orderedList', 'taskList', 'blockquote'] },
    link: {
      openOnClick: false,
      defaultProtocol: 'https',
      isAllowedUri: (address) => Boolean(address && safeAddress(address)),
      HTMLAttributes: { target: null, rel: null },
    },
  }),
  TableKit.configure({ table: { View: ScrollingTable } }),
  TaskList,
  Highlight,
  CodeColours,
  Matches,
  taskItemNode(page),
  placeholderNode(page),
  wikilinkNode(page),
  inkNode(page),
];
