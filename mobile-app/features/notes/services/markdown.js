import { palettes } from '../../../constants/theme.js';
import { textToBytes, toBase64 } from '../../../utils/bytes.js';
import { soundStrokes, svgOf } from '../../../utils/ink/index.js';
import { markdownOf } from '../../../utils/richText/index.js';
import { withCurrentTitles } from '../model/index.js';
import { loadDirectory } from './notes.js';

/** A note as one Markdown file. Its drawings are inside it, as SVG pictures described by `drawingLabel`. */
export async function markdownOfNote(vault, { title, body }, drawingLabel) {
  const { titleOf } = await loadDirectory(vault);
  const heading = title ? [{ type: 'heading', attrs: { level: 1 }, content: [{ type: 'text', text: title }] }] : [];
  const doc = { type: 'doc', content: [...heading, withCurrentTitles(body, titleOf)] };
  const inkOf = ({ strokes }) =>
    `![${drawingLabel}](data:image/svg+xml;base64,${toBase64(textToBytes(svgOf(soundStrokes(strokes), palettes.light)))})`;
  return `${markdownOf(doc, { inkOf })}\n`;
}
