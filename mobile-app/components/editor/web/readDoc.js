import { rewriteUnknownContent } from '@tiptap/core';

import { docFromText, mapNodes, plainTextOf } from '../../../utils/richText/index.js';

/**
 * Stored JSON as a ProseMirror document. TipTap would show nothing for one that it cannot read, as
 * from a later release, and the next keystroke would store that. This keeps all it can, and always the words.
 */
export function readDoc(json, schema) {
  try {
    const copy = mapNodes(json, (node) => (node.text === '' ? [] : node));
    const doc = schema.nodeFromJSON(rewriteUnknownContent(copy, schema).json);
    doc.check();
    return doc;
  } catch {
    return schema.nodeFromJSON(docFromText(plainTextOf(json)));
  }
}
