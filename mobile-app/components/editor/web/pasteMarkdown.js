import { Slice } from '@tiptap/pm/model';

import { docFromMarkdown, findNodes } from '../../../utils/richText/index.js';
import { readDoc } from './readDoc.js';
import { isInCode } from './status.js';

const MARKDOWN_BLOCK = /^ {0,3}(#{1,6} |[-*+] |\d+[.)] |> |```|\|.*\|\s*$)/m;
const MARKDOWN_INLINE = /(\*\*|~~|==|`)\S.*?\1|(^|\s)([*_])\w[^*_\n]*\3|\]\(\w+:|\[\[.+\]\]/;
// Phones wrap even plain text in HTML, so only HTML that has a shape of its own is preferred.
const SHAPED_HTML = /<(h[1-6]|li|table|blockquote|pre|strong|b|em|i|a)[\s>]|data-pm-slice/i;

/** Pastes text that looks like Markdown in its shape. Gives false for anything else, which the schema then reduces. */
export function pasteMarkdown({ state, view, schema }, clipboard, page) {
  const text = clipboard?.getData('text/plain') ?? '';
  if (isInCode(state) || !(MARKDOWN_BLOCK.test(text) || MARKDOWN_INLINE.test(text))) return false;
  if (SHAPED_HTML.test(clipboard.getData('text/html'))) return false;

  const json = docFromMarkdown(text, page.settings.linkTitles ? { linkedId: () => null } : {});
  const { content } = readDoc(json, schema);
  const joinsLine = (block) => Number(block.type.name === 'paragraph');
  view.dispatch(
    state.tr
      .replaceSelection(new Slice(content, joinsLine(content.firstChild), joinsLine(content.lastChild)))
      .scrollIntoView(),
  );

  const titles = findNodes(json, 'wikilink').map(({ attrs }) => attrs.title);
  if (titles.length > 0) page.emit({ type: 'wikilinksPasted', titles });
  return true;
}
