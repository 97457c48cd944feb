import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';

import { isBlankDoc } from '../../../utils/richText/index.js';

/**
 * Puts templates into an open entry, and tells its draft which texts are only a template's.
 * The editor may close at any step, and `getEditor` then gives null.
 * @param {{ draft: object, getEditor: Function, fill: (template) => Promise<object> }} parts
 */
export function createTemplater({ draft, getEditor, fill }) {
  const inTurn = pLimit(1);
  let alone = null;

  // The editor refuses if a keystroke got in first, so no word of the writer's passes for a template's.
  async function takeWholePage(expected, template, filled) {
    const shown = await getEditor()?.swap(expected, filled);
    if (shown) draft.noteTemplateText(shown);
    alone = shown ? { template, filled, shown } : null;
    return Boolean(shown);
  }

  async function insert(template, { atEnd }) {
    const filled = await fill(template);
    const isAlone = isBlankDoc(draft.body()) && (await takeWholePage(draft.body(), template, filled));
    if (!isAlone) {
      const wasWritten = draft.isWritten();
      if (atEnd) getEditor()?.run('focus', 'end');
      const shown = await getEditor()?.insert(filled);
      if (shown && !wasWritten) draft.noteTemplateText(shown);
    }
    getEditor()?.focus();
  }

  async function refill() {
    if (!alone || draft.isWritten()) return;
    const filled = await fill(alone.template);
    // Only for a real change, since it moves the cursor.
    if (!isEqual(filled, alone.filled)) await takeWholePage(alone.shown, alone.template, filled);
  }

  return {
    insert: (template, options) => inTurn(() => insert(template, options)),
    /** Fills a template in again, if it is still all that the page holds. */
    refill: () => inTurn(refill),
  };
}
